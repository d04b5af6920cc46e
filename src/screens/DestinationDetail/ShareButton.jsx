import ShareIcon from 'lucide-react-native/icons/share';
import {Share} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {useLocalization} from '../../components/useLocalization';
import {showToast} from '../../store';
import {buildShareText} from './dayDescriptions';

export function ShareButton({destination, day}) {
  const {t, formatter} = useLocalization();
  const dispatch = useDispatch();

  function handlePress() {
    const message = buildShareText({destination, day}, {t, formatter});
    Share.share({message}).catch(() => dispatch(showToast({code: 'shareFailed'})));
  }

  return <IconButton icon={ShareIcon} label={t('detail.share')} onPress={handlePress} />;
}
