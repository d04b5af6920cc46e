import VideoOff from 'lucide-react-native/icons/video-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../components/Button';
import {LoadingPanel} from '../components/LoadingPanel';
import {MessagePanel} from '../components/MessagePanel';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {useServices} from '../services/ServicesContext';
import {createStyleHook} from '../theme';

const INACTIVITY_TIMEOUT_MS = 15000;

export function WebcamScreen({route}) {
  const {name, url} = route.params;
  const {t} = useTranslation();
  const styles = useStyles();
  const {WebView} = useServices();
  const [status, setStatus] = useState('loading');
  const [progress, setProgress] = useState(0);

  // Each change of `progress` restarts the timeout, so that a slow page can finish.
  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timeout = setTimeout(() => setStatus('failed'), INACTIVITY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status, progress]);

  return (
    <Screen>
      <NavigationBar title={name} />
      {status === 'failed' ? (
        <ScrollContent>
          <MessagePanel
            icon={VideoOff}
            title={t('webcam.unavailable')}
            message={t('webcam.unavailableMessage')}
          >
            <Button label={t('common.retry')} onPress={() => setStatus('loading')} />
          </MessagePanel>
        </ScrollContent>
      ) : (
        <SafeAreaView edges={['bottom']} style={styles.page}>
          <WebView
            url={url}
            style={styles.page}
            onProgress={setProgress}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
          {status === 'loading' ? (
            <LoadingPanel
              label={t('webcam.loading')}
              style={[StyleSheet.absoluteFill, styles.page]}
            />
          ) : null}
        </SafeAreaView>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
}));
