import { act, screen } from '@testing-library/react-native';
import { buildInventory, startTestServer } from '../../../../dev/testing/httpFixtures';
import { buildFilament } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  findControl,
  goBack,
  listSpoolIds,
  openTab,
  tap,
  typeInto,
} from '../../../../dev/testing/userActions';

const TOKEN = { name: 'Authorization', value: 'Bearer s3cret' };
const TRUST_SWITCH = /^Trust this server/;

async function renderFirstSetup(options = {}) {
  const app = await renderApp({ isConnected: false, ...options });
  await tap('Connect server');
  await typeInto('Server address', app.server.url);
  return app;
}

async function saveServer(app, buttonName = 'Save') {
  await tap(buttonName);
  await findControl('Dashboard', 'heading');
  await app.waitUntilIdle();
}

async function openEditor() {
  await openTab('Settings');
  await tap('Edit server');
}

/** Delays the server's next response until the returned function is called. */
function holdResponse(app, match = {}) {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  app.server.injectFault(match, { kind: 'hold', release });
  return async () => {
    await act(async () => releaseResponse());
    await app.waitUntilIdle();
  };
}

const readStorageText = (app) => [...app.storage.items.values()].join();

describe('first connection', () => {
  test('acceptance 1: detects the compatibility API and reaches the Dashboard', async () => {
    const app = await renderFirstSetup({ apiPrefix: '/spoolman/api/v1' });
    await tap('Test');
    expect(await screen.findByText('Compatibility API · version 0.27.1')).toBeOnTheScreen();

    await saveServer(app);
    expect(screen.getByText('Filament in stock')).toBeOnTheScreen();
  });

  test('Save tests an untested address and stores it normalised', async () => {
    const app = await renderFirstSetup();
    await typeInto('Server address', ` ${app.server.url.replace('http://', '')}/dashboard/ `);
    await saveServer(app);
    expect(JSON.parse(app.storage.items.get('server'))).toMatchObject({
      baseUrl: app.server.url,
      apiPrefix: '/api/v1',
    });
  });

  test.each([
    [false, () => 'suggested.local'],
    [true, (app) => app.server.url],
  ])(
    'the suggested address yields to a saved one (saved: %p)',
    async (isConnected, getExpected) => {
      const app = await renderApp({
        isConnected,
        dependencies: { suggestedServerAddress: 'suggested.local' },
      });
      await (isConnected ? openEditor() : tap('Connect server'));
      expect(screen.getByLabelText('Server address')).toHaveDisplayValue(getExpected(app));
    },
  );

  test.each([
    ['', 'Enter your server’s address.'],
    ['ftp://nas', 'Only http:// and https:// addresses work.'],
    ['http://', /^The host name or port isn’t valid/],
  ])('the address %p gets a message and no request', async (address, message) => {
    const app = await renderFirstSetup();
    await typeInto('Server address', address);
    await tap('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.fetchedUrls).toEqual([]);
  });

  test.each([
    [
      { kind: 'respond', status: 200, body: '<html>' },
      'No compatible server found',
      /^Something answered/,
    ],
    [
      { kind: 'respond', status: 403, body: '' },
      'Server refused — check token',
      /Check the header name/,
    ],
    [
      { kind: 'respond', status: 302, body: '', headers: { location: '/login' } },
      'No compatible server found',
      /^The server redirected/,
    ],
    [{ kind: 'drop' }, 'No compatible server found', /^Nothing answered/],
  ])('after %j, Save names the cause and stores nothing', async (fault, title, advice) => {
    const app = await renderFirstSetup();
    app.server.injectFault({ count: Infinity }, fault);
    await tap('Save');
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
    expect(app.storage.items.has('server')).toBe(false);
  });

  test('without trust no HTTP request is sent', async () => {
    const app = await renderFirstSetup();
    await tap(TRUST_SWITCH, 'switch');
    await tap('Test');
    expect(await screen.findByText('Unencrypted connection not allowed')).toBeOnTheScreen();
    expect(app.fetchedUrls).toEqual([]);
  });

  test('trust given to one host does not pass to the next', async () => {
    await renderFirstSetup();
    await typeInto('Server address', 'http://first.example');
    await tap(TRUST_SWITCH, 'switch');
    expect(await findControl(TRUST_SWITCH, 'switch')).toBeChecked();

    await typeInto('Server address', 'http://second.example');
    expect(await findControl(TRUST_SWITCH, 'switch')).not.toBeChecked();
  });

  test('a result that arrives after an edit is neither shown nor saved', async () => {
    const app = await renderFirstSetup();
    const releaseResponse = holdResponse(app);
    await tap('Save');
    await typeInto('Server address', 'other.local');
    await releaseResponse();
    expect(screen.queryByText('Server found')).toBeNull();
    expect(app.storage.items.has('server')).toBe(false);
  });

  test('a result that arrives after discarding the form is not saved', async () => {
    const app = await renderFirstSetup();
    const releaseResponse = holdResponse(app);
    await tap('Save');
    await goBack();
    await tap('Discard');
    await releaseResponse();
    expect(await findControl('Try demo')).toBeOnTheScreen();
    expect(app.storage.items.has('server')).toBe(false);
  });
});

describe('token headers', () => {
  test('two headers reach the server after a restart and stay out of plain storage', async () => {
    const app = await renderFirstSetup({ requiredHeader: TOKEN });
    await typeInto('Value', TOKEN.value);
    await tap('Add header');
    await typeInto('Header name 2', 'CF-Access-Client-Id');
    await typeInto('Value 2', 's3cret-id');
    await saveServer(app);
    await app.restart();

    expect(app.server.requests.at(-1).headers).toMatchObject({
      authorization: 'Bearer s3cret',
      'cf-access-client-id': 's3cret-id',
    });
    expect(readStorageText(app)).not.toContain('s3cret');
  });

  test('a value is hidden until revealed', async () => {
    await renderFirstSetup();
    expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', true);
    await tap('Show value');
    expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', false);
  });

  test('a removed header is not sent', async () => {
    const app = await renderFirstSetup();
    await typeInto('Value', TOKEN.value);
    await tap('Remove header');
    await saveServer(app);
    expect(app.server.requests[0].headers.authorization).toBeUndefined();
  });

  test('credentials in the address become a Basic header', async () => {
    const app = await renderFirstSetup({
      requiredHeader: { name: 'Authorization', value: 'Basic bmFtZTpzZWNyZXQ=' },
    });
    await typeInto('Server address', app.server.url.replace('//', '//name:secret@'));
    await tap('Test');
    expect(await screen.findByText('Server found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(app.server.url);
  });

  test('a saved value, even an edited one, is not sent to another origin', async () => {
    const otherServer = await startTestServer();
    const app = await renderFirstSetup();
    await typeInto('Value', TOKEN.value);
    await saveServer(app);

    await openEditor();
    await typeInto('Value', `${TOKEN.value}2`);
    await typeInto('Server address', otherServer.url);
    await tap('Test');
    await screen.findByText('Server found');
    expect(screen.getByText(/^The earlier value is only sent to/)).toBeOnTheScreen();
    expect(otherServer.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });
});

describe('editing', () => {
  const otherInventory = buildInventory({ filaments: [buildFilament({ name: 'Other stock' })] });

  /** A connected app with a cache and a stored history. */
  async function renderEditor(options = {}) {
    const app = await renderApp(options);
    app.storage.items.set(
      'history',
      JSON.stringify({ serverId: `${app.server.url}/api/v1`, entries: [] }),
    );
    await openEditor();
    return app;
  }

  async function requestServerChange() {
    const otherServer = await startTestServer({ inventory: otherInventory });
    await typeInto('Server address', otherServer.url);
    await tap('Save');
    await screen.findByText(/offline copy and usage history for .* will be cleared/);
    return otherServer;
  }

  test('a new token keeps the cache and the history', async () => {
    const app = await renderEditor();
    app.server.injectFault({ path: /^\/spool$/, count: Infinity }, { kind: 'drop' });
    await typeInto('Value', TOKEN.value);
    await saveServer(app);
    expect(screen.getByText('Filament in stock')).toBeOnTheScreen();
    expect(app.storage.items.get('history')).toContain(app.server.url);
  });

  test('changing server asks first, then clears the cache and the history', async () => {
    const app = await renderEditor();
    const otherServer = await requestServerChange();
    expect(readStorageText(app)).toContain('Lagoon Teal');

    otherServer.injectFault({ count: Infinity }, { kind: 'drop' });
    await saveServer(app, 'Change server');
    expect(readStorageText(app)).not.toContain('Lagoon Teal');
    expect(app.storage.items.get('history')).toBe('null');
  });

  test('cancelling the change keeps the saved server', async () => {
    const app = await renderEditor();
    await requestServerChange();
    await tap('Cancel');
    expect(JSON.parse(app.storage.items.get('server')).baseUrl).toBe(app.server.url);
  });

  test('a late response from the previous server is dropped', async () => {
    const app = await renderEditor();
    const releaseResponse = holdResponse(app, { path: /^\/spool$/ });
    await act(async () => app.device.emitNetworkChange());
    await requestServerChange();
    await tap('Change server');
    await screen.findByText('Filament in stock');
    await releaseResponse();

    await openTab('Spools');
    expect(listSpoolIds()).toEqual([1]);
    expect(readStorageText(app)).toContain('Other stock');
    expect(readStorageText(app)).not.toContain('Lagoon Teal');
  });

  test('a failure of secure storage is shown and keeps the previous server', async () => {
    const app = await renderEditor();
    app.secretStorage.limitWrites(0);
    await requestServerChange();
    await tap('Change server');
    expect(await screen.findByText('Couldn’t save on this phone')).toBeOnTheScreen();
    expect(JSON.parse(app.storage.items.get('server')).baseUrl).toBe(app.server.url);
    expect(readStorageText(app)).toContain('Lagoon Teal');
  });
});
