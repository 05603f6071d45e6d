import { screen } from '@testing-library/react-native';
import { renderCatalog } from '../../../../dev/testing/catalogActions';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildFilament } from '../../../../dev/testing/recordBuilders';
import { findControl, listSpoolIds, pullToRefresh, tap } from '../../../../dev/testing/userActions';

async function openFilament(name, options) {
  const app = await renderCatalog('Filaments', options);
  await tap(new RegExp(`^${name},`));
  return app;
}

async function deleteFilament() {
  await tap('Delete');
  await tap('Delete filament');
}

test('a free user reads the stock and the fields, extra fields included', async () => {
  const filament = buildFilament({
    color: { hexes: ['FF0000', '0000FF'], direction: 'coaxial' },
    price: 24.5,
    articleNumber: 'A-1',
    extra: { finish: '"Silk"' },
  });
  await openFilament('Lipstick', {
    inventory: buildInventory({ filaments: [filament] }),
    isPro: false,
  });
  for (const label of [
    'In stock: 1.0 kg, 1 spool',
    'Colour: #FF0000, #0000FF · Coaxial',
    'Price: €24.50',
    'Article number: A-1',
    'finish: Silk',
    'Added: 1 Jan 2026',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('every write requires a subscription', async () => {
  await openFilament('Lipstick', { isPro: false });
  for (const label of ['Edit', 'Add spool', 'Duplicate', 'Delete']) {
    expect(await findControl(label)).toHaveProp('accessibilityHint', 'Requires subscription');
  }
});

test('"Add spool" opens the form with the filament chosen', async () => {
  await openFilament('Azure');
  await tap('Add spool');
  expect(await findControl(/^Filament, .*Azure/)).toBeOnTheScreen();
});

test('archived spools are listed on request', async () => {
  await openFilament('Lipstick');
  expect(listSpoolIds()).toEqual([1, 2]);
  await tap('Archived', 'radio');
  expect(listSpoolIds()).toEqual([3]);
});

test('the manufacturer row opens the manufacturer', async () => {
  await openFilament('Lipstick');
  await tap('Acme, Manufacturer');
  expect(await screen.findByRole('heading', { name: 'Acme' })).toBeOnTheScreen();
});

test('deleting asks first, and cancelling sends nothing', async () => {
  const app = await openFilament('Spare');
  await tap('Delete');
  await screen.findByText('Delete “Spare”?');
  await tap('Cancel');
  expect(app.listWrites()).toEqual([]);
});

test('an unused filament is deleted and leaves the list', async () => {
  const { server } = await openFilament('Spare');
  await deleteFilament();
  await screen.findByText('Filament deleted');
  expect(server.request('GET', '/filament/3').status).toBe(404);
  expect(await findControl(/^Azure,/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Spare,/ })).toBeNull();
});

test.each([
  ['spoolman-0.27', 'Failed to delete filament, see server logs for more information.'],
  ['filaman', 'Internal Server Error'],
])('%s refuses a filament in use, and the refusal leads to its spools', async (behavior, text) => {
  const { server } = await openFilament('Lipstick', { behavior });
  await deleteFilament();
  await screen.findByText(/because 3 spools use it\. That includes 1 archived spool\./);
  expect(screen.getByText(text)).toBeOnTheScreen();
  await tap('Show 3 spools');
  expect(listSpoolIds()).toEqual([1, 2, 3]);
  expect(server.request('GET', '/filament/1').status).toBe(200);
});

test('a failed delete shows the error and keeps the question open', async () => {
  const { server } = await openFilament('Spare');
  server.injectFault({ method: 'DELETE' }, { kind: 'respond', status: 401, body: '' });
  await deleteFilament();
  expect(await screen.findByText('Server refused — check token')).toBeOnTheScreen();
  expect(await findControl('Delete filament')).toBeEnabled();
});

test('a filament that was deleted elsewhere says so', async () => {
  const { server } = await openFilament('Spare');
  server.request('DELETE', '/filament/3');
  await pullToRefresh();
  expect(await screen.findByText('Filament no longer exists')).toBeOnTheScreen();
});
