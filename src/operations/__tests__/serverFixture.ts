import {
  buildInventory,
  createTestRepository,
  startTestServer,
} from '../../../dev/testing/httpFixtures';
import { nodeFetch } from '../../../dev/testing/nodeFetch';
import { buildFilament, buildSpool, buildVendor } from '../../../dev/testing/recordBuilders';

/** Spool 1 has 800 g left. Filament 2, vendor 2 and the location `Empty` are unused. */
const INVENTORY = buildInventory({
  vendors: [buildVendor(), buildVendor({ id: 2, name: 'Unused' })],
  filaments: [buildFilament(), buildFilament({ id: 2, name: 'Unused' })],
  spools: [buildSpool({ usedWeightG: 200, location: 'Shelf', comment: 'Dry [printer:MK4]' })],
});
INVENTORY.metadata.locations = ['Empty'];

/** Starts a fake server that is closed after the test. */
export async function startFixture(behavior = 'spoolman-0.27') {
  const server = await startTestServer({ behavior, apiPrefix: '/api/v1', inventory: INVENTORY });
  const createRepository = (options = {}) => createTestRepository(server.url, options);
  const repository = createRepository();
  const read = (path) => server.request('GET', path).body;

  return {
    server,
    repository,
    createRepository,
    details: await repository.getSpool(1),
    read,
    consumeAsPrinter: (weightG) => server.request('PUT', '/spool/1/use', { use_weight: weightG }),
    listWrites: () => server.requests.filter(({ method }) => method !== 'GET'),
    /** A repository whose server applies the first write and is unreachable from then on. */
    createDisconnectingRepository() {
      let isDisconnected = false;
      return createRepository({
        async fetchFunction(url, init) {
          const response = isDisconnected ? null : await nodeFetch(url, init);
          isDisconnected ||= init.method.toUpperCase() !== 'GET';
          if (isDisconnected) throw new TypeError('Network request failed');
          return response;
        },
      });
    },
  };
}
