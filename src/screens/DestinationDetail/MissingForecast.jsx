import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LoadingPanel} from '../../components/LoadingPanel';
import {MessagePanel} from '../../components/MessagePanel';
import {refreshForecasts, selectForecastStatus} from '../../store';

/** Loading or error state of a destination that has no cached forecast. */
export function MissingForecast({destinationId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(state => selectForecastStatus(state, destinationId));

  const handleRetry = () => dispatch(refreshForecasts({destinationIds: [destinationId]}));

  return (
    <Card>
      {status === 'loading' ? (
        <LoadingPanel label={t('forecast.loading')} />
      ) : (
        <MessagePanel
          icon={CloudOff}
          title={t(`forecast.${status}`)}
          message={t(`forecast.${status}Message`)}
        >
          <Button label={t('common.retry')} onPress={handleRetry} />
        </MessagePanel>
      )}
    </Card>
  );
}
