import { createStore, type StoreApi } from 'zustand/vanilla';
import { detectServer } from '../api/detectServer';
import {
  isSameServer,
  type ServerAddress,
  type ServerConnection,
} from '../domain/serverConnection';
import type { AppDependencies } from '../services/appDependencies';
import { readConnection, removeConnection, writeConnection } from './connectionStorage';
import { clearStoredHistory } from './historyStore';
import { openDemoSession, openLiveSession, type Session, type SessionServices } from './session';
import type { SettingsStore } from './settingsStore';

export type DetectionResult = Awaited<ReturnType<typeof detectServer>>;

export interface ServerState {
  /** The saved server. It stays saved while the demo runs. */
  connection: ServerConnection | null;
  /** `null` while there is neither a server nor the demo. */
  session: Session | null;
  /** Increases with each session, which resets navigation. */
  sessionNumber: number;

  testServer(address: ServerAddress): Promise<DetectionResult>;
  /** Saves the server and leaves the demo. Rejects if the phone cannot store it. */
  connectServer(connection: ServerConnection): Promise<void>;
  /** Tests the saved server, and stores its version and the time of the check. */
  retestServer(): Promise<DetectionResult>;
  disconnectServer(): Promise<void>;
  setDemoMode(demoMode: boolean): Promise<void>;
}

export type ServerStore = StoreApi<ServerState>;

export async function loadServerStore(
  services: SessionServices & Pick<AppDependencies, 'storage' | 'secretStorage'>,
  settings: SettingsStore,
): Promise<ServerStore> {
  async function openSession(connection: ServerConnection | null): Promise<Session | null> {
    if (settings.getState().demoMode) return openDemoSession();
    return connection && openLiveSession(connection, services);
  }

  const savedConnection = await readConnection(services);
  const initialSession = await openSession(savedConnection);

  return createStore<ServerState>((set, get) => {
    let requestedSessionNumber = 0;

    async function replaceSession(connection: ServerConnection | null): Promise<void> {
      requestedSessionNumber += 1;
      const sessionNumber = requestedSessionNumber;
      get().session?.lifetime.abort();
      const session = await openSession(connection);
      if (sessionNumber === requestedSessionNumber) set({ connection, session, sessionNumber });
      else session?.lifetime.abort();
    }

    function clearServerData(): Promise<void> {
      get().session?.lifetime.abort();
      clearStoredHistory(services.values);
      return services.cache.clear().catch(services.onStorageError);
    }

    return {
      connection: savedConnection,
      session: initialSession,
      sessionNumber: 0,

      testServer: (address) =>
        detectServer(address, {
          fetchFunction: services.fetchFunction,
          timeoutMs: services.requestTimeoutMs,
        }),

      async connectServer(connection) {
        const previousConnection = get().connection;
        await writeConnection(services, connection);
        if (previousConnection && !isSameServer(previousConnection, connection)) {
          await clearServerData();
        }
        settings.setState({ demoMode: false });
        await replaceSession(connection);
      },

      async retestServer() {
        const { connection, testServer } = get();
        if (!connection) throw new Error('retestServer requires a saved connection');
        const result = await testServer(connection);
        if ('failure' in result || get().connection !== connection) return result;

        if (isSameServer(result.connection, connection)) {
          set({ connection: result.connection });
          await writeConnection(services, result.connection).catch(services.onStorageError);
        }
        return result;
      },

      async disconnectServer() {
        await removeConnection(services);
        await clearServerData();
        await replaceSession(null);
      },

      async setDemoMode(demoMode) {
        settings.setState({ demoMode });
        await replaceSession(get().connection);
      },
    };
  });
}
