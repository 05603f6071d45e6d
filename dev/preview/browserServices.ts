import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppDependencies } from '../../src/services/appDependencies';
import { createProEntitlement } from '../fakes/fakeBilling';
import { createFakes, type Fakes } from '../fakes/fakes';

declare global {
  /** Lets the preview panel and the browser tests control the fakes. */
  var spoolsightFakes: Fakes;
}

/** Fakes for what a browser lacks. With `?pro` in the address the subscription starts active. */
export function createBrowserServices(): Omit<AppDependencies, 'requestTimeoutMs'> {
  const fakes = createFakes();
  globalThis.spoolsightFakes = fakes;

  fakes.device.setLanguageCodes(navigator.languages.map((tag) => tag.slice(0, 2)));
  window.addEventListener('online', fakes.device.emitNetworkChange);
  window.addEventListener('offline', fakes.device.emitNetworkChange);
  if (new URLSearchParams(location.search).has('pro')) {
    fakes.billing.setEntitlement(createProEntitlement('yearly'));
  }

  return {
    ...fakes,
    fetchFunction: (url, init) => fetch(url, init),
    storage: AsyncStorage,
    secretStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
  };
}
