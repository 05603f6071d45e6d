import { screen, within } from '@testing-library/react-native';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  findControl,
  listSpoolIds,
  openTab,
  pullToRefresh,
  tap,
  typeInto,
} from '../../../../dev/testing/userActions';
import { THEME_COLORS } from '../../../theme/colors';

test('acceptance 2: a spool with 150 g is listed as almost empty with a low status bar', async () => {
  const spools = [buildSpool({ id: 1, usedWeightG: 850 }), buildSpool({ id: 2, usedWeightG: 500 })];
  await renderApp({ inventory: buildInventory({ spools }), settings: { lowThresholdG: 200 } });
  expect(screen.getByRole('heading', { name: 'Almost empty' })).toBeOnTheScreen();
  expect(listSpoolIds()).toEqual([1]);
  const row = await findControl(/150 g left, Low/);
  expect(within(row).getByTestId('level-bar', { includeHiddenElements: true })).toHaveStyle({
    width: '15%',
    backgroundColor: THEME_COLORS.light.warningFill,
  });
});

test('the total counts active spools and their filaments', async () => {
  await renderApp();
  expect(await findControl('14.6 kg, 24 spools, 17 filaments')).toBeOnTheScreen();
});

test.each([
  [/Spool #15, Extrudr, last spool/],
  [/Spool #3, Prusament, 2 spare/],
  [/Spool #18, Fiberlogy, no spare/],
])('an almost-empty row names its spare spools: %p', async (name) => {
  await renderApp();
  expect(await findControl(name)).toBeOnTheScreen();
});

test('an almost-empty row opens its spool', async () => {
  await renderApp();
  await tap(/Spool #15,/);
  expect(await findControl('64 g left, 6% of the spool', 'img')).toBeOnTheScreen();
});

test('loaded spools are shown with their printer', async () => {
  await renderApp();
  expect(await findControl(/Spool #12,.*loaded in Voron 2\.4/)).toBeOnTheScreen();
});

test('the material chart has a text equivalent', async () => {
  await renderApp();
  expect(
    await screen.findByLabelText('Material distribution: PLA 60%, PETG 24%, ASA 11%, TPU 5%'),
  ).toBeOnTheScreen();
});

test.each([
  ['Low: 2 spools', [3, 15]],
  [/^ASA, /, [9, 10]],
  [/^Eryone, 1 spool/, [7]],
])('the figure %p opens the list filtered to it', async (name, expectedIds) => {
  await renderApp();
  await tap(name);
  await findControl(/^Remove filter/);
  expect(listSpoolIds()).toEqual(expectedIds);
});

test('a figure replaces an earlier search', async () => {
  await renderApp();
  await openTab('Spools');
  await typeInto('Search spools', 'teal');
  await openTab('Dashboard');
  await tap('Low: 2 spools');
  expect(screen.getByLabelText('Search spools')).toHaveDisplayValue('');
});

test('an empty server shows "No spools yet" with "Add spool"', async () => {
  await renderApp({ inventory: buildInventory({ spools: [] }) });
  expect(screen.getByText('No spools yet')).toBeOnTheScreen();
  expect(await findControl('Add spool')).toBeOnTheScreen();
});

test('pulling to refresh updates the total', async () => {
  const app = await renderApp();
  app.server.request('PUT', '/spool/4/use', { use_weight: 600 });
  await pullToRefresh();
  expect(await findControl(/^14\.0 kg/)).toBeOnTheScreen();
});
