import { createSampleInventory } from '../../../src/demo/sampleInventory';
import { startFakeServer } from '../fakeServer';

let server;

beforeEach(async () => {
  server = await startFakeServer({ inventory: createSampleInventory(Date.UTC(2026, 5, 1)) });
});
afterEach(() => server.close());

const getStatus = async (path) => (await fetch(`${server.url}/api/v1${path}`)).status;
const getRemainingWeight = () => server.request('GET', '/spool/12').body.remaining_weight;

function consume80Grams() {
  const body = JSON.stringify({ use_weight: 80 });
  return fetch(`${server.url}/api/v1/spool/12/use`, { method: 'PUT', body });
}

async function waitForRequest() {
  while (server.requests.length === 0) await new Promise(setImmediate);
}

describe('fault matching', () => {
  const UNAVAILABLE = { kind: 'respond', status: 503, body: 'Unavailable' };

  it('affects one request by default', async () => {
    server.injectFault({}, UNAVAILABLE);

    expect([await getStatus('/info'), await getStatus('/info')]).toEqual([503, 200]);
  });

  it('affects `count` requests', async () => {
    server.injectFault({ count: 2 }, UNAVAILABLE);

    const statuses = [await getStatus('/info'), await getStatus('/info'), await getStatus('/info')];
    expect(statuses).toEqual([503, 503, 200]);
  });

  it('tests the path without prefix and query', async () => {
    server.injectFault({ path: /^\/spool$/ }, UNAVAILABLE);

    expect([await getStatus('/vendor'), await getStatus('/spool?limit=1')]).toEqual([200, 503]);
  });

  it('skips requests of another method', async () => {
    server.injectFault({ method: 'PUT' }, UNAVAILABLE);

    expect([await getStatus('/spool/12'), (await consume80Grams()).status]).toEqual([200, 503]);
  });

  it('stops after clearFaults', async () => {
    server.injectFault({ count: Infinity }, UNAVAILABLE);
    server.clearFaults();

    expect(await getStatus('/info')).toBe(200);
  });

  it('does not affect or log a direct request', () => {
    server.injectFault({}, UNAVAILABLE);

    expect(server.request('GET', '/info').status).toBe(200);
    expect(server.requests).toEqual([]);
  });
});

describe.each([
  [false, 680],
  [true, 600],
])('with afterApplying %s', (afterApplying, expectedWeight) => {
  it(`respond replaces the response and leaves ${expectedWeight} g`, async () => {
    server.injectFault({}, { kind: 'respond', status: 502, body: {}, afterApplying });

    expect((await consume80Grams()).status).toBe(502);
    expect(getRemainingWeight()).toBe(expectedWeight);
  });

  it(`drop destroys the connection and leaves ${expectedWeight} g`, async () => {
    server.injectFault({}, { kind: 'drop', afterApplying });

    await expect(consume80Grams()).rejects.toThrow('fetch failed');
    expect(getRemainingWeight()).toBe(expectedWeight);
  });

  it(`stall keeps the request open until close and leaves ${expectedWeight} g`, async () => {
    server.injectFault({}, { kind: 'stall', afterApplying });
    const outcome = consume80Grams().catch((error) => error.message);
    await waitForRequest();
    await server.close();

    expect(await outcome).toBe('fetch failed');
    expect(getRemainingWeight()).toBe(expectedWeight);
  });
});

describe('respond', () => {
  it.each([
    ['Bad Gateway', 'text/plain', 'Bad Gateway'],
    ['<h1>Sign in</h1>', 'text/html', '<h1>Sign in</h1>'],
    [{ message: 'No' }, 'application/json', '{"message":"No"}'],
  ])('sends %j as %s', async (body, expectedType, expectedText) => {
    server.injectFault({}, { kind: 'respond', status: 200, body });
    const response = await consume80Grams();

    expect(response.headers.get('content-type')).toBe(expectedType);
    expect(await response.text()).toBe(expectedText);
  });

  it('sends the given headers', async () => {
    server.injectFault(
      {},
      { kind: 'respond', status: 429, body: '', headers: { 'retry-after': '5' } },
    );

    expect((await consume80Grams()).headers.get('retry-after')).toBe('5');
  });
});

describe('late responses', () => {
  it('hold sends the state from before the release', async () => {
    let releaseResponse;
    const release = new Promise((resolve) => (releaseResponse = resolve));
    server.injectFault({}, { kind: 'hold', release });
    const request = consume80Grams();
    await waitForRequest();
    server.request('PUT', '/spool/12/use', { use_weight: 100 });
    releaseResponse();

    expect((await (await request).json()).remaining_weight).toBe(600);
    expect(getRemainingWeight()).toBe(500);
  });

  it('delay sends the regular response', async () => {
    server.injectFault({}, { kind: 'delay', milliseconds: 10 });

    expect((await (await consume80Grams()).json()).remaining_weight).toBe(600);
  });

  it('delay applies the write at once and is cancelled by close', async () => {
    server.injectFault({}, { kind: 'delay', milliseconds: 3_600_000 });
    const outcome = consume80Grams().catch((error) => error.message);
    await waitForRequest();
    await server.close();

    expect(await outcome).toBe('fetch failed');
    expect(getRemainingWeight()).toBe(600);
  });
});
