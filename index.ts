import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { REQUEST_TIMEOUT_MS } from './src/domain/limits';
import type { AppDependencies } from './src/services/appDependencies';
import { nativeServices } from './src/services/native/nativeServices';
import { unavailableBilling } from './src/services/native/unavailableBilling';

const dependencies: AppDependencies = {
  ...nativeServices,
  billing: unavailableBilling,
  requestTimeoutMs: REQUEST_TIMEOUT_MS,
};

registerRootComponent(() => createElement(App, { dependencies }));
