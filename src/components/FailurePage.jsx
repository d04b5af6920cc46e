import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StatusBar} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStyleHook, useTheme} from '../theme';
import {Button} from './Button';
import {MessagePanel} from './MessagePanel';
import {ScrollContent} from './ScrollContent';

/** Fills the window in place of the navigator, after a failure that leaves no screen to show. */
export function FailurePage({title, message, actionLabel, onAction}) {
  const styles = useStyles();
  const {statusBarStyle} = useTheme();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <StatusBar barStyle={statusBarStyle} />
      <ScrollContent>
        <MessagePanel icon={CircleAlert} title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </MessagePanel>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
}));
