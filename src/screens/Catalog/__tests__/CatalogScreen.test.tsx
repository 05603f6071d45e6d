import { screen } from '@testing-library/react-native';
import { renderCatalog } from '../../../../dev/testing/catalogActions';
import { listSpoolLocations } from '../../../../dev/testing/catalogFixtures';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { findControl, pullToRefresh, tap, typeInto } from '../../../../dev/testing/userActions';

const EMPTY_SNAPSHOT = buildInventory({ spools: [], filaments: [], vendors: [] });

async function addLocation(name) {
  await tap('Add location');
  await typeInto('Name of the location', name);
  await tap('Save');
}

test.each([
  ['Filaments', 'Lipstick, PLA, Acme, 1.75 mm, 2 spools, 600 g left'],
  ['Manufacturers', 'Acme, 3 filaments, 2 colours, 3 spools, 1.6 kg left'],
  ['Locations', 'Shelf A, PETG, PLA, 2 colours, 2 spools, 1.4 kg left'],
])('a row of %s reads as one sentence', async (segment, sentence) => {
  await renderCatalog(segment);
  expect(await findControl(sentence)).toBeOnTheScreen();
});

test('a search hides the rows that do not match', async () => {
  await renderCatalog('Filaments');
  await typeInto('Search filaments', 'blue');
  expect(await findControl(/^Azure,/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lipstick,/ })).toBeNull();
});

test('no results offers to show all rows', async () => {
  await renderCatalog('Manufacturers');
  await typeInto('Search manufacturers', 'nobody');
  await tap('Show all');
  expect(await findControl('Müller, 0 filaments, No spools')).toBeOnTheScreen();
});

test('an empty list offers to add a record', async () => {
  await renderCatalog('Manufacturers', { inventory: EMPTY_SNAPSHOT });
  expect(screen.getByText('No manufacturers yet')).toBeOnTheScreen();
  expect(await findControl('Add manufacturer')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const { server, waitUntilIdle } = await renderCatalog('Filaments', {
    prepareServer: (server) =>
      server.injectFault({ count: Infinity }, { kind: 'respond', status: 401, body: '' }),
  });
  await screen.findByText('Server refused — check token');
  server.clearFaults();
  await tap('Retry');
  await waitUntilIdle();
  expect(await findControl(/^Azure,/)).toBeOnTheScreen();
});

test('pulling to refresh shows what a printer logged', async () => {
  const { server } = await renderCatalog('Filaments');
  server.request('PUT', '/spool/4/use', { use_weight: 40 });
  await pullToRefresh();
  expect(await findControl(/^Azure,.*960 g left/)).toBeOnTheScreen();
});

test('offline, the rows stay readable and adding is blocked', async () => {
  const app = await renderCatalog('Locations');
  await app.setAirplaneMode(true);
  await tap('Add location');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(await findControl(/^Shelf A,/)).toBeOnTheScreen();
  await app.waitUntilIdle();
});

test.each([
  ['Filaments', 'Add filament'],
  ['Manufacturers', 'Add manufacturer'],
  ['Locations', 'Add location'],
])('in %s, %j requires a subscription', async (segment, label) => {
  await renderCatalog(segment, { isPro: false });
  expect(await findControl(label)).toHaveProp('accessibilityHint', 'Requires subscription');
});

describe('adding a location', () => {
  test('Spoolman stores it without spools, with its whitespace cleaned', async () => {
    const app = await renderCatalog('Locations');
    await addLocation('  Dry   box ');
    await screen.findByText('Location added');
    await app.waitUntilIdle();
    expect(await findControl('Dry box, Empty, No spools')).toBeOnTheScreen();
    expect(app.server.request('GET', '/setting/locations').body.value).toContain('"Dry box"');
  });

  test.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(65), 'Use at most 64 characters.'],
    ['shelf a', 'You already have a location with this name.'],
  ])('the name %j gives a message and stays in the field', async (name, message) => {
    const app = await renderCatalog('Locations');
    await addLocation(name);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name of the location')).toHaveProp('value', name);
    expect(app.listWrites()).toEqual([]);
  });

  test('FilaMan asks which spools go there', async () => {
    const { server } = await renderCatalog('Locations', { behavior: 'filaman' });
    await addLocation('Dry box');
    await screen.findByText(/can’t store an empty location/);
    await tap(/Spool #2,/, 'checkbox');
    await tap('Move 1 spool');
    await screen.findByText('1 spool moved');
    expect(listSpoolLocations(server)).toEqual(['Shelf A', 'Dry box', 'Shelf A', 'Shelf A']);
    expect(await findControl(/^Dry box,.*1 spool/)).toBeOnTheScreen();
  });

  test('FilaMan without spools offers to add one there', async () => {
    await renderCatalog('Locations', { behavior: 'filaman', inventory: EMPTY_SNAPSHOT });
    await addLocation('Dry box');
    await screen.findByText('No spools to move');
    expect(await findControl('Add spool')).toBeOnTheScreen();
  });
});
