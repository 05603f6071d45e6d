import { screen } from '@testing-library/react-native';
import {
  getInputText,
  listFieldErrors,
  listWriteBodies,
  openMoreSection,
  submitForm,
} from '../../../../dev/testing/formActions';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildFilament, buildVendor } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab, tap, typeInto } from '../../../../dev/testing/userActions';

async function openCatalog(filament = {}, options = {}) {
  const inventory = buildInventory({
    vendors: [buildVendor({ emptySpoolWeightG: 190 })],
    filaments: [buildFilament(filament)],
  });
  const app = await renderApp({ inventory, ...options });
  await openTab('Catalog');
  return app;
}

async function openAddForm() {
  const app = await openCatalog();
  await tap('Add filament');
  return app;
}

async function openEditForm(filament = {}, options = {}) {
  const app = await openCatalog(filament, options);
  await tap(/^Lipstick/);
  await tap('Edit');
  return app;
}

async function enterHex(buttonName, text) {
  await tap(buttonName);
  await typeInto('Hex code', text);
  await tap('Use colour');
}

const getFilament = (app, id) => app.server.request('GET', `/filament/${id}`).body;
const withHexes = (...hexes) => ({
  color: { hexes, direction: hexes.length > 1 ? 'coaxial' : null },
});

test('stores every field of a new filament', async () => {
  const app = await openAddForm();
  await typeInto('Name', 'Lagoon');
  await tap(/^Manufacturer, /);
  await tap('Acme', 'radio');
  await tap('PETG', 'checkbox');
  await enterHex('Choose colour', '#c8102e');
  await tap('2.85 mm', 'checkbox');
  await typeInto('Net weight', '750 g');
  await typeInto('Price', '27,90');
  await openMoreSection();
  await typeInto('Article number', 'A-1');
  await typeInto('External ID', 'acme_lagoon');
  await typeInto('Comment', 'Dry first');
  await submitForm(app, 'Add filament');

  expect(getFilament(app, 2)).toMatchObject({
    name: 'Lagoon',
    vendor: { id: 1 },
    material: 'PETG',
    color_hex: 'C8102E',
    diameter: 2.85,
    density: 1.27,
    settings_extruder_temp: 235,
    settings_bed_temp: 80,
    weight: 750,
    spool_weight: 190,
    price: 27.9,
    article_number: 'A-1',
    external_id: 'acme_lagoon',
    comment: 'Dry first',
  });
});

test('another material replaces suggested settings and keeps typed ones', async () => {
  await openAddForm();
  await tap('PLA', 'checkbox');
  await typeInto('Nozzle temperature', '222');
  await typeInto('Material', 'asa ');
  expect(getInputText('Density')).toBe('1.07');
  expect(getInputText('Nozzle temperature')).toBe('222');
});

test('another material keeps the stored density', async () => {
  await openEditForm({ densityGcm3: 1.24 });
  await tap('ABS', 'checkbox');
  expect(getInputText('Density')).toBe('1.24');
});

test('rejects a missing density, a fractional temperature and a net weight of 0', async () => {
  const app = await openAddForm();
  await typeInto('Bed temperature', '60.5');
  await typeInto('Net weight', '0');
  await submitForm(app, 'Add filament');
  expect(listFieldErrors()).toEqual([
    'Enter the density, or choose a common material.',
    'Enter a whole number.',
    'Enter more than 0.',
  ]);
});

test('a duplicate keeps the settings and not what identifies the original', async () => {
  const app = await openCatalog({
    extruderTempC: 215,
    articleNumber: 'A-1',
    ...withHexes('C8102E'),
  });
  await tap(/^Lipstick/);
  await tap('Duplicate');
  await typeInto('Name', 'Azure');
  await tap('Choose colour');
  await tap('Blue', 'radio');
  await tap('Use colour');
  await submitForm(app, 'Add filament');
  expect(listWriteBodies(app)).toMatchObject([
    {
      name: 'Azure',
      color_hex: '1E56C8',
      vendor_id: 1,
      settings_extruder_temp: 215,
      article_number: null,
    },
  ]);
});

test('a new hex code keeps the alpha', async () => {
  const app = await openEditForm(withHexes('FF8F0081'));
  await enterHex(/^Edit colour 1/, 'f00');
  await submitForm(app);
  expect(getFilament(app, 1).color_hex).toBe('FF000081');
});

test('says so when the server does not keep the translucency', async () => {
  const app = await openEditForm(withHexes('FF8F00'), { behavior: 'filaman' });
  await tap(/^Edit colour 1/);
  await tap('Translucent', 'radio');
  await tap('Use colour');
  await submitForm(app);
  expect(screen.getByText('Your server did not keep: Colour')).toBeOnTheScreen();
});

test('an invalid hex code keeps the sheet open', async () => {
  await openAddForm();
  await enterHex('Choose colour', 'c810');
  expect(listFieldErrors()).toEqual(['Enter a hex colour, such as #C8102E or F00.']);
});

test('adds and reorders colours and sets their direction', async () => {
  const app = await openEditForm(withHexes('FF0000'));
  await enterHex('Add colour', '0f0');
  await enterHex('Add colour', '00f');
  await tap('Move colour 3 up');
  await tap('Longitudinal', 'radio');
  await submitForm(app);
  expect(listWriteBodies(app)).toEqual([
    {
      color_hex: null,
      multi_color_hexes: 'FF0000,0000FF,00FF00',
      multi_color_direction: 'longitudinal',
    },
  ]);
});

test('removing every colour stores none', async () => {
  const app = await openEditForm(withHexes('FF0000', '00FF00'));
  await tap('Remove colour 2');
  await tap('Remove colour 1');
  await submitForm(app);
  expect(listWriteBodies(app)).toEqual([
    { color_hex: null, multi_color_hexes: null, multi_color_direction: null },
  ]);
});

test('a full colour list takes no further colour, and no alpha that exceeds it', async () => {
  const app = await openEditForm(withHexes(...Array(17).fill('FF0000'), '00FF0080'));
  expect(screen.queryByRole('button', { name: 'Add colour' })).toBeNull();
  await enterHex(/^Edit colour 1,/, 'FF000080');
  await submitForm(app);
  expect(listFieldErrors()).toEqual(['Your server can’t store this many colours. Remove one.']);
});
