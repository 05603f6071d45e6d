import { screen } from '@testing-library/react-native';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  findControl,
  goBack,
  listSpoolIds,
  openSpool,
  openTab,
  tap,
  typeInto,
} from '../../../../dev/testing/userActions';

const DEMO_MARKER = 'Demo with sample data';

async function toggleDemo(app) {
  await openTab('Settings');
  await tap(/^Demo mode/, 'switch');
  await findControl('Dashboard', 'heading');
  await app.waitUntilIdle();
}

async function logUsage(spoolId, grams) {
  await openSpool(spoolId);
  await tap('Log usage');
  await typeInto('Amount used', `${grams}`);
  await tap(`Log ${grams} g`);
  await screen.findByText(`${grams} g recorded`);
  await goBack();
}

test('"Try demo" shows sample data, also after a restart, without any request', async () => {
  const app = await renderApp({ isConnected: false });
  await tap('Try demo');
  await screen.findByText('Filament in stock');

  await app.restart();
  expect(screen.getByText(DEMO_MARKER)).toBeOnTheScreen();
  expect(app.fetchedUrls).toEqual([]);
});

test('leaving the demo without a server returns to Onboarding', async () => {
  await renderApp({ isConnected: false, settings: { demoMode: true } });
  await openTab('Settings');
  await tap(/^Demo mode/, 'switch');
  expect(await findControl('Try demo')).toBeOnTheScreen();
});

test('writes reset on exit', async () => {
  const app = await renderApp({ settings: { demoMode: true } });
  await logUsage(12, 120);
  await toggleDemo(app);
  await toggleDemo(app);
  await openSpool(12);
  expect(await findControl(/^680 g left/, 'img')).toBeOnTheScreen();
});

test.each([true, false])('Undo is withdrawn when demoMode changes from %p', async (demoMode) => {
  const app = await renderApp({ settings: { demoMode } });
  await logUsage(12, 120);
  await toggleDemo(app);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a write in the demo leaves the server, the cache, the history and the settings untouched', async () => {
  const app = await renderApp({ settings: { lowThresholdG: 120 } });
  await logUsage(12, 30);
  await app.waitUntilIdle();
  const { settings: _settings, ...liveItems } = Object.fromEntries(app.storage.items);
  app.fetchedUrls.length = 0;

  await toggleDemo(app);
  await logUsage(12, 120);

  const { settings, ...items } = Object.fromEntries(app.storage.items);
  expect(items).toEqual(liveItems);
  expect(JSON.parse(settings)).toMatchObject({ demoMode: true, lowThresholdG: 120 });
  expect(app.fetchedUrls).toEqual([]);
});

test('the marker leads to Server setup, and saving leaves the demo with only the server’s records', async () => {
  const app = await renderApp({
    isConnected: false,
    inventory: buildInventory(),
    settings: { demoMode: true },
  });
  await tap('Connect server');
  await typeInto('Server address', app.server.url);
  await tap('Save');
  await screen.findByText('Server connected');
  await app.waitUntilIdle();

  await app.restart();
  await openTab('Spools');
  expect(listSpoolIds()).toEqual([1]);
  expect(screen.queryByText(DEMO_MARKER)).toBeNull();
});
