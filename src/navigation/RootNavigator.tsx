import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext, useDependencies, useServerState } from '../hooks/appContext';
import { useBackgroundRefresh } from '../hooks/useBackgroundRefresh';
import { FilamentDetailScreen } from '../screens/FilamentDetail/FilamentDetailScreen';
import { FilamentFormScreen } from '../screens/FilamentForm/FilamentFormScreen';
import { LocationDetailScreen } from '../screens/LocationDetail/LocationDetailScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ScannedTagScreen } from '../screens/ScannedTag/ScannedTagScreen';
import { ServerSetupScreen } from '../screens/ServerSetup/ServerSetupScreen';
import { SpoolDetailScreen } from '../screens/SpoolDetail/SpoolDetailScreen';
import { SpoolFormScreen } from '../screens/SpoolForm/SpoolFormScreen';
import { VendorDetailScreen } from '../screens/VendorDetail/VendorDetailScreen';
import { VendorFormScreen } from '../screens/VendorForm/VendorFormScreen';
import { WriteTagScreen } from '../screens/WriteTag/WriteTagScreen';
import { THEME_COLORS, type ColorScheme } from '../theme/colors';
import { useActiveColorScheme } from '../theme/themeContext';
import { fonts } from '../theme/typography';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, text, border } = THEME_COLORS[colorScheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: text, background, card: background, text, border },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

/** The session selects the screens. A new session starts on the Dashboard with no history. */
export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const session = useServerState((state) => state.session);
  const sessionNumber = useServerState((state) => state.sessionNumber);
  const theme = NAVIGATION_THEMES[useActiveColorScheme()];
  useBackgroundRefresh(session);

  return (
    <SessionContext value={session}>
      <NavigationContainer key={sessionNumber} theme={theme} onReady={device.hideSplashScreen}>
        <Stack.Navigator
          screenOptions={{
            title: t('common.appName'),
            headerShadowVisible: false,
            headerTitleAlign: 'center',
            headerTitleStyle: { fontFamily: fonts.semibold, fontSize: 16 },
            headerBackButtonDisplayMode: 'minimal',
            headerBackTitle: t('common.back'),
            // The menu pops several screens at once, past a form's question about unsaved changes.
            headerBackButtonMenuEnabled: false,
          }}
        >
          {session ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
              <Stack.Screen name="SpoolDetail" component={SpoolDetailScreen} />
              <Stack.Screen name="FilamentDetail" component={FilamentDetailScreen} />
              <Stack.Screen name="VendorDetail" component={VendorDetailScreen} />
              <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
              <Stack.Screen name="SpoolForm" component={SpoolFormScreen} />
              <Stack.Screen name="FilamentForm" component={FilamentFormScreen} />
              <Stack.Screen name="VendorForm" component={VendorFormScreen} />
              <Stack.Screen name="WriteTag" component={WriteTagScreen} />
              <Stack.Screen name="ScannedTag" component={ScannedTagScreen} />
              {/* Not a native modal, which on iOS would cover toasts and block the next sheet. */}
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ headerShown: false, animation: 'slide_from_bottom' }}
              />
            </>
          ) : (
            <Stack.Screen
              name="Onboarding"
              component={OnboardingScreen}
              options={{ headerShown: false }}
            />
          )}
          <Stack.Screen name="ServerSetup" component={ServerSetupScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionContext>
  );
}
