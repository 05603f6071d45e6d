import { screen } from '@testing-library/react-native';
import { renderCatalog } from '../../../../dev/testing/catalogActions';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildVendor } from '../../../../dev/testing/recordBuilders';
import { findControl, listSpoolIds, tap } from '../../../../dev/testing/userActions';

async function openVendor(name, options) {
  const app = await renderCatalog('Manufacturers', options);
  await tap(new RegExp(`^${name},`));
  return app;
}

async function deleteVendor() {
  await tap('Delete');
  await tap('Delete manufacturer');
}

test('a free user reads the stock and the fields, extra fields included', async () => {
  const vendor = buildVendor({
    emptySpoolWeightG: 0,
    externalId: 'acme',
    comment: 'Cardboard',
    extra: { shop: '"Market"' },
  });
  await openVendor('Acme', { inventory: buildInventory({ vendors: [vendor] }), isPro: false });
  for (const label of [
    'In stock: 1.0 kg, 1 spool, 1 colour',
    'Empty spool weight: 0 g',
    'External ID: acme',
    'Comment: Cardboard',
    'shop: Market',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('every write requires a subscription', async () => {
  await openVendor('Acme', { isPro: false });
  for (const label of ['Edit', 'Add filament', 'Delete']) {
    expect(await findControl(label)).toHaveProp('accessibilityHint', 'Requires subscription');
  }
});

test('"Add filament" opens the form with the manufacturer chosen', async () => {
  await openVendor('Müller');
  await tap('Add filament');
  expect(await findControl('Manufacturer, Müller')).toBeOnTheScreen();
});

test('a filament row opens the filament', async () => {
  await openVendor('Acme');
  await tap(/^Azure,/);
  expect(await screen.findByRole('heading', { name: 'Azure' })).toBeOnTheScreen();
});

test('"Show spools" filters the spool list by the manufacturer', async () => {
  const app = await openVendor('Acme');
  await tap('Show spools');
  await findControl('Remove filter Acme');
  await app.waitUntilIdle();
  expect(listSpoolIds()).toEqual([1, 2, 4]);
});

describe.each(['spoolman-0.27', 'filaman'])('deleting on %s', (behavior) => {
  test('a manufacturer without filaments is deleted', async () => {
    const { server } = await openVendor('Müller', { behavior });
    await deleteVendor();
    await screen.findByText('Manufacturer deleted');
    expect(server.request('GET', '/vendor/2').status).toBe(404);
  });

  test('a filament added since the last sync prevents the delete and is listed', async () => {
    const app = await openVendor('Müller', { behavior });
    app.server.request('PATCH', '/filament/3', { vendor_id: 2 });
    await deleteVendor();
    await screen.findByText(/because 1 filament would lose its manufacturer/);
    await tap('Show 1 filament');
    expect(await findControl(/^Spare, ASA, Müller/)).toBeOnTheScreen();
    expect(app.listWrites()).toEqual([]);
  });
});
