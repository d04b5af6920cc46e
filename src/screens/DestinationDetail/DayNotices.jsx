import {Notice} from '../../components/Notice';
import {useLocalization} from '../../components/useLocalization';
import {describeWarnings} from './dayDescriptions';

export function DayNotices({destination, day}) {
  const localization = useLocalization();
  return describeWarnings({destination, day}, localization).map(message => (
    <Notice key={message} isWarning message={message} />
  ));
}
