import { within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildFilament, buildSpool } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  findControl,
  listSpoolIds,
  openTab,
  pullToRefresh,
  tap,
  typeInto,
} from '../../../../dev/testing/userActions';

const inventory = buildInventory({
  filaments: [
    buildFilament({
      id: 1,
      name: 'Lipstick',
      material: 'PLA',
      color: { hexes: ['C8102E'], direction: null },
    }),
    buildFilament({ id: 2, name: 'Azure', material: 'PETG' }),
  ],
  spools: [
    buildSpool({ id: 1, filamentId: 1, location: 'Shelf A', usedWeightG: 900 }),
    buildSpool({
      id: 2,
      filamentId: 2,
      location: 'Shelf A',
      usedWeightG: 100,
      lastUsedAt: Date.UTC(2026, 5, 1),
    }),
    buildSpool({
      id: 3,
      filamentId: 2,
      location: 'Shelf B',
      usedWeightG: 500,
      lastUsedAt: Date.UTC(2026, 6, 1),
    }),
    buildSpool({ id: 4, filamentId: 2, location: 'Attic', archived: true }),
  ],
});

async function renderList(options = {}) {
  const app = await renderApp({ inventory, ...options });
  await openTab('Spools');
  return app;
}

test('acceptance 10: filtering by PETG and Shelf A lists only the matching spools', async () => {
  await renderList();
  await tap('Filters');
  await tap('PETG', 'checkbox');
  await tap('Shelf A', 'checkbox');
  await tap('Show 1 spool');
  expect(listSpoolIds()).toEqual([2]);
});

test('acceptance 12: three longitudinal colours are drawn as a three-stop gradient', async () => {
  const color = { hexes: ['FF0000', '00FF00', '0000FF'], direction: 'longitudinal' };
  await renderList({ inventory: buildInventory({ filaments: [buildFilament({ color })] }) });
  const { props } = within(await findControl(/Spool #1,/)).UNSAFE_getByType('RNSVGLinearGradient');
  const [red, green, blue] = ['red', 'lime', 'blue'].map((name) => processColor(name) | 0);
  expect(props.gradient).toEqual([0, red, 0.5, green, 1, blue]);
});

test('a row reads as one sentence', async () => {
  await renderList();
  expect(
    await findControl('Lipstick, PLA, Spool #1, Acme, Shelf A, 100 g left, Low'),
  ).toBeOnTheScreen();
});

test('spools start in order of last use, with never-used ones last', async () => {
  await renderList();
  expect(listSpoolIds()).toEqual([3, 2, 1]);
});

test('the sort order is remembered after a restart', async () => {
  const app = await renderList();
  await tap('Sorted by: Last used');
  await tap(/^Remaining/, 'radio');
  await app.restart();
  await openTab('Spools');
  expect(listSpoolIds()).toEqual([1, 3, 2]);
});

test('a colour word finds a filament whose name does not contain it', async () => {
  await renderList();
  await typeInto('Search spools', 'rot');
  expect(listSpoolIds()).toEqual([1]);
});

test('an active filter is removed with its chip', async () => {
  await renderList();
  await tap('Filter by PLA');
  expect(listSpoolIds()).toEqual([1]);
  await tap('Remove filter PLA');
  expect(listSpoolIds()).toEqual([3, 2, 1]);
});

test('no results offers to clear the search and filters', async () => {
  await renderList();
  await tap('Filter by PLA');
  await typeInto('Search spools', 'azure');
  await tap('Clear search and filters');
  expect(listSpoolIds()).toEqual([3, 2, 1]);
});

test('a search that only archived spools match offers to show them', async () => {
  await renderList();
  await typeInto('Search spools', 'attic');
  await tap('Show 1 archived spool');
  expect(listSpoolIds()).toEqual([4]);
});

test('pulling to refresh shows what a printer logged', async () => {
  const app = await renderList();
  app.server.request('PUT', '/spool/3/use', { use_weight: 40 });
  await pullToRefresh();
  expect(await findControl(/Spool #3,.*460 g left/)).toBeOnTheScreen();
});
