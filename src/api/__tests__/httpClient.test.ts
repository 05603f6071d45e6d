import { createTestRepository, startTestServer } from '../../../dev/testing/httpFixtures';
import { nodeFetch } from '../../../dev/testing/nodeFetch';

const TEN_GRAMS = { value: 10, unit: 'g' };

describe('requests', () => {
  it('sends the configured headers', async () => {
    const header = { name: 'CF-Access-Client-Id', value: 'abc' };
    const server = await startTestServer({ requiredHeader: header });

    const { spool } = await createTestRepository(server.url, { headers: [header] }).getSpool(1);

    expect(spool.id).toBe(1);
  });

  it('sends nothing over HTTP without consent', async () => {
    const server = await startTestServer();

    const result = createTestRepository(server.url, { allowsCleartext: false }).getSpool(1);

    await expect(result).rejects.toMatchObject({ code: 'cleartextBlocked' });
    expect(server.requests).toEqual([]);
  });

  it.each([301, 302, 307])('does not follow a %i redirect', async (status) => {
    const [server, target] = [await startTestServer(), await startTestServer()];
    const headers = { location: `${target.url}/api/v1/spool/1` };
    server.injectFault({}, { kind: 'respond', status, body: '', headers });

    const result = createTestRepository(server.url).getSpool(1);

    await expect(result).rejects.toMatchObject({ code: 'redirect' });
    expect(target.requests).toEqual([]);
  });

  it('does not resend a write after a dropped connection', async () => {
    const server = await startTestServer();
    server.injectFault({ method: 'PUT' }, { kind: 'drop', afterApplying: true });

    const result = createTestRepository(server.url).consumeFilament(1, TEN_GRAMS);

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    expect(server.request('GET', '/spool/1').body.used_weight).toBe(10);
  });
});

describe('timeout', () => {
  it('aborts a request that receives no headers', async () => {
    const server = await startTestServer();
    server.injectFault({}, { kind: 'stall', afterApplying: false });
    const fetchFunction = jest.fn(nodeFetch);

    const result = createTestRepository(server.url, { fetchFunction, timeoutMs: 200 }).getSpool(1);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
    expect(fetchFunction.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('covers a body that stalls', async () => {
    const server = await startTestServer();
    const headers = { 'content-length': '1000' };
    server.injectFault({}, { kind: 'respond', status: 200, body: { id: 1 }, headers });

    const result = createTestRepository(server.url, { timeoutMs: 200 }).getSpool(1);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  it('covers a body that ignores the abort, as on Android', async () => {
    const fetchFunction = async () => ({
      status: 200,
      headers: new Headers(),
      text: () => new Promise(() => {}),
    });

    const result = createTestRepository('https://nas.test', { fetchFunction, timeoutMs: 20 });

    await expect(result.getSpool(1)).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('error responses', () => {
  it.each([
    [200, '<!doctype html><title>Sign in</title>', 'invalidResponse', undefined],
    [200, { signedIn: false }, 'invalidResponse', undefined],
    [401, 'Unauthorized', 'unauthorized', 'Unauthorized'],
    [403, { detail: 'IP nicht erlaubt' }, 'unauthorized', 'IP nicht erlaubt'],
    [404, { message: 'No spool with ID 1 found.' }, 'notFound', 'No spool with ID 1 found.'],
    [404, { detail: { message: 'Spool not found' } }, 'notFound', 'Spool not found'],
    [404, '404 page not found', 'invalidResponse', '404 page not found'],
    [500, 'Internal Server Error', 'server', 'Internal Server Error'],
    [502, '<html><h1>Bad Gateway</h1></html>', 'server', undefined],
  ])('maps status %i with body %j to %s', async (status, body, code, serverMessage) => {
    const server = await startTestServer();
    server.injectFault({}, { kind: 'respond', status, body });

    const error = await createTestRepository(server.url)
      .getSpool(1)
      .catch((reason) => reason);

    expect([error.code, error.details.serverMessage]).toEqual([code, serverMessage]);
  });
});

describe('transport errors', () => {
  it.each([
    ['tls', 'The certificate for this server is invalid. You might be connecting to a server…'],
    ['tls', 'Das Zertifikat für diesen Server ist ungültig.'],
    ['tls', 'An SSL error has occurred and a secure connection to the server cannot be made.'],
    ['tls', 'A TLS error caused the secure connection to fail.'],
    ['tls', 'javax.net.ssl.SSLHandshakeException: Trust anchor for certification path not found.'],
    ['tls', 'javax.net.ssl.SSLPeerUnverifiedException: Hostname certificate.test not verified'],
    ['tls', 'javax.net.ssl.SSLException: Unable to parse TLS packet header'],
    [
      'unreachable',
      'javax.net.ssl.SSLException: Read error: ssl=0x7b: I/O error during system call',
    ],
    ['unreachable', 'java.net.UnknownHostException: Unable to resolve host "certificate.test"'],
    ['unreachable', 'Could not connect to the server.'],
  ])('reports %s for "%s"', async (code, nativeMessage) => {
    const fetchFunction = () => Promise.reject(new Error(`fetch failed: ${nativeMessage}`));

    const result = createTestRepository('https://certificate.test', { fetchFunction }).getSpool(1);

    await expect(result).rejects.toMatchObject({ code });
  });
});
