import { startTestServer } from '../../../dev/testing/httpFixtures';
import { nodeFetch } from '../../../dev/testing/nodeFetch';
import { detectServer } from '../detectServer';

function detectAt(baseUrl, { timeoutMs = 10_000, fetchFunction = nodeFetch, ...address } = {}) {
  const fullAddress = { baseUrl, headers: [], allowsCleartext: true, ...address };
  return detectServer(fullAddress, { fetchFunction, timeoutMs });
}

describe('detectServer', () => {
  it('detects the native prefix and the version', async () => {
    const server = await startTestServer();

    expect(await detectAt(server.url)).toEqual({
      connection: {
        baseUrl: server.url,
        headers: [],
        allowsCleartext: true,
        apiPrefix: '/api/v1',
        serverVersion: '0.27.1',
        lastCheckedAt: expect.any(Number),
      },
    });
  });

  it.each([
    [404, { detail: 'Not Found' }],
    [200, '<!doctype html>'],
    [200, { name: 'Another API' }],
    [401, 'Unauthorized'],
  ])('tries the compatibility prefix after status %i with body %j', async (status, body) => {
    const server = await startTestServer({ behavior: 'filaman' });
    server.injectFault({}, { kind: 'respond', status, body });

    const { connection } = await detectAt(server.url);

    expect(connection).toMatchObject({ apiPrefix: '/spoolman/api/v1', serverVersion: '1.0.0' });
  });

  it.each(['/dashboard', '/spool', '/spools/12', '/locations', '/settings/extra/spool'])(
    'removes the web client page %s',
    async (pagePath) => {
      const server = await startTestServer();

      const { connection } = await detectAt(server.url + pagePath);

      expect(connection.baseUrl).toBe(server.url);
    },
  );

  it('prefers the address as typed when its base path is named like a page', async () => {
    const server = await startTestServer();
    const reply = { kind: 'respond', status: 200, body: { version: '0.26.1' } };
    server.injectFault({ path: /^\/spools\/api\/v1\/info$/ }, reply);

    const { connection } = await detectAt(`${server.url}/spools`);

    expect(connection.baseUrl).toBe(`${server.url}/spools`);
  });

  it('never removes a host that is named like a page', async () => {
    const fetchFunction = jest.fn(async () => new Response('', { status: 404 }));

    await detectAt('http://spools', { fetchFunction });

    expect(fetchFunction.mock.calls.map(([url]) => url)).toEqual([
      'http://spools/api/v1/info',
      'http://spools/spoolman/api/v1/info',
    ]);
  });

  it('reports notFound when only a web page answers', async () => {
    const server = await startTestServer();

    expect(await detectAt(`${server.url}/other`)).toEqual({ failure: 'notFound' });
  });

  it('succeeds only with the required header', async () => {
    const header = { name: 'Authorization', value: 'Bearer secret' };
    const server = await startTestServer({ requiredHeader: header });

    expect(await detectAt(server.url)).toEqual({ failure: 'unauthorized' });
    expect(await detectAt(server.url, { headers: [header] })).toHaveProperty('connection');
  });

  it('reports a redirect that an earlier probe met', async () => {
    const server = await startTestServer();
    server.injectFault({}, { kind: 'respond', status: 302, body: '', headers: { location: '/' } });

    expect(await detectAt(server.url)).toEqual({ failure: 'redirect' });
  });

  it('stops after the first timeout', async () => {
    const server = await startTestServer();
    server.injectFault({ count: Infinity }, { kind: 'stall', afterApplying: false });
    const fetchFunction = jest.fn(nodeFetch);

    const result = await detectAt(`${server.url}/dashboard`, { fetchFunction, timeoutMs: 200 });

    expect(result).toEqual({ failure: 'timeout' });
    expect(fetchFunction).toHaveBeenCalledTimes(1);
  });

  it('reports a closed port as unreachable', async () => {
    const server = await startTestServer();
    await server.close();

    expect(await detectAt(server.url)).toEqual({ failure: 'unreachable' });
  });

  it('reports a failed TLS handshake', async () => {
    const server = await startTestServer();

    expect(await detectAt(server.url.replace('http:', 'https:'))).toEqual({ failure: 'tls' });
  });

  it('sends no probe over HTTP without consent', async () => {
    const server = await startTestServer();

    const result = await detectAt(server.url, { allowsCleartext: false });

    expect([result, server.requests]).toEqual([{ failure: 'cleartextBlocked' }, []]);
  });
});
