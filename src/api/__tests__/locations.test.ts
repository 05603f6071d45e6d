import {
  buildInventory,
  createTestRepository,
  startTestServer,
} from '../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../dev/testing/recordBuilders';

async function startWithLocations(locations, behavior = 'spoolman-0.27') {
  const spools = locations.map((location, index) => buildSpool({ id: index + 1, location }));
  const inventory = buildInventory({ spools });
  const server = await startTestServer({ behavior, inventory, apiPrefix: '/api/v1' });
  return {
    server,
    repository: createTestRepository(server.url),
    setSetting: (key, value) => server.request('POST', `/setting/${key}`, JSON.stringify(value)),
    getSetting: (key) => JSON.parse(server.request('GET', `/setting/${key}`).body.value),
    listWritePaths: () =>
      server.requests.filter(({ method }) => method !== 'GET').map(({ path }) => path),
  };
}

describe('location settings', () => {
  it('lists the union of both settings and the spools, without the empty string', async () => {
    const { repository, setSetting } = await startWithLocations(['Shelf']);
    setSetting('locations', ['Attic', 'Shelf']);
    setSetting('dashboard_groups', { location: ['Drybox', ''] });

    expect(await repository.listLocations()).toEqual(['Attic', 'Shelf', 'Drybox']);
  });

  it('renames in both settings and keeps everything else in them', async () => {
    const { repository, setSetting, getSetting } = await startWithLocations(['Shelf']);
    setSetting('locations', ['Shelf', 'Attic']);
    setSetting('dashboard_groups', { location: ['', 'Shelf'], material: ['Shelf'] });

    await repository.renameLocation('Shelf', 'Rack');

    expect(getSetting('locations')).toEqual(['Rack', 'Attic']);
    expect(getSetting('dashboard_groups')).toEqual({ location: ['', 'Rack'], material: ['Shelf'] });
  });

  it('leaves the dashboard groups alone while the web client falls back to locations', async () => {
    const { repository, listWritePaths } = await startWithLocations([]);

    await repository.addLocation('Drybox');

    expect(listWritePaths()).toEqual(['/setting/locations']);
  });
});

describe('renameLocation', () => {
  it('uses one request for all spools where the endpoint is safe', async () => {
    const { repository, listWritePaths } = await startWithLocations(['Bin #3', 'Bin #3']);

    await repository.renameLocation('Bin #3', 'Rack');

    expect(listWritePaths()).toEqual(['/location/Bin%20%233']);
  });

  it.each(['.', '..'])('moves the spools of "%s", which is not a usable path', async (name) => {
    const { repository, listWritePaths } = await startWithLocations([name, 'Mk. 2']);

    await repository.renameLocation(name, 'Rack');

    expect(listWritePaths()).toEqual(['/spool/1']);
    expect((await repository.listLocations()).sort()).toEqual(['Mk. 2', 'Rack']);
  });

  it('moves the spools when the endpoint is missing', async () => {
    const { server, repository } = await startWithLocations(['Shelf']);
    const reply = { kind: 'respond', status: 404, body: { detail: 'Not Found' } };
    server.injectFault({ method: 'PATCH', path: /^\/location/ }, reply);

    await repository.renameLocation('Shelf', 'Rack');

    expect(await repository.listLocations()).toEqual(['Rack']);
  });

  it('leaves no duplicate record on FilaMan', async () => {
    const { server, repository } = await startWithLocations(['Attic', 'Shelf'], 'filaman');

    await repository.renameLocation('Attic', 'shelf');

    expect(server.request('GET', '/location').body).toEqual(['Attic', 'Shelf']);
    expect((await repository.getSpool(1)).spool.location).toBe('Shelf');
  });

  it('rejects with unsupported when FilaMan can change nothing', async () => {
    const { repository } = await startWithLocations(['box 1/2'], 'filaman');

    const result = repository.renameLocation('box 1/2', 'Box 1/2');

    await expect(result).rejects.toMatchObject({ code: 'unsupported' });
  });
});
