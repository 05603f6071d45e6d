import { screen } from '@testing-library/react-native';
import {
  getInputText,
  listFieldErrors,
  listWriteBodies,
  openMoreSection,
  submitForm,
} from '../../../../dev/testing/formActions';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findControl, openSpool, tap, typeInto } from '../../../../dev/testing/userActions';

async function openForm(spool = {}) {
  const app = await renderApp({ inventory: buildInventory({ spools: [buildSpool(spool)] }) });
  await openSpool(1);
  await app.waitUntilIdle();
  await tap('Edit');
  return app;
}

const getSpool = (app) => app.server.request('GET', '/spool/1').body;

test('sends only the edited field, and returns without a question', async () => {
  const app = await openForm({
    usedWeightG: 320.123456789,
    lotNr: ' padded ',
    comment: 'Dry first  [printer:Voron]',
    lastUsedAt: Date.UTC(2026, 5, 1, 12, 30, 45, 678),
  });
  await typeInto('Price', '20');
  await submitForm(app);
  expect(listWriteBodies(app)).toEqual([{ price: 20 }]);
  expect(await findControl('Edit')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('an overused spool keeps its used weight when its tare changes', async () => {
  const app = await openForm({ usedWeightG: 1100 });
  await typeInto('Empty spool weight', '200');
  await submitForm(app);
  expect(getSpool(app)).toMatchObject({ used_weight: 1100, spool_weight: 200 });
});

test('shows the remaining weight that a new initial weight leaves', async () => {
  await openForm({ usedWeightG: 320 });
  await typeInto('Initial weight', '750');
  expect(getInputText('Remaining weight')).toBe('430');
});

test('clears optional fields', async () => {
  const app = await openForm({
    price: 20,
    lotNr: 'A',
    location: 'Shelf',
    lastUsedAt: Date.UTC(2026, 5, 1),
  });
  await typeInto('Price', '');
  await typeInto('Lot number', ' ');
  await tap('Location, Shelf');
  await tap('No location', 'radio');
  await openMoreSection();
  await tap('Clear Last used');
  await submitForm(app);
  expect(listWriteBodies(app)).toEqual([
    { price: null, lot_nr: null, location: null, last_used: null },
  ]);
});

test('an edited comment keeps the printer', async () => {
  const app = await openForm({ comment: 'Old [printer:Voron]' });
  await openMoreSection();
  expect(getInputText('Comment')).toBe('Old');
  await typeInto('Comment', 'New');
  await submitForm(app);
  expect(getSpool(app).comment).toBe('New [printer:Voron]');
});

test('an invalid comment reopens the collapsed section', async () => {
  const app = await openForm({ comment: '[printer:Voron]' });
  await openMoreSection();
  await typeInto('Comment', 'x'.repeat(1020));
  await openMoreSection();
  await submitForm(app);
  expect(listFieldErrors()).toEqual(['Use at most 1,024 characters, the printer’s name included.']);
});

test.each([
  ['Save my weight', 500],
  ['Keep the server’s weight', 960],
])('after a print used filament meanwhile, "%s" leaves %d g', async (answer, expectedG) => {
  const app = await openForm();
  await typeInto('Remaining weight', '500');
  await typeInto('Lot number', 'PM-1');
  app.server.request('PUT', '/spool/1/use', { use_weight: 40 });
  await submitForm(app);
  expect(app.listWrites()).toEqual([]);

  await submitForm(app, answer);
  expect(getSpool(app)).toMatchObject({ remaining_weight: expectedG, lot_nr: 'PM-1' });
});

test('says that the spool was deleted meanwhile and keeps the form', async () => {
  const app = await openForm();
  await typeInto('Lot number', 'PM-1');
  app.server.request('DELETE', '/spool/1');
  await submitForm(app);
  expect(screen.getByText('Spool no longer exists')).toBeOnTheScreen();
  expect(getInputText('Lot number')).toBe('PM-1');
});

test('offline, saving is blocked and the form stays', async () => {
  const app = await openForm();
  await typeInto('Lot number', 'PM-1');
  await app.setAirplaneMode(true);
  await submitForm(app);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(getInputText('Lot number')).toBe('PM-1');
});
