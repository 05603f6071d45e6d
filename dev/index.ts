import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { REQUEST_TIMEOUT_MS } from '../src/domain/limits';
import type { AppDependencies } from '../src/services/appDependencies';
import { createFakeBilling } from './fakes/fakeBilling';
import { createBrowserServices } from './preview/browserServices';
import { MIN_PREVIEW_PAGE_WIDTH, PreviewPage } from './preview/PreviewPage';

/** A development build uses the phone's camera, NFC and storage. Only billing is fake. */
function createPhoneServices(): Omit<AppDependencies, 'requestTimeoutMs'> {
  const { nativeServices } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing the native modules throws in a browser
    require('../src/services/native/nativeServices') as typeof import('../src/services/native/nativeServices');
  return { ...nativeServices, billing: createFakeBilling() };
}

if (Platform.OS === 'web' && window.innerWidth >= MIN_PREVIEW_PAGE_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  const dependencies: AppDependencies = {
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    suggestedServerAddress: process.env.EXPO_PUBLIC_FAKE_SERVER_URL,
  };
  registerRootComponent(() => createElement(App, { dependencies }));
}
