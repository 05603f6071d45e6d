import type { ThemePreference } from '../domain/settings';

export interface Device {
  appVersion: string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  openAppSettings(): Promise<void>;
  playHaptic(kind: 'success' | 'error'): void;
  hideSplashScreen(): void;
  /** Makes system dialogs, the keyboard and the window behind the app follow the app's theme. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  /** Calls `listener` when the device joins or leaves a network. Returns the unsubscribe function. */
  subscribeToNetworkChange(listener: () => void): () => void;
}
