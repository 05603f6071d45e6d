import { createHttpRepository } from '../../../src/api/httpRepository';
import { createSampleInventory } from '../../../src/demo/sampleInventory';
import { startFakeServer } from '../fakeServer';
import { generateInventory } from '../generateInventory';

const inventory = createSampleInventory(Date.UTC(2026, 5, 1));

let server;

afterEach(() => server.close());

function fetchInventory() {
  const connection = {
    baseUrl: server.url,
    apiPrefix: '/api/v1',
    headers: [],
    allowsCleartext: true,
  };
  return createHttpRepository(connection, {
    fetchFunction: fetch,
    timeoutMs: 10_000,
  }).fetchInventory();
}

describe('seeding', () => {
  it.each([
    ['sample', inventory],
    ['generated', generateInventory(600)],
  ])('serves the %s inventory unchanged', async (_name, snapshot) => {
    server = await startFakeServer({ inventory: snapshot });

    expect(await fetchInventory()).toEqual(snapshot);
  });

  it('replaces all records on loadInventory', async () => {
    server = await startFakeServer({ inventory });
    server.loadInventory(generateInventory(3));

    expect(server.request('GET', '/spool?allow_archived=true').body).toHaveLength(3);
  });

  it('leaves the given inventory unchanged by writes', async () => {
    server = await startFakeServer({ inventory });
    server.request('PATCH', '/spool/12', { extra: { sealed: 'false' } });
    server.request('POST', '/spool/12/tag', { uid: 'AABBCCDD' });

    expect(inventory).toEqual(createSampleInventory(Date.UTC(2026, 5, 1)));
  });
});

describe('lists', () => {
  it('filters spools by filament id', async () => {
    server = await startFakeServer({ inventory });

    expect(server.request('GET', '/spool?filament.id=1').body.map(({ id }) => id)).toEqual([
      3, 4, 5,
    ]);
  });

  it('serves the last page of 20,001 spools with the total', async () => {
    server = await startFakeServer({ inventory: generateInventory(20_001) });
    const query = 'allow_archived=true&sort=id:asc&limit=500&offset=20000';
    const response = await fetch(`${server.url}/api/v1/spool?${query}`);

    expect(response.headers.get('x-total-count')).toBe('20001');
    expect((await response.json()).map(({ id }) => id)).toEqual([20_001]);
  });

  it('fails to list filaments on Spoolman 0.22 after storing #RRGGBBAA', async () => {
    server = await startFakeServer({ behavior: 'spoolman-0.22', inventory });
    server.request('PATCH', '/filament/1', { color_hex: '#FF880080' });

    expect(server.request('GET', '/filament').status).toBe(500);
  });
});

describe('HTTP', () => {
  it('answers only at the configured prefix', async () => {
    server = await startFakeServer({ apiPrefix: '/spoolman/api/v1' });

    expect((await fetch(`${server.url}/api/v1/info`)).status).toBe(404);
    expect((await fetch(`${server.url}/spoolman/api/v1/info`)).status).toBe(200);
  });

  it.each([
    [{}, 401],
    [{ 'x-token': 'other' }, 401],
    [{ 'x-token': 'secret' }, 200],
  ])('with a required header answers %j with %i', async (headers, expectedStatus) => {
    server = await startFakeServer({ requiredHeader: { name: 'X-Token', value: 'secret' } });

    expect((await fetch(`${server.url}/api/v1/info`, { headers })).status).toBe(expectedStatus);
  });

  it('logs the method, path, body and headers of a request', async () => {
    server = await startFakeServer();
    const options = { method: 'POST', body: '{"name":"Müller"}', headers: { 'x-token': 'a' } };
    await fetch(`${server.url}/api/v1/vendor?page=1`, options);

    expect(server.requests).toMatchObject([
      {
        method: 'POST',
        path: '/vendor?page=1',
        body: { name: 'Müller' },
        headers: { 'x-token': 'a' },
      },
    ]);
  });

  it('allows any request header in a preflight, without the required header', async () => {
    server = await startFakeServer({ requiredHeader: { name: 'X-Token', value: 'secret' } });
    const response = await fetch(`${server.url}/api/v1/spool`, {
      method: 'OPTIONS',
      headers: { 'access-control-request-headers': 'authorization,x-token' },
    });

    expect(response.status).toBe(204);
    expect(response.headers.get('access-control-allow-headers')).toBe('authorization,x-token');
  });

  it('exposes x-total-count to any origin', async () => {
    server = await startFakeServer();
    const { headers } = await fetch(`${server.url}/api/v1/spool`);

    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-expose-headers')).toBe('x-total-count');
  });
});
