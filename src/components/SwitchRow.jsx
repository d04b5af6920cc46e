import {StyleSheet, Switch, View} from 'react-native';
import {joinLabelParts} from '../i18n/descriptions';
import {useTheme} from '../theme';
import {playSelectionHaptic} from './haptics';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

/** A ListRow that toggles as a whole: the system switch alone is too small for a glove. */
export function SwitchRow({isOn, onChange, disabled, ...rowProps}) {
  const {colors} = useTheme();

  function handlePress() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={joinLabelParts([rowProps.label, rowProps.description])}
      aria-checked={isOn}
      disabled={disabled}
      onPress={handlePress}
    >
      <ListRow {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onPrimary}
            trackColor={{false: colors.outline, true: colors.primary}}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
