import { screen } from '@testing-library/react-native';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findControl, openTab, tap, typeInto } from '../../../../dev/testing/userActions';

const THRESHOLD_FIELD = 'Almost empty at or below';

const inventory = buildInventory({
  spools: [
    buildSpool({ id: 1, usedWeightG: 850 }),
    buildSpool({ id: 2, usedWeightG: 700 }),
    buildSpool({ id: 3, usedWeightG: 950, archived: true }),
  ],
});

async function renderSettings(options = {}) {
  const app = await renderApp({ inventory, ...options });
  await openTab('Settings');
  return app;
}

const readStoredValue = (app, key) => JSON.parse(app.storage.items.get(key));

describe('server', () => {
  test('testing again shows and stores the current version', async () => {
    const app = await renderSettings();
    app.server.injectFault(
      { path: /^\/info$/ },
      { kind: 'respond', status: 200, body: { version: '0.28.0' } },
    );
    await tap('Test connection');
    expect(await screen.findByText('Native API · version 0.28.0')).toBeOnTheScreen();
    await app.waitUntilIdle();
    expect(screen.getByLabelText('Server version: 0.28.0')).toBeOnTheScreen();
    expect(readStoredValue(app, 'server').serverVersion).toBe('0.28.0');
  });

  test('a failed test names the cause and keeps the server', async () => {
    const app = await renderSettings();
    app.server.injectFault({ count: Infinity }, { kind: 'respond', status: 401, body: '' });
    await tap('Test connection');
    expect(await screen.findByText('Server refused — check token')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Address: ${app.server.url}`)).toBeOnTheScreen();
  });

  test('a test that finds only the other API is not reported as a success', async () => {
    const app = await renderSettings();
    app.server.injectFault({ path: /^\/info$/ }, { kind: 'respond', status: 404, body: '' });
    app.server.injectFault(
      { path: /^\/spoolman/ },
      { kind: 'respond', status: 200, body: { version: '1' } },
    );
    await tap('Test connection');
    expect(await screen.findByText('The server’s API has changed')).toBeOnTheScreen();
  });

  test('disconnecting asks first, then removes the server, its token and its cache', async () => {
    const app = await renderSettings();
    app.secretStorage.items.set('server-headers', '{}');
    await tap('Disconnect server');
    await findControl('Disconnect from this server?', 'heading');
    expect(app.storage.items.has('server')).toBe(true);

    await tap('Disconnect');
    await findControl('Try demo');
    expect([...app.storage.items.keys()].sort()).toEqual(['entitlement', 'history']);
    expect(app.secretStorage.items.size).toBe(0);
  });
});

describe('appearance and language', () => {
  test('the theme applies at once and is the only one applied after a restart', async () => {
    const app = await renderSettings();
    await tap('Dark', 'radio');
    expect(app.device.calls.at(-1)).toBe('theme:dark');

    app.device.calls.length = 0;
    await app.restart();
    expect(app.device.calls).toEqual(['theme:dark', 'hideSplashScreen']);
  });

  test('the language is the device’s at first launch', async () => {
    await renderApp({
      isConnected: false,
      prepareFakes: ({ device }) => device.setLanguageCodes(['fr', 'de']),
    });
    expect(await findControl('Demo ausprobieren')).toBeOnTheScreen();
  });

  test('a chosen language applies at once and survives a restart', async () => {
    const app = await renderSettings();
    await tap('Deutsch', 'radio');
    expect(await findControl('Optionen', 'heading')).toBeOnTheScreen();

    await app.restart();
    expect(await findControl('Übersicht', 'heading')).toBeOnTheScreen();
  });
});

describe('almost-empty threshold', () => {
  test.each([
    ['300', '2 spools count as almost empty.'],
    [' 150,5 g', '1 spool counts as almost empty.'],
    ['0', 'No spool counts as almost empty.'],
  ])('typing %p shows %p', async (text, expected) => {
    await renderSettings();
    await typeInto(THRESHOLD_FIELD, text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const app = await renderSettings();
    await typeInto(THRESHOLD_FIELD, '1 000');
    await app.restart();
    await openTab('Settings');
    expect(screen.getByLabelText(THRESHOLD_FIELD)).toHaveDisplayValue('1000');
  });

  test('deleting the digits one by one keeps the previous value', async () => {
    const app = await renderSettings();
    for (const text of ['20', '2', '']) await typeInto(THRESHOLD_FIELD, text);
    expect(readStoredValue(app, 'settings').lowThresholdG).toBe(200);
  });

  test.each([
    ['-5', 'Enter 0 or more.'],
    ['12abc', /^That isn’t a number/],
    ['1,250', /^Do you mean 1.25 or 1250/],
  ])('%p gets a message and keeps the previous value', async (text, message) => {
    const app = await renderSettings();
    await typeInto(THRESHOLD_FIELD, '12');
    await typeInto(THRESHOLD_FIELD, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readStoredValue(app, 'settings').lowThresholdG).toBe(200);
  });
});

describe('subscription', () => {
  const entitlement = {
    isPro: true,
    expiresAt: new Date(2099, 2, 5).getTime(),
    productId: 'pro.yearly',
  };

  test('restoring shows the status and the expiry date', async () => {
    await renderSettings({
      isPro: false,
      prepareFakes: ({ billing }) => billing.setRestorableEntitlement(entitlement),
    });
    await tap('Restore purchases');
    expect(
      await screen.findByLabelText('Spoolsight Pro: Active until 5 Mar 2099'),
    ).toBeOnTheScreen();
  });

  test.each([
    [entitlement.expiresAt, 'Active until 5 Mar 2099'],
    [new Date(2020, 2, 5).getTime(), 'Expired on 5 Mar 2020'],
  ])(
    'without the store, a cached entitlement that expires at %p is %p',
    async (expiresAt, expected) => {
      const app = await renderApp({
        inventory,
        prepareFakes: ({ billing }) => billing.setEntitlement({ ...entitlement, expiresAt }),
      });
      app.billing.setOutcome('unavailable');
      await app.restart();
      await openTab('Settings');
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});
