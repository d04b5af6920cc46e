import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {AboutScreen} from '../screens/AboutScreen';
import {AddDestinationScreen} from '../screens/AddDestinationScreen';
import {CompareScreen} from '../screens/CompareScreen';
import {DestinationDetailScreen} from '../screens/DestinationDetailScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {MapScreen} from '../screens/MapScreen';
import {NotificationOptInScreen} from '../screens/NotificationOptInScreen';
import {OnboardingScreen} from '../screens/OnboardingScreen';
import {PaywallScreen} from '../screens/PaywallScreen';
import {ReorderScreen} from '../screens/ReorderScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {TermsScreen} from '../screens/TermsScreen';
import {WebcamScreen} from '../screens/WebcamScreen';
import {selectProfile} from '../store';
import {DarkThemeProvider, useIsMotionReduced, useTheme} from '../theme';
import {usePushNavigation} from './usePushNavigation';

const Stack = createNativeStackNavigator();

function renderDarkLayout({children}) {
  return <DarkThemeProvider>{children}</DarkThemeProvider>;
}

function useNavigationTheme() {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [isDark, colors],
  );
}

export function AppNavigator() {
  const isOnboarded = useSelector(state => selectProfile(state).isOnboarded);
  const isMotionReduced = useIsMotionReduced();
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  usePushNavigation({navigationRef, isEnabled: isReady && isOnboarded});

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // A back swipe from anywhere would take horizontal drags from the chart, map and slider.
          fullScreenGestureEnabled: false,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="AddDestination" component={AddDestinationScreen} />
            <Stack.Screen name="DestinationDetail" component={DestinationDetailScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Reorder" component={ReorderScreen} />
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen name="Webcam" component={WebcamScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            {/* Not a native modal, which on iOS would cover the toasts. */}
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              layout={renderDarkLayout}
              options={{animation: isMotionReduced ? 'fade' : 'slide_from_bottom'}}
            />
          </>
        ) : (
          <Stack.Group screenLayout={renderDarkLayout}>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="NotificationOptIn" component={NotificationOptInScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
