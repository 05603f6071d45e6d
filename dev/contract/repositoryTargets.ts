import { randomBytes } from 'node:crypto';

import type { InventoryRepository } from '../../src/domain/inventoryRepository';
import type { FilamentFields, SpoolFields, VendorFields } from '../../src/domain/recordFields';
import type {
  ExtraFieldDefinition,
  FilamentDetails,
  RecordKind,
  SpoolDetails,
  Vendor,
} from '../../src/domain/records';
import { buildFilamentFields, buildSpoolFields, buildVendorFields } from '../testing/fieldBuilders';
import type { Capabilities } from './capabilities';
import { openDemoTarget, openFakeTarget, openServerTarget, type Target } from './openTargets';
import { trackCreatedRecords } from './recordTracking';

/**
 * Filled before each test, so read its members inside a test, not while declaring tests. A real
 * server can hold other records: assert only on those that the test created.
 */
export interface RepositoryContext {
  /** Records created through it are deleted after the test. */
  repository: InventoryRepository;
  capabilities: Capabilities;
  /** A 1000 g spool with a 250 g tare, of a new filament unless `filamentId` is given. */
  createSpool(overrides?: Partial<SpoolFields>): Promise<SpoolDetails>;
  /** 1000 g of 1.75 mm PLA at 1.24 g/cm³, of a new vendor unless `vendorId` is given. */
  createFilament(overrides?: Partial<FilamentFields>): Promise<FilamentDetails>;
  createVendor(overrides?: Partial<VendorFields>): Promise<Vendor>;
  /** Appends up to 12 characters. Locations must use such a name to be deleted after the test. */
  createUniqueName(prefix: string): string;
  /** Seven bytes in upper-case hex. */
  createUniqueUid(): string;
  /** Defines a field (by default of type `text`) until the test ends. Resolves with its key. */
  defineExtraField(
    kind: RecordKind,
    overrides?: Partial<Omit<ExtraFieldDefinition, 'key'>>,
  ): Promise<string>;
}

function listTargets(): [string, () => Promise<Target>][] {
  const serverUrl = process.env.INVENTORY_SERVER_URL;
  if (serverUrl) return [['INVENTORY_SERVER_URL', () => openServerTarget(serverUrl)]];
  return [
    ['demo', openDemoTarget],
    ['fake Spoolman 0.27', () => openFakeTarget('spoolman-0.27')],
    ['fake Spoolman 0.22', () => openFakeTarget('spoolman-0.22')],
    ['fake FilaMan', () => openFakeTarget('filaman')],
  ];
}

function createContext(target: Target, nameMarker: string): RepositoryContext {
  const { repository, capabilities } = target;
  let nameCount = 0;
  const createSuffix = (): string => `${nameMarker}${++nameCount}`;

  const context: RepositoryContext = {
    repository,
    capabilities,
    createUniqueName: (prefix) => `${prefix} ${createSuffix()}`,
    createUniqueUid: () => randomBytes(7).toString('hex').toUpperCase(),
    createVendor(overrides) {
      const name = context.createUniqueName('Vendor');
      return repository.createVendor(buildVendorFields({ name, ...overrides }));
    },
    async createFilament(overrides = {}) {
      const name = context.createUniqueName('Filament');
      const { vendorId = (await context.createVendor()).id } = overrides;
      return repository.createFilament(buildFilamentFields({ name, ...overrides, vendorId }));
    },
    async createSpool(overrides = {}) {
      const { filamentId = (await context.createFilament()).filament.id } = overrides;
      return repository.createSpool(buildSpoolFields({ ...overrides, filamentId }));
    },
    async defineExtraField(kind, overrides) {
      const key = `test_${createSuffix()}`;
      await target.defineExtraField(kind, {
        key,
        name: key,
        type: 'text',
        unit: null,
        defaultValue: null,
        choices: [],
        isMultiChoice: false,
        ...overrides,
      });
      return key;
    },
  };
  return context;
}

/**
 * Declares the tests once for the demo repository and once for each behaviour of the fake server,
 * or only for the server at `INVENTORY_SERVER_URL` when that is set.
 */
export function describeEachRepository(
  name: string,
  declareTests: (context: RepositoryContext) => void,
): void {
  describe.each(listTargets())(`${name} (%s)`, (_targetName, openTarget) => {
    const context = {} as RepositoryContext;
    let cleanUp: (() => Promise<void>) | undefined;

    beforeEach(async () => {
      cleanUp = undefined;
      const target = await openTarget();
      const nameMarker = randomBytes(4).toString('hex');
      const { repository, deleteCreatedRecords } = trackCreatedRecords(target.repository);
      Object.assign(context, createContext({ ...target, repository }, nameMarker));
      cleanUp = () => deleteCreatedRecords(nameMarker).finally(() => target.close());
    });

    afterEach(() => cleanUp?.());

    declareTests(context);
  });
}
