import { Platform } from 'react-native';

import { createMimeRecord } from '../../../domain/ndefRecord';
import { installNfcNativeModule } from './nfcNativeModule';

const native = installNfcNativeModule(Platform.OS);
// The library reads its native module on import.
const { nfcClient } = jest.requireActual('../nfcClient');

const TEXTS = { prompt: 'Hold a tag', success: 'Done', failure: 'Failed' };
const RECORD = createMimeRecord('application/json', '{}');
const RELEASE_DURATION_MS = 3000;

/** Resolves with the session's result or error code, after the hardware has been released. */
async function finishSession(session) {
  const outcome = session.catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(RELEASE_DURATION_MS);
  return outcome;
}

const writeTag = () => finishSession(nfcClient.writeTag(RECORD, TEXTS));
const readTag = () => finishSession(nfcClient.readTag(TEXTS));

beforeEach(() => {
  jest.useFakeTimers();
  native.reset();
});

it('reports a phone without NFC hardware and requests no tag', async () => {
  native.handlers.isSupported = () => false;
  expect(await readTag()).toBe('unsupported');
  expect(native.listCallNames()).not.toContain('requestTechnology');
});

it('writes one short MIME record and resolves with the UID', async () => {
  expect(await writeTag()).toBe('04A1B2C3D4E580');
  expect(native.getArguments('writeNdefMessage')[0]).toEqual([
    ...[0xd2, 16, 2],
    ...Buffer.from('application/json{}'),
  ]);
});

it('reads the record type as text', async () => {
  await writeTag();
  expect(await readTag()).toEqual({ uid: '04A1B2C3D4E580', records: [RECORD] });
});

it('fails verification when the tag reads back empty', async () => {
  native.handlers.getNdefMessage = () => ({ ndefMessage: [] });
  expect(await writeTag()).toBe('verificationFailed');
});

it.each(
  Platform.select({
    ios: [
      ['tagLocked', { status: 3, capacity: 492 }],
      ['tagTooSmall', { status: 2, capacity: 20 }],
      ['incompatibleTag', { status: 1, capacity: 0 }],
    ],
    android: [
      ['tagLocked', { isWritable: false, maxSize: 492 }],
      ['tagTooSmall', { isWritable: true, maxSize: 20 }],
    ],
  }),
)('rejects with %s before writing', async (code, status) => {
  native.handlers.queryNdefStatus = () => status;
  expect(await writeTag()).toBe(code);
  expect(native.listCallNames()).not.toContain('writeNdefMessage');
});

it.each(
  Platform.select({
    ios: [
      ['requestTechnology', 'NFCError:200', 'cancelled'],
      ['requestTechnology', 'NFCError:201', 'timeout'],
      ['requestTechnology', 'NFCError:203', 'busy'],
      ['requestTechnology', 'NFCError:2', 'failed'],
      ['queryNdefStatus', 'NFCError:102', 'tagLost'],
      ['writeNdefMessage', 'NFCError:100', 'tagLost'],
      ['writeNdefMessage', 'NFCError:400', 'tagLocked'],
      ['writeNdefMessage', 'NFCError:401,NFCError:102', 'tagLost'],
      ['writeNdefMessage', 'NFCError:402', 'tagTooSmall'],
      ['getNdefMessage', 'NFCError:403', 'verificationFailed'],
    ],
    android: [
      ['requestTechnology', 'cancelled', 'cancelled'],
      ['requestTechnology', 'You can only issue one request at a time', 'busy'],
      ['queryNdefStatus', 'java.lang.NullPointerException', 'incompatibleTag'],
      ['writeNdefMessage', 'android.nfc.TagLostException', 'tagLost'],
      ['writeNdefMessage', 'java.io.IOException', 'tagLost'],
      ['writeNdefMessage', 'unsupported tag api', 'tagLost'],
      ['getNdefMessage', 'java.lang.SecurityException: Tag is out of date', 'tagLost'],
      ['getNdefMessage', 'android.nfc.FormatException', 'failed'],
    ],
  }),
)('maps %s failing with "%s" to %s and releases the session', async (method, error, code) => {
  native.failCall(method, error);
  expect(await writeTag()).toBe(code);
  expect(native.listCallNames()).toContain('cancelTechnologyRequest');
});

it('leaves no native request pending, whenever the session is cancelled', async () => {
  native.keepRequestPending();
  for (let tickCount = 0; tickCount < 80; tickCount += 1) {
    const session = nfcClient.readTag(TEXTS);
    for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
    nfcClient.cancel();
    expect(await finishSession(session)).toBe('cancelled');
    expect(native.isRequestPending()).toBe(false);
  }
});

if (Platform.OS === 'ios') {
  it('checks, writes and reads back inside one system sheet', async () => {
    await writeTag();
    expect(native.listCallNames()).toEqual([
      ...['isSupported', 'start', 'requestTechnology', 'getTag'],
      ...['queryNdefStatus', 'writeNdefMessage', 'getNdefMessage'],
      ...['setAlertMessage', 'cancelTechnologyRequest'],
    ]);
  });

  it('shows the translated prompt and success text', async () => {
    await readTag();
    expect(native.getArguments('requestTechnology')).toMatchObject([
      ['Ndef'],
      { alertMessage: 'Hold a tag' },
    ]);
    expect(native.getArguments('setAlertMessage')).toEqual(['Done']);
  });

  it('closes the sheet with the failure text after an error', async () => {
    native.failCall('writeNdefMessage', 'NFCError:100');
    await writeTag();
    expect(native.getArguments('invalidateSessionWithError')).toEqual(['Failed']);
  });

  it('starts a new session after the system has closed the sheet', async () => {
    native.failCall('requestTechnology', 'NFCError:201');
    native.failCall('invalidateSessionWithError', 'No active session');
    native.failCall('cancelTechnologyRequest', 'Not even registered');
    await readTag();
    native.reset();
    expect(await writeTag()).toBe('04A1B2C3D4E580');
  });

  it('reads a zero-length message as a blank tag', async () => {
    native.failCall('getNdefMessage', 'NFCError:403');
    expect(await readTag()).toEqual({ uid: '04A1B2C3D4E580', records: [] });
  });
} else {
  const CONNECT = ['hasTagEventRegistration', 'registerTagEvent', 'requestTechnology', 'getTag'];
  const WRITE = ['queryNdefStatus', 'writeNdefMessage', 'getNdefMessage'];
  const RELEASE = ['cancelTechnologyRequest', 'unregisterTagEvent'];

  it('checks, writes and reads back in reader mode', async () => {
    await writeTag();
    expect(native.listCallNames()).toEqual(
      ['isSupported', 'isEnabled', 'start', CONNECT, WRITE, RELEASE].flat(),
    );
    expect(native.getArguments('requestTechnology')[0]).toEqual(['Ndef', 'NdefFormatable']);
    expect(native.getArguments('registerTagEvent')[0].isReaderModeEnabled).toBe(true);
  });

  it('formats an unformatted tag and connects again to write it', async () => {
    native.handlers.requestTechnology = jest.fn(() => 'Ndef').mockReturnValueOnce('NdefFormatable');
    expect(await writeTag()).toBe('04A1B2C3D4E580');
    expect(native.listCallNames().slice(3)).toEqual(
      [CONNECT, 'formatNdef', RELEASE, CONNECT, WRITE, RELEASE].flat(),
    );
    expect(native.getArguments('formatNdef')).toEqual([[0xd0, 0, 0], { readOnly: false }]);
  });

  it('reads the UID of a tag without NDEF support', async () => {
    native.handlers.requestTechnology = () => null;
    native.failCall('getNdefMessage', 'unsupported tag api');
    expect(await readTag()).toEqual({ uid: '04A1B2C3D4E580', records: null });
  });

  it('times out after 30 seconds and releases the session', async () => {
    native.keepRequestPending();
    const session = nfcClient.readTag(TEXTS);
    await jest.advanceTimersByTimeAsync(29_000);
    expect(native.isRequestPending()).toBe(true);
    expect(await finishSession(session)).toBe('timeout');
    expect(native.listCallNames().slice(-2)).toEqual(RELEASE);
  });

  it('starts the next session only after the previous one is released', async () => {
    await nfcClient.readTag(TEXTS);
    await readTag();
    expect(native.listCallNames().filter((name) => name.endsWith('registerTagEvent'))).toEqual(
      Array(2).fill(['registerTagEvent', 'unregisterTagEvent']).flat(),
    );
  });

  it('reports that NFC is switched off', async () => {
    native.handlers.isEnabled = () => false;
    expect(await nfcClient.getAvailability()).toBe('disabled');
  });

  it('opens the NFC settings', async () => {
    await nfcClient.openSettings();
    expect(native.listCallNames()).toEqual(['goToNfcSetting']);
  });
}
