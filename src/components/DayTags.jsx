import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeCaveats} from '../i18n/descriptions';
import {spacing} from '../theme';
import {Tag} from './Tag';

/** One grey tag for each caveat of `day`. */
export function DayTags({day}) {
  const {t} = useTranslation();
  const labels = describeCaveats(day, {t});

  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {labels.map(label => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs},
});
