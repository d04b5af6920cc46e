import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ActivityIndicator} from 'react-native';
import {joinLabelParts} from '../i18n/descriptions';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

/** A ListRow that opens or runs something, with an optional current `value`. */
export function ActionRow({value, role, isBusy = false, disabled = false, onPress, ...rowProps}) {
  return (
    <Touchable
      role={role}
      aria-label={joinLabelParts([rowProps.label, value, rowProps.description])}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
    >
      <ListRow {...rowProps}>
        {value ? <AppText color="textSecondary">{value}</AppText> : null}
        {isBusy ? (
          <ActivityIndicator />
        ) : (
          <Icon glyph={ChevronRight} color="textSecondary" size={16} />
        )}
      </ListRow>
    </Touchable>
  );
}
