import * as fc from 'fast-check';
import { URL as ExpoUrl } from 'whatwg-url-minimum';

import { normalizeServerUrl } from '../serverUrl';

const NodeUrl = globalThis.URL;

describe.each([
  ['Node', NodeUrl],
  ['Expo', ExpoUrl],
])('normalizeServerUrl with the URL class of %s', (_name, urlClass) => {
  beforeAll(() => {
    globalThis.URL = urlClass;
  });
  afterAll(() => {
    globalThis.URL = NodeUrl;
  });

  test.each([
    [' 192.168.1.20:7912/ ', 'http://192.168.1.20:7912'],
    ['pi.local:7912', 'http://pi.local:7912'],
    ['nas:7912', 'http://nas:7912'],
    ['Stock.Example.com', 'https://stock.example.com'],
    ['stock.example.com:80', 'https://stock.example.com:80'],
    ['HTTP://NAS:80/Stock//', 'http://nas/Stock'],
    ['http:/nas:7912', 'http://nas:7912'],
    ['https//nas.example', 'https://nas.example'],
    ['https://nas.example/stock/api/v1/', 'https://nas.example/stock'],
    ['https://nas.example/stock/api/v1/docs', 'https://nas.example/stock'],
    ['https://nas.example/stock/spool/show/4', 'https://nas.example/stock'],
    ['https://nas.example/stock/?sel=spool:4', 'https://nas.example/stock'],
    ['https://nas.example/spools/12#top', 'https://nas.example'],
    ['https://nas.example/dashboard', 'https://nas.example/dashboard'],
    ['name:secret@nas:7912', 'http://nas:7912'],
  ])('%j has the base URL %s', (text, baseUrl) => {
    expect(normalizeServerUrl(text)).toMatchObject({ baseUrl });
  });

  test.each([
    ...['localhost', '127.0.0.1', '10.1.2.3', '172.16.0.1', '172.31.0.1', '100.64.0.1'],
    ...['100.127.0.1', 'pi.lan', 'pi.home.arpa', 'pi.local.', '[::1]:7912', '[fd12::1]'],
  ])('%s is local', (text) => {
    expect(normalizeServerUrl(text)).toMatchObject({
      isLocalHost: true,
      origin: expect.stringMatching(/^http:/),
    });
  });

  test.each([
    ...['172.32.0.1', '100.128.0.1', '192.169.0.1', '10.example.com', 'pi.local.example.com'],
    ...['192.168.1.20.example.com', '[2001:db8::1]', 'müller.example'],
  ])('%s is not local', (text) => {
    expect(normalizeServerUrl(text)).toMatchObject({
      isLocalHost: false,
      origin: expect.stringMatching(/^https:/),
    });
  });

  test('moves credentials into a Basic header', () => {
    expect(normalizeServerUrl('https://name:secret@host/stock')).toEqual({
      baseUrl: 'https://host/stock',
      origin: 'https://host',
      isLocalHost: true,
      authorizationHeader: { name: 'Authorization', value: 'Basic bmFtZTpzZWNyZXQ=' },
    });
  });

  test('encodes credentials as UTF-8 and keeps a literal percent sign', () => {
    const value = `Basic ${Buffer.from('jörg:p@ss100%').toString('base64')}`;
    expect(normalizeServerUrl('https://jörg:p%40ss100%@host')).toMatchObject({
      authorizationHeader: { value },
    });
  });

  test.each([
    ['  ', 'empty'],
    ['ftp://nas', 'unsupportedScheme'],
    ['file:///stock', 'unsupportedScheme'],
    ['mailto:name@nas.example', 'unsupportedScheme'],
    ['WEB+SPOOLMAN:S-12', 'unsupportedScheme'],
    ['http://', 'invalidHost'],
    ['http://http://nas', 'invalidHost'],
    ['/api/v1', 'invalidHost'],
    [':7912', 'invalidHost'],
    ['7912', 'invalidHost'],
    ['my nas', 'invalidHost'],
    ['nas:99999', 'invalidHost'],
    ['nas..local', 'invalidHost'],
    ['192,168,1,20', 'invalidHost'],
    ['192.168.1', 'invalidHost'],
    ['192.168.1.020', 'invalidHost'],
    ['192.168.1.300', 'invalidHost'],
  ])('%j gives %s', (text, error) => {
    expect(normalizeServerUrl(text)).toEqual({ error });
  });

  test('leaves its own base URL unchanged', () => {
    const urls = fc.webUrl({ withQueryParameters: true, withFragments: true });
    fc.assert(
      fc.property(urls, (text) => {
        const result = normalizeServerUrl(text);
        expect(normalizeServerUrl(result.baseUrl)).toEqual(result);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
