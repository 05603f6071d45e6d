import { act, fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_SNAPSHOT } from '../../../../dev/browser/sceneInventories';
import {
  getInputText,
  listFieldErrors,
  openMoreSection,
  selectFilament,
  submitForm,
} from '../../../../dev/testing/formActions';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildFilament, buildVendor } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findControl, goBack, tap, typeInto } from '../../../../dev/testing/userActions';

const inventory = buildInventory({
  vendors: [buildVendor({ emptySpoolWeightG: 190 })],
  filaments: [
    buildFilament({
      id: 1,
      name: 'Lipstick',
      price: 29.99,
      color: { hexes: ['C8102E'], direction: null },
    }),
    buildFilament({ id: 2, name: 'Azure', netWeightG: 750, spoolWeightG: 240 }),
  ],
  spools: [],
});
const CREATE = { method: 'POST', path: /^\/spool$/ };

async function openForm(options = {}) {
  const app = await renderApp({ inventory, ...options });
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Add spool' })[0]));
  return app;
}

async function openFilledForm() {
  const app = await openForm();
  await selectFilament('Lipstick');
  return app;
}

const listSpools = (app) => app.server.request('GET', '/spool?allow_archived=true').body;

test('stores every field and opens the new spool', async () => {
  const app = await openFilledForm();
  await tap(/^Location, /);
  await typeInto('Find a location or type a new one', 'Dry box');
  await tap('Use “Dry box”');
  await typeInto('Remaining weight', '612,5');
  await typeInto('Price', '24.5');
  await typeInto('Lot number', ' PM-1 ');
  await openMoreSection();
  await tap('First used, Not set');
  await typeInto('Date and time', '2026-11-03 14:30');
  await typeInto('Comment', 'For vases');
  await tap(/^Archived/, 'switch');
  await submitForm(app, 'Add spool');

  const [spool] = listSpools(app);
  expect(spool).toMatchObject({
    filament: { id: 1 },
    location: 'Dry box',
    initial_weight: 1000,
    spool_weight: 190,
    remaining_weight: 612.5,
    price: 24.5,
    lot_nr: 'PM-1',
    comment: 'For vases',
    archived: true,
  });
  expect(Date.parse(spool.first_used)).toBe(new Date(2026, 10, 3, 14, 30).getTime());
  expect(screen.getByText('Spool #1 added')).toBeOnTheScreen();
  expect(await findControl('Edit')).toBeOnTheScreen();
});

test('finds a filament by its colour', async () => {
  await openForm();
  await tap(/^Filament, /);
  await typeInto('Search filaments', 'red');
  expect(screen.getByRole('radio', { name: /^Lipstick, / })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Azure, / })).toBeNull();
});

test('another filament replaces prefilled weights and keeps typed ones', async () => {
  await openFilledForm();
  await typeInto('Initial weight', '980');
  await selectFilament('Azure');
  expect(getInputText('Initial weight')).toBe('980');
  expect(getInputText('Empty spool weight')).toBe('240');
});

test('subtracts the empty spool from a gross weight', async () => {
  const app = await openFilledForm();
  await tap('Weighed', 'radio');
  await typeInto('Weight with spool', '600');
  await submitForm(app, 'Add spool');
  expect(listSpools(app)[0].remaining_weight).toBe(410);
});

test('shows every invalid input at once and sends nothing', async () => {
  const app = await openFilledForm();
  await typeInto('Quantity', '0');
  await typeInto('Remaining weight', '1100');
  await typeInto('Price', '1,250');
  await typeInto('Lot number', 'x'.repeat(65));
  await submitForm(app, 'Add spool');
  expect(listFieldErrors()).toEqual([
    'Enter more than 0.',
    'That leaves more filament than the initial weight.',
    'Do you mean 1.25 or 1250? Type it that way.',
    'Use at most 64 characters.',
  ]);
  expect(app.listWrites()).toEqual([]);
});

test('raising the initial weight clears the error of the remaining weight', async () => {
  const app = await openFilledForm();
  await typeInto('Remaining weight', '1100');
  await submitForm(app, 'Add spool');
  await typeInto('Initial weight', '2000');
  expect(listFieldErrors()).toEqual([]);
});

test('asks for a filament', async () => {
  const app = await openForm();
  await submitForm(app, 'Add spool');
  expect(listFieldErrors()).toEqual(['Choose a filament.']);
});

test('a double tap adds one spool', async () => {
  const app = await openFilledForm();
  const button = await findControl('Add spool');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await app.waitUntilIdle();
  expect(app.listWrites()).toEqual(['POST /spool']);
});

test('a batch that fails part-way keeps the form with the remaining quantity', async () => {
  const app = await openFilledForm();
  await typeInto('Quantity', '4');
  await tap('One spool more');
  app.server.injectFault({ ...CREATE, count: 2 }, { kind: 'delay', milliseconds: 0 });
  app.server.injectFault(CREATE, { kind: 'respond', status: 400, body: { message: 'Disk full' } });
  await submitForm(app, 'Add 5 spools');
  expect(screen.getByText('2 of 5 spools added')).toBeOnTheScreen();

  await submitForm(app, 'Add 3 spools');
  expect(listSpools(app)).toHaveLength(5);
  expect(screen.getByText('5 spools added')).toBeOnTheScreen();
});

test('saving again after a dropped connection does not add the spool twice', async () => {
  const app = await openFilledForm();
  const lookup = { method: 'GET', path: /^\/spool$/ };
  app.server.injectFault(lookup, { kind: 'delay', milliseconds: 0 });
  app.server.injectFault(CREATE, { kind: 'drop', afterApplying: true });
  app.server.injectFault(lookup, { kind: 'drop', afterApplying: false });
  await submitForm(app, 'Add spool');
  expect(screen.getByText('Can’t confirm that it was added')).toBeOnTheScreen();

  await submitForm(app, 'Add spool');
  expect(app.listWrites()).toEqual(['POST /spool']);
  expect(screen.getByText('Spool #1 added')).toBeOnTheScreen();
});

test('a value that the server rejects opens its collapsed section and keeps the form', async () => {
  const app = await openFilledForm();
  await typeInto('Lot number', 'PM-1');
  const detail = [{ loc: ['body', 'comment'], msg: 'Field required' }];
  app.server.injectFault(CREATE, { kind: 'respond', status: 422, body: { detail } });
  await submitForm(app, 'Add spool');
  expect(screen.getByLabelText('Comment').props.accessibilityHint).toBe('Field required');
  expect(getInputText('Lot number')).toBe('PM-1');
});

test('leaving with unsaved changes asks first', async () => {
  await openFilledForm();
  await goBack();
  await tap('Keep editing');
  expect(getInputText('Initial weight')).toBe('1000');

  await goBack();
  await tap('Discard');
  expect(screen.queryByLabelText('Initial weight')).toBeNull();
});

test('an empty server gets its first manufacturer, filament and spool in one flow', async () => {
  const app = await openForm({ inventory: EMPTY_SNAPSHOT });
  await typeInto('Lot number', 'PM-1');
  await tap(/^Filament, /);
  await tap('New filament');
  await typeInto('Name', 'Lipstick');
  await tap('PLA', 'checkbox');
  await tap(/^Manufacturer, /);
  await typeInto('Search manufacturers', 'Prusament');
  await tap('New manufacturer');
  await typeInto('Empty spool weight', '193');
  await submitForm(app, 'Add manufacturer');
  await submitForm(app, 'Add filament');
  await submitForm(app, 'Add spool');

  expect(listSpools(app)).toMatchObject([
    {
      lot_nr: 'PM-1',
      remaining_weight: 1000,
      spool_weight: 193,
      filament: { name: 'Lipstick', density: 1.24, vendor: { name: 'Prusament' } },
    },
  ]);
});
