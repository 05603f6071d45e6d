import { detectServer } from '../../src/api/detectServer';
import { createHttpClient } from '../../src/api/httpClient';
import { createHttpRepository } from '../../src/api/httpRepository';
import { createDemoRepository } from '../../src/demo/demoRepository';
import type { InventoryRepository } from '../../src/domain/inventoryRepository';
import { REQUEST_TIMEOUT_MS } from '../../src/domain/limits';
import type { ExtraFieldDefinition, InventorySnapshot, RecordKind } from '../../src/domain/records';
import { normalizeServerUrl } from '../../src/domain/serverUrl';
import { startFakeServer, type ServerBehavior } from '../server/fakeServer';
import { nodeFetch } from '../testing/nodeFetch';
import { getCapabilities, type Capabilities } from './capabilities';

export interface Target {
  repository: InventoryRepository;
  capabilities: Capabilities;
  defineExtraField(kind: RecordKind, definition: ExtraFieldDefinition): Promise<void>;
  /** Removes the extra-field definitions and releases the target. */
  close(): Promise<void>;
}

const DEMO_EQUIVALENT_VERSION = '0.27.1';

export async function openDemoTarget(): Promise<Target> {
  const extraFields: InventorySnapshot['metadata']['extraFields'] = {
    spool: [],
    filament: [],
    vendor: [],
  };
  const metadata = { locations: [], extraFields, currency: 'EUR', skippedRecordCount: 0 };
  return {
    repository: createDemoRepository({ spools: [], filaments: [], vendors: [], metadata }),
    capabilities: getCapabilities(DEMO_EQUIVALENT_VERSION),
    // The demo repository reads the definitions from the arrays of its snapshot.
    async defineExtraField(kind, definition) {
      extraFields[kind].push(definition);
    },
    async close() {},
  };
}

export async function openServerTarget(url: string): Promise<Target> {
  const address = normalizeServerUrl(url);
  if ('error' in address) throw new Error(`Invalid server URL "${url}": ${address.error}`);
  const options = { fetchFunction: nodeFetch, timeoutMs: REQUEST_TIMEOUT_MS };
  const { baseUrl } = address;
  const result = await detectServer({ baseUrl, headers: [], allowsCleartext: true }, options);
  if ('failure' in result) throw new Error(`Detection failed for ${baseUrl}: ${result.failure}`);

  const { connection } = result;
  const client = createHttpClient(connection, connection.apiPrefix, options);
  const capabilities = getCapabilities(connection.serverVersion);
  const definitionPaths: string[] = [];
  return {
    repository: createHttpRepository(connection, options),
    capabilities,
    async defineExtraField(kind, definition) {
      // FilaMan accepts values for any key, and no definitions.
      if (!capabilities.extraFieldDefinitions) return;
      const path = `/field/${kind}/${definition.key}`;
      await client.send('POST', path, {
        name: definition.name,
        field_type: definition.type,
        unit: definition.unit ?? undefined,
        default_value: definition.defaultValue ?? undefined,
        ...(definition.type === 'choice' && {
          choices: definition.choices,
          multi_choice: definition.isMultiChoice,
        }),
      });
      definitionPaths.push(path);
    },
    async close() {
      for (const path of definitionPaths) await client.send('DELETE', path);
    },
  };
}

export async function openFakeTarget(behavior: ServerBehavior): Promise<Target> {
  const server = await startFakeServer({ behavior });
  return { ...(await openServerTarget(server.url)), close: () => server.close() };
}
