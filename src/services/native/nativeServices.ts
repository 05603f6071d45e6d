import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';
import { NativeDateTimePicker } from './dateTimePicker';
import { device } from './device';
import { fetchUncached } from './fetchUncached';
import { nfcClient } from './nfcClient';
import { qrScanner } from './qrScanner';
import { secretStorage } from './secretStorage';

const storage: KeyValueStorage = AsyncStorage;

/** Every service that a phone provides. Importing this module requires the native modules. */
export const nativeServices = {
  fetchFunction: fetchUncached,
  storage,
  secretStorage,
  device,
  nfc: nfcClient,
  qrScanner,
  DateTimePicker: NativeDateTimePicker,
};
