import appConfig from '../../app.json';
import type { Device } from '../../src/services/device';

export interface FakeDevice extends Device {
  /** What the app asked of the device, in order. */
  calls: (
    'haptic:success' | 'haptic:error' | 'openAppSettings' | 'hideSplashScreen' | `theme:${string}`
  )[];
  setLanguageCodes(codes: string[]): void;
  emitNetworkChange(): void;
}

export function createFakeDevice(): FakeDevice {
  const calls: FakeDevice['calls'] = [];
  const networkListeners = new Set<() => void>();
  let languageCodes = ['en'];

  return {
    calls,
    appVersion: appConfig.expo.version,
    getLanguageCodes: () => languageCodes,
    openAppSettings: async () => void calls.push('openAppSettings'),
    playHaptic: (kind) => void calls.push(`haptic:${kind}`),
    hideSplashScreen: () => void calls.push('hideSplashScreen'),
    applyTheme: (preference) => void calls.push(`theme:${preference}`),
    subscribeToNetworkChange(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    setLanguageCodes(codes) {
      languageCodes = codes;
    },
    emitNetworkChange: () => networkListeners.forEach((listener) => listener()),
  };
}
