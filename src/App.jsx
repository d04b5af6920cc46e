import {useEffect, useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider, useDispatch, useSelector} from 'react-redux';
import {FailurePage} from './components/FailurePage';
import {PushBanner} from './components/PushBanner';
import {RenderErrorBoundary} from './components/RenderErrorBoundary';
import {ToastHost} from './components/ToastHost';
import {createI18n} from './i18n/createI18n';
import {getPreferredLanguage} from './i18n/language';
import {AppNavigator} from './navigation/AppNavigator';
import {ServicesContext} from './services/ServicesContext';
import {createAppStore, retryHydration, selectHydrationStatus, startAppLifecycle} from './store';
import {SystemThemeProvider} from './theme';

/** `services` holds all that differs between entry points; docs/architecture.md lists it. */
export function App({services}) {
  const [store] = useState(() => createAppStore({services}));
  const [i18n] = useState(() => createI18n(getPreferredLanguage()));

  useEffect(() => startAppLifecycle(store, services), [store, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <SystemThemeProvider>
                <RenderErrorBoundary>
                  <AppContent />
                </RenderErrorBoundary>
              </SystemThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hydrationStatus = useSelector(selectHydrationStatus);

  if (hydrationStatus === 'loading') {
    return null;
  }
  if (hydrationStatus === 'failed') {
    return (
      <FailurePage
        title={t('failure.storage.title')}
        message={t('failure.storage.message')}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(retryHydration())}
      />
    );
  }
  return (
    <>
      <AppNavigator />
      <PushBanner />
      <ToastHost />
    </>
  );
}
