import { NativeModules } from 'react-native';

/**
 * Replaces the native half of react-native-nfc-manager, so that tests run the library's JavaScript.
 * A handler's result goes to the callback; a thrown string is reported as the native error.
 */
export function installNfcNativeModule(platform) {
  const isIos = platform === 'ios';
  let isRegistered = false;
  let rejectRequest = null;
  let storedBytes = [];

  const handlers = {
    isSupported: () => true,
    isEnabled: () => true,
    start: () => undefined,
    goToNfcSetting: () => true,
    hasTagEventRegistration: () => isRegistered,
    registerTagEvent: () => void (isRegistered = true),
    unregisterTagEvent: () => void (isRegistered = false),
    requestTechnology: () => 'Ndef',
    cancelTechnologyRequest() {
      rejectRequest?.(isIos ? 'NFCError:200' : 'cancelled');
      rejectRequest = null;
    },
    getTag: () => ({ id: '04A1B2C3D4E580' }),
    queryNdefStatus: () =>
      isIos ? { status: 2, capacity: 492 } : { isWritable: true, maxSize: 492 },
    writeNdefMessage: (bytes) => void (storedBytes = bytes),
    formatNdef: (bytes) => void (storedBytes = bytes),
    getNdefMessage() {
      const { Ndef } = jest.requireActual('react-native-nfc-manager');
      const records = Ndef.decodeMessage(storedBytes);
      return {
        ndefMessage: records.map((record) => ({ ...record, type: [...Buffer.from(record.type)] })),
      };
    },
    setAlertMessage: () => undefined,
    invalidateSessionWithError: () => undefined,
  };

  const calls = [];
  NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  for (const name of Object.keys(handlers)) {
    NativeModules.NfcManager[name] = async (...args) => {
      const callback = args.pop();
      calls.push({ name, args });
      try {
        callback(null, await handlers[name](...args));
      } catch (error) {
        callback(error);
      }
    };
  }

  const defaultHandlers = { ...handlers };
  return {
    handlers,
    listCallNames: () => calls.map(({ name }) => name),
    getArguments: (name) => calls.find((call) => call.name === name)?.args,
    failCall(name, error) {
      handlers[name] = () => Promise.reject(error);
    },
    keepRequestPending() {
      handlers.requestTechnology = () =>
        new Promise((_resolve, reject) => (rejectRequest = reject));
    },
    isRequestPending: () => rejectRequest !== null,
    reset() {
      Object.assign(handlers, defaultHandlers);
      calls.length = 0;
      storedBytes = [];
    },
  };
}
