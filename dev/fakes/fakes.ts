import type { DateTimePicker } from '../../src/services/dateTimePicker';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeNfc, type FakeNfc } from './fakeNfc';
import { createFakeQrScanner, type FakeQrScanner } from './fakeQrScanner';

/** The stand-ins that the browser preview and the screen tests share. */
export interface Fakes {
  billing: FakeBilling;
  device: FakeDevice;
  nfc: FakeNfc;
  qrScanner: FakeQrScanner;
  DateTimePicker: DateTimePicker;
}

export function createFakes({ hasSystemNfcSheet = false } = {}): Fakes {
  return {
    billing: createFakeBilling(),
    device: createFakeDevice(),
    nfc: createFakeNfc({ hasSystemSheet: hasSystemNfcSheet }),
    qrScanner: createFakeQrScanner(),
    DateTimePicker: FakeDateTimePicker,
  };
}
