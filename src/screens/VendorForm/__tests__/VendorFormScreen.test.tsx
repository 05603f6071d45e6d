import { screen } from '@testing-library/react-native';
import { listFieldErrors, listWriteBodies, submitForm } from '../../../../dev/testing/formActions';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildVendor } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab, tap, typeInto } from '../../../../dev/testing/userActions';

const defineField = (name, type, overrides = {}) => ({
  key: name.toLowerCase(),
  name,
  type,
  unit: null,
  defaultValue: null,
  choices: [],
  isMultiChoice: false,
  ...overrides,
});

const EXTRA_FIELDS = [
  defineField('Constructor', 'text'),
  defineField('Days', 'integer', { defaultValue: '3' }),
  defineField('Offset', 'float'),
  defineField('Heat', 'integer_range'),
  defineField('Layer', 'float_range'),
  defineField('Ordered', 'datetime'),
  defineField('Local', 'boolean'),
  defineField('Tier', 'choice', { choices: ['A', 'B'] }),
  defineField('Sells', 'choice', { choices: ['PLA', 'ASA'], isMultiChoice: true }),
];

async function openVendors(vendor = {}) {
  const inventory = buildInventory({ vendors: [buildVendor(vendor)] });
  inventory.metadata.extraFields.vendor = EXTRA_FIELDS;
  const app = await renderApp({ inventory });
  await openTab('Catalog');
  await tap('Manufacturers', 'radio');
  return app;
}

async function openAddForm() {
  const app = await openVendors();
  await tap('Add manufacturer');
  await typeInto('Name', 'Sunlu');
  return app;
}

async function openEditForm(vendor) {
  const app = await openVendors(vendor);
  await tap(/^Acme/);
  await tap('Edit');
  return app;
}

const getVendor = (app, id) => app.server.request('GET', `/vendor/${id}`).body;

test('stores every field and the defaults of extra fields', async () => {
  const app = await openAddForm();
  await typeInto('Empty spool weight', '0');
  await typeInto('External ID', 'sunlu');
  await typeInto('Comment', 'Refills only');
  await submitForm(app, 'Add manufacturer');
  expect(listWriteBodies(app)).toEqual([
    {
      name: 'Sunlu',
      empty_spool_weight: 0,
      external_id: 'sunlu',
      comment: 'Refills only',
      extra: { days: '3' },
    },
  ]);
});

test('stores an extra field of each type', async () => {
  const app = await openAddForm();
  await typeInto('Constructor', 'say "hi"');
  await typeInto('Days', '-2');
  await typeInto('Offset', '-0,05');
  await typeInto('Heat, From', '200');
  await typeInto('Layer, From', '0.1');
  await typeInto('Layer, To', '0.3');
  await tap('Ordered, Not set');
  await typeInto('Date and time', '2026-11-03 14:30');
  await tap('Local, No', 'radio');
  for (const choice of ['Tier, A', 'Tier, B', 'Sells, PLA', 'Sells, ASA'])
    await tap(choice, 'checkbox');
  await submitForm(app, 'Add manufacturer');

  expect(getVendor(app, 2).extra).toEqual({
    constructor: '"say \\"hi\\""',
    days: '-2',
    offset: '-0.05',
    heat: '[200,null]',
    layer: '[0.1,0.3]',
    ordered: JSON.stringify(new Date(2026, 10, 3, 14, 30)),
    local: 'false',
    tier: '"B"',
    sells: '["PLA","ASA"]',
  });
});

test('clears extra fields, keeps untouched ones and applies no default on an edit', async () => {
  const app = await openEditForm({
    extra: { local: 'true', tier: '"A"', heat: '[200, 220]', layer: '[0.1, 0.3]' },
  });
  await tap('Local, Not set', 'radio');
  await tap('Tier, A', 'checkbox');
  await typeInto('Heat, From', '');
  await typeInto('Heat, To', '');
  await submitForm(app);
  expect(getVendor(app, 1).extra).toEqual({ layer: '[0.1, 0.3]' });
});

test('rejects a blank name, a fraction for an integer and a reversed range', async () => {
  const app = await openAddForm();
  await typeInto('Name', '  ');
  await typeInto('Days', '1.5');
  await typeInto('Heat, From', '220');
  await typeInto('Heat, To', '200');
  await submitForm(app, 'Add manufacturer');
  expect(listFieldErrors()).toEqual([
    'Enter a name.',
    'Enter a whole number.',
    '“From” can’t be more than “To”.',
  ]);
});

test('shows the server’s error at the extra field that it names', async () => {
  const app = await openAddForm();
  const message = 'Unknown extra field days.';
  app.server.injectFault({ method: 'POST' }, { kind: 'respond', status: 400, body: { message } });
  await submitForm(app, 'Add manufacturer');
  expect(screen.getByLabelText('Days').props.accessibilityHint).toBe(message);
});

test('saving again after a dropped connection updates the record that was created', async () => {
  const app = await openAddForm();
  const lookup = { method: 'GET', path: /^\/vendor$/ };
  app.server.injectFault(lookup, { kind: 'delay', milliseconds: 0 });
  app.server.injectFault({ method: 'POST' }, { kind: 'drop', afterApplying: true });
  app.server.injectFault(lookup, { kind: 'drop', afterApplying: false });
  await submitForm(app, 'Add manufacturer');
  await typeInto('Comment', 'Refills only');
  await submitForm(app, 'Add manufacturer');
  expect(app.listWrites()).toEqual(['POST /vendor', 'PATCH /vendor/2']);
});

test('saving an untouched form sends nothing', async () => {
  const app = await openEditForm({ comment: ' padded ', emptySpoolWeightG: 0.1 + 0.2 });
  await submitForm(app);
  expect(app.listWrites()).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
