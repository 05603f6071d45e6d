export interface Device {
  appVersion: string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  openAppSettings(): Promise<void>;
  playHaptic(kind: 'success' | 'error'): void;
  hideSplashScreen(): void;
  /** Calls `listener` when the device joins a network. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}
