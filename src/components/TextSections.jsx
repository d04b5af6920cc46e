import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Section} from './Section';

/** Shows each `{title, text}` value of `sections` as a titled card. */
export function TextSections({sections}) {
  return Object.values(sections).map(({title, text}) => (
    <Section key={title} title={title}>
      <Card style={styles.card}>
        <AppText>{text}</AppText>
      </Card>
    </Section>
  ));
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg},
});
