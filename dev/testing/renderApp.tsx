import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { REQUEST_TIMEOUT_MS } from '../../src/domain/limits';
import type { AppDependencies } from '../../src/services/appDependencies';
import type { FetchFunction } from '../../src/services/http';
import { createProEntitlement } from '../fakes/fakeBilling';
import { createFakes, type Fakes } from '../fakes/fakes';
import { createMemoryStorage, type MemoryStorage } from '../fakes/memoryStorage';
import type { FakeServer } from '../server/fakeServer';
import { createStoredItems, startScenarioServer, type AppScenario } from './appScenario';
import { nodeFetch } from './nodeFetch';
import { waitForTabTransition } from './userActions';

export interface RenderOptions extends AppScenario {
  /** Runs before the app starts. */
  prepareFakes?(fakes: Fakes): void;
  /** Replaces dependencies, such as `requestTimeoutMs` or `billing`. */
  dependencies?: Partial<AppDependencies>;
  /** Whether to wait for the first sync to end. Default `true`. */
  waitsForSync?: boolean;
}

export interface RenderedApp extends Fakes {
  server: FakeServer;
  storage: MemoryStorage;
  secretStorage: MemoryStorage;
  /** Every URL that the app has fetched, whichever server it named. */
  fetchedUrls: string[];
  /** The requests other than GET that reached the server, such as `PUT /spool/12/use`. */
  listWrites(): string[];
  setAirplaneMode(isOn: boolean): Promise<void>;
  /** Waits until the app has no request in flight. */
  waitUntilIdle(): Promise<void>;
  /** Ends the app and starts it again on the same storage. */
  restart(): Promise<void>;
}

const openServers: FakeServer[] = [];

afterEach(async () => {
  // Unmounts first, so that the app does not react to the closing server.
  cleanup();
  await Promise.all(openServers.splice(0).map((server) => server.close()));
});

/** Renders the real `App` with fakes, against a fake server that closes after the test. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { isPro = true, waitsForSync = true } = options;
  const server = await startScenarioServer(options);
  openServers.push(server);

  const fakes = createFakes({ hasSystemNfcSheet: Platform.OS === 'ios' });
  if (isPro) fakes.billing.setEntitlement(createProEntitlement('yearly'));
  options.prepareFakes?.(fakes);

  const fetchedUrls: string[] = [];
  let isInAirplaneMode = false;
  let pendingRequestCount = 0;
  const fetchFunction: FetchFunction = async (url, init) => {
    fetchedUrls.push(url);
    // Tests may type any address, but only loopback is ever contacted.
    if (isInAirplaneMode || new URL(url).hostname !== '127.0.0.1')
      throw new TypeError('Network request failed');
    pendingRequestCount += 1;
    return nodeFetch(url, init).finally(() => (pendingRequestCount -= 1));
  };

  const storage = createMemoryStorage(createStoredItems(options, server.url));
  const secretStorage = createMemoryStorage();
  const dependencies: AppDependencies = {
    ...fakes,
    fetchFunction,
    storage,
    secretStorage,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    ...options.dependencies,
  };

  async function waitUntilIdle(): Promise<void> {
    // A response leads to the next request within a few ticks, so idle must hold for a few polls.
    let idlePollCount = 0;
    await waitFor(
      () => {
        idlePollCount = pendingRequestCount === 0 ? idlePollCount + 1 : 0;
        expect(idlePollCount).toBeGreaterThan(4);
      },
      { interval: 5 },
    );
  }

  async function startApp(): Promise<void> {
    const callCount = fakes.device.calls.length;
    render(<App dependencies={dependencies} />);
    await waitFor(() => expect(fakes.device.calls.slice(callCount)).toContain('hideSplashScreen'));
    await waitForTabTransition();
    if (waitsForSync) await waitUntilIdle();
  }

  await startApp();
  return {
    ...fakes,
    server,
    storage,
    secretStorage,
    fetchedUrls,
    waitUntilIdle,
    listWrites: () =>
      server.requests
        .filter(({ method }) => method !== 'GET')
        .map(({ method, path }) => `${method} ${path}`),
    async setAirplaneMode(isOn) {
      isInAirplaneMode = isOn;
      act(() => fakes.device.emitNetworkChange());
      await waitUntilIdle();
    },
    async restart() {
      screen.unmount();
      await startApp();
    },
  };
}
