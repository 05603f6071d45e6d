import type { Billing } from './billing';
import type { DateTimePicker } from './dateTimePicker';
import type { Device } from './device';
import type { FetchFunction } from './http';
import type { NfcClient } from './nfcClient';
import type { QrScanner } from './qrScanner';
import type { KeyValueStorage, SecretStorage } from './storage';

/** Everything outside the app's own code. An entry point builds it and hands it to `App`. */
export interface AppDependencies {
  fetchFunction: FetchFunction;
  requestTimeoutMs: number;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  billing: Billing;
  device: Device;
  nfc: NfcClient;
  qrScanner: QrScanner;
  DateTimePicker: DateTimePicker;
  /** Prefills Server setup while no server is saved. */
  suggestedServerAddress?: string;
}
