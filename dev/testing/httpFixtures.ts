import type { HttpOptions } from '../../src/api/httpClient';
import { createHttpRepository } from '../../src/api/httpRepository';
import type { InventoryRepository } from '../../src/domain/inventoryRepository';
import { REQUEST_TIMEOUT_MS } from '../../src/domain/limits';
import type { InventoryRecords, InventorySnapshot } from '../../src/domain/records';
import type { ServerConnection } from '../../src/domain/serverConnection';
import { startFakeServer, type FakeServer, type FakeServerOptions } from '../server/fakeServer';
import { nodeFetch } from './nodeFetch';
import { buildFilament, buildSpool, buildVendor } from './recordBuilders';

const openServers: FakeServer[] = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Spool 1 of filament 1 of vendor 1, unless overridden. */
export function buildInventory(records: Partial<InventoryRecords> = {}): InventorySnapshot {
  const extraFields = { spool: [], filament: [], vendor: [] };
  return {
    spools: [buildSpool()],
    filaments: [buildFilament()],
    vendors: [buildVendor()],
    ...records,
    metadata: { locations: [], extraFields, currency: 'EUR', skippedRecordCount: 0 },
  };
}

/** Starts a fake server that is closed after the current test. */
export async function startTestServer(options: FakeServerOptions = {}): Promise<FakeServer> {
  const server = await startFakeServer({ inventory: buildInventory(), ...options });
  openServers.push(server);
  return server;
}

export function createTestRepository(
  baseUrl: string,
  overrides: Partial<ServerConnection & HttpOptions> = {},
): InventoryRepository {
  const { fetchFunction = nodeFetch, timeoutMs = REQUEST_TIMEOUT_MS, ...connection } = overrides;
  return createHttpRepository(
    {
      baseUrl,
      headers: [],
      allowsCleartext: true,
      apiPrefix: '/api/v1',
      serverVersion: '0.27.1',
      lastCheckedAt: 0,
      ...connection,
    },
    { fetchFunction, timeoutMs },
  );
}
