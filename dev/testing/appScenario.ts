import type { InventorySnapshot } from '../../src/domain/records';
import type { Settings } from '../../src/domain/settings';
import { createSampleInventory } from '../../src/demo/sampleInventory';
import { startFakeServer, type FakeServer, type FakeServerOptions } from '../server/fakeServer';

/** The state in which a screen test or a browser test finds the app. */
export interface AppScenario extends Omit<FakeServerOptions, 'inventory'> {
  /** What the server holds. The default is the demo's sample inventory. */
  inventory?: InventorySnapshot;
  /** Whether the server is already saved in the app. Default `true`. */
  isConnected?: boolean;
  /** Default `true`. */
  isPro?: boolean;
  settings?: Partial<Settings>;
  /** Runs before the app starts, for example to inject a fault into the first sync. */
  prepareServer?(server: FakeServer): void;
}

export async function startScenarioServer(scenario: AppScenario): Promise<FakeServer> {
  const inventory = scenario.inventory ?? createSampleInventory(Date.now());
  const server = await startFakeServer({ ...scenario, inventory });
  scenario.prepareServer?.(server);
  return server;
}

/** The items that the app would have stored to be in `scenario`. */
export function createStoredItems(
  scenario: AppScenario,
  serverUrl: string,
): Record<string, string> {
  const { isConnected = true, settings, behavior, apiPrefix } = scenario;
  const connection = {
    baseUrl: serverUrl,
    apiPrefix: apiPrefix ?? (behavior === 'filaman' ? '/spoolman/api/v1' : '/api/v1'),
    allowsCleartext: true,
    serverVersion: '0.27.1',
    lastCheckedAt: Date.now(),
  };
  return {
    ...(settings && { settings: JSON.stringify(settings) }),
    ...(isConnected && { server: JSON.stringify(connection) }),
  };
}
