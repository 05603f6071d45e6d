import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { generateInventory } from '../../dev/server/generateInventory';
import { renderApp } from '../../dev/testing/renderApp';
import {
  findControl,
  listSpoolIds,
  openSpool,
  openTab,
  tap,
  typeInto,
} from '../../dev/testing/userActions';
import { RecordRow } from '../components/inventory/RecordRow';

const OFFLINE_BANNER = /^Offline — last synced \d\d:\d\d$/;
const SPOOL_PAGE = { method: 'GET', path: /^\/spool$/ };
const STALL = { kind: 'stall', afterApplying: false };

function stallSecondPage(server) {
  server.injectFault(SPOOL_PAGE, { kind: 'delay', milliseconds: 0 });
  server.injectFault(SPOOL_PAGE, STALL);
}

async function logUsage(spoolId, grams) {
  await openSpool(spoolId);
  await tap('Log usage');
  await typeInto('Amount used', grams);
  await tap(`Log ${grams} g`);
  await screen.findByText(`${grams} g recorded`);
}

test('acceptance 11: in airplane mode cached rows appear with the banner and writes are blocked', async () => {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await app.restart();
  await openTab('Spools');
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  await tap(/Spool #12,/);
  await tap('Log usage');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount used')).toBeNull();
  expect(app.listWrites()).toEqual([]);
});

test('a write that was blocked offline is not sent when the network returns', async () => {
  const app = await renderApp();
  await openSpool(12);
  await app.setAirplaneMode(true);
  await tap('Archive');
  await app.setAirplaneMode(false);
  expect(app.listWrites()).toEqual([]);
});

test('the banner goes when the network returns', async () => {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await screen.findByText(OFFLINE_BANNER);
  await app.setAirplaneMode(false);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('the banner names the date of a sync that was not today', async () => {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  const manifest = JSON.parse(app.storage.items.get('cache/manifest'));
  const syncedAt = new Date(2026, 10, 3, 8, 15).getTime();
  app.storage.items.set('cache/manifest', JSON.stringify({ ...manifest, syncedAt }));
  await app.restart();
  expect(screen.getByText('Offline — last synced 3 Nov 2026, 08:15')).toBeOnTheScreen();
});

test('a saved write is in the cache after a restart', async () => {
  const app = await renderApp();
  await logUsage(12, '80');
  await app.setAirplaneMode(true);
  await app.restart();
  expect(await findControl(/Spool #12,.*600 g left/)).toBeOnTheScreen();
});

test('the app opens on the cache while the server has not answered', async () => {
  const app = await renderApp({ waitsForSync: false });
  await app.waitUntilIdle();
  app.server.injectFault({ count: Infinity }, STALL);
  await app.restart();
  expect(screen.getByRole('button', { name: /^14\.6 kg/ })).toBeOnTheScreen();
});

test('coming to the foreground refreshes the lists', async () => {
  const app = await renderApp();
  app.server.request('PUT', '/spool/12/use', { use_weight: 80 });
  for (const state of ['background', 'active']) {
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  }
  expect(await findControl(/Spool #12,.*600 g left/)).toBeOnTheScreen();
});

test('a first sync shows rows and progress after page one, but no totals', async () => {
  await renderApp({
    inventory: generateInventory(600),
    prepareServer: stallSecondPage,
    waitsForSync: false,
  });
  await findControl('Loading spools: 500 of 600', 'progressbar');
  expect(screen.queryByText('Filament in stock')).toBeNull();
  await openTab('Spools');
  expect(listSpoolIds().length).toBeGreaterThan(0);
});

test('an app killed during its first sync caches nothing partial', async () => {
  const app = await renderApp({
    inventory: generateInventory(600),
    prepareServer: stallSecondPage,
    waitsForSync: false,
  });
  await findControl('Loading spools: 500 of 600', 'progressbar');
  expect([...app.storage.items.keys()].filter((key) => key.startsWith('cache/'))).toEqual([]);
});

test('a failed first sync shows the cause and can be retried', async () => {
  const fault = { kind: 'respond', status: 401, body: '' };
  await renderApp({ prepareServer: (server) => server.injectFault(SPOOL_PAGE, fault) });
  await screen.findByText('Server refused — check token');
  await tap('Retry');
  expect(await screen.findByText('Filament in stock')).toBeOnTheScreen();
});

test('a server with more than 20,000 spools gets a message that names the limit', async () => {
  const fault = { kind: 'respond', status: 200, body: [], headers: { 'x-total-count': '20001' } };
  await renderApp({ prepareServer: (server) => server.injectFault(SPOOL_PAGE, fault) });
  expect(await screen.findByText(/handles up to 20,000 spools/)).toBeOnTheScreen();
});

test('an unreadable record is skipped with a notice', async () => {
  await renderApp({
    prepareServer(server) {
      const body = [server.request('GET', '/spool/12').body, { id: 'broken' }];
      server.injectFault(SPOOL_PAGE, {
        kind: 'respond',
        status: 200,
        body,
        headers: { 'x-total-count': '2' },
      });
    },
  });
  expect(await screen.findByText('1 record couldn’t be read and is not shown.')).toBeOnTheScreen();
  expect(await findControl(/Spool #12,/)).toBeOnTheScreen();
});

test('a damaged cache is discarded without losing the settings, the server or the history', async () => {
  const app = await renderApp({ settings: { spoolSort: 'name' } });
  await logUsage(12, '80');
  app.storage.items.set('cache/manifest', 'damaged');
  await app.restart();
  await openTab('Spools');
  expect(await findControl('Sorted by: Name')).toBeOnTheScreen();
  await openSpool(12);
  expect(await screen.findByLabelText(/^Used 80 g/)).toBeOnTheScreen();
});

test('with the storage full a usage is still saved once, and the failure to cache is reported', async () => {
  const app = await renderApp();
  app.storage.limitWrites(0);
  await app.setAirplaneMode(false);
  await screen.findByText('Couldn’t save on this phone');
  await logUsage(12, '80');
  expect(app.server.request('GET', '/spool/12').body).toMatchObject({ remaining_weight: 600 });
});

test('one write re-renders only that spool’s row', async () => {
  await renderApp();
  await openTab('Spools');
  await tap(/Spool #7,/);
  const listRowProps = () => screen.UNSAFE_getAllByType(RecordRow).map(({ props }) => props);
  await tap('Log usage');
  await typeInto('Amount used', '12');
  const propsBefore = listRowProps();
  await tap('Log 12 g');
  await screen.findByText('12 g recorded');
  const renderedRows = listRowProps().filter((props) => !propsBefore.includes(props));
  expect(renderedRows.map(({ title }) => title)).toEqual(['Sunset Fade']);
});
