import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';
import {Wordmark} from './Wordmark';

/** Layout of an onboarding step, with its `actions` at the bottom. */
export function IntroLayout({title, message, actions, children}) {
  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <Wordmark />
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        {children}
        <View style={styles.actions}>{actions}</View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xl, paddingHorizontal: spacing.xxl},
  title: {marginTop: spacing.xxl},
  message: {marginBottom: spacing.md},
  actions: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, marginTop: spacing.md},
});
