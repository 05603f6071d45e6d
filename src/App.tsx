import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT } from './components/controls/Icon';
import { ToastHost } from './components/overlays/ToastHost';
import { selectLanguage } from './domain/settings';
import {
  DependenciesContext,
  StoresContext,
  useDependencies,
  useSetting,
} from './hooks/appContext';
import { useLoadedStores } from './hooks/useLoadedStores';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryBoundary } from './screens/Recovery/RecoveryBoundary';
import type { AppDependencies } from './services/appDependencies';
import { THEME_COLORS } from './theme/colors';
import { ColorSchemeContext } from './theme/themeContext';
import { FONT_ASSETS } from './theme/typography';

function ThemedApp(): ReactElement {
  const { device } = useDependencies();
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // A layout effect runs before the navigator hides the splash screen.
  useLayoutEffect(() => {
    device.applyTheme(preference, THEME_COLORS[colorScheme].background);
  }, [device, preference, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <RootNavigator />
      <ToastHost />
    </ColorSchemeContext>
  );
}

/** Renders nothing, behind the splash screen, until the first frame can be the right one. */
function LoadedApp(): ReactElement | null {
  const stores = useLoadedStores();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  if (!stores || !(areFontsLoaded || fontError)) return null;
  return (
    <StoresContext value={stores}>
      <ThemedApp />
    </StoresContext>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [i18n] = useState(() => createI18n(selectLanguage(dependencies.device.getLanguageCodes())));
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <RecoveryBoundary>
              <LoadedApp />
            </RecoveryBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
