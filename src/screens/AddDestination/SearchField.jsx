import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createStyleHook, MIN_TOUCH_TARGET_SIZE, spacing, typography, useTheme} from '../../theme';

export function SearchField({label, value, onChangeText}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.field}>
      <Icon glyph={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value ? (
        <Touchable
          aria-label={t('addDestination.clearQuery')}
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        >
          <Icon glyph={X} color="textSecondary" />
        </Touchable>
      ) : null}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  field: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontSize: typography.subheading.fontSize,
  },
  clearButton: {alignItems: 'center', justifyContent: 'center'},
}));
