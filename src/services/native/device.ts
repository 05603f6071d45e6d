import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, type NetworkStateType } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import appConfig from '../../../app.json';
import type { Device } from '../device';

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

// Must run at module load, before the first render, to keep the splash until `hideSplashScreen`.
void SplashScreen.preventAutoHideAsync();

function subscribeToNetworkChange(listener: () => void): () => void {
  let connectedType: NetworkStateType | undefined;
  const subscription = addNetworkStateListener(({ isConnected, type }) => {
    // `isInternetReachable` is ignored: a home server is reachable on Wi-Fi without internet.
    const previousType = connectedType;
    connectedType = isConnected ? type : undefined;
    if (connectedType !== previousType || !isConnected) listener();
  });
  return () => subscription.remove();
}

export const device: Device = {
  appVersion: appConfig.expo.version,
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  openAppSettings: openSettings,
  playHaptic(kind) {
    // Feedback is optional, so a device that cannot vibrate is not an error.
    notificationAsync(HAPTIC_TYPES[kind]).catch(() => undefined);
  },
  hideSplashScreen: () => SplashScreen.hide(),
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  subscribeToNetworkChange,
};
