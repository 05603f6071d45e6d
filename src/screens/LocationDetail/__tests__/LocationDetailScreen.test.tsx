import { screen } from '@testing-library/react-native';
import { renderCatalog } from '../../../../dev/testing/catalogActions';
import { listSpoolLocations } from '../../../../dev/testing/catalogFixtures';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../../dev/testing/recordBuilders';
import { findControl, listSpoolIds, tap, typeInto } from '../../../../dev/testing/userActions';

const SPECIAL_NAMES = ['A/B', '100%', 'Box #2', 'Where?', 'Küche'];

async function openLocation(name, options) {
  const app = await renderCatalog('Locations', options);
  await tap(new RegExp(`^${name},`));
  return app;
}

async function renameTo(name) {
  await tap('Rename');
  await typeInto('Name of the location', name);
  await tap('Save');
}

async function deleteLocation() {
  await tap('Delete');
  await tap('Delete location');
}

test('a free user reads the spools, archived ones too', async () => {
  await openLocation('Shelf A', { isPro: false });
  expect(listSpoolIds()).toEqual([1, 4]);
  await tap('All', 'radio');
  expect(listSpoolIds()).toEqual([1, 3, 4]);
});

test('every write requires a subscription', async () => {
  await openLocation('Shelf A', { isPro: false });
  for (const label of ['Rename', 'Add spool', 'Move spools here', 'Delete']) {
    expect(await findControl(label)).toHaveProp('accessibilityHint', 'Requires subscription');
  }
});

test('"Add spool" opens the form with the location chosen', async () => {
  await openLocation('Basement');
  await tap('Add spool');
  expect(await findControl('Location, Basement')).toBeOnTheScreen();
});

test('after a move that fails part-way, the retry moves the remaining spool', async () => {
  const { server } = await openLocation('Basement');
  await tap('Move spools here');
  await tap(/Spool #1,/, 'checkbox');
  await tap(/Spool #4,/, 'checkbox');
  const refusal = { kind: 'respond', status: 401, body: '' };
  server.injectFault({ method: 'PATCH', path: /^\/spool\/4$/ }, refusal);
  await tap('Move 2 spools');
  await screen.findByText('1 of 2 spools moved');
  await tap('Move 1 spool');
  await screen.findByText('1 spool moved');
  expect(listSpoolLocations(server)).toEqual(['Basement', 'Shelf B', 'Shelf A', 'Basement']);
});

describe('renaming', () => {
  test.each(['spoolman-0.27', 'spoolman-0.22', 'filaman'])(
    'on %s the overview follows names with / % # ? and umlauts',
    async (behavior) => {
      const inventory = buildInventory({ spools: [buildSpool({ location: 'Shelf' })] });
      const app = await openLocation('Shelf', { behavior, inventory });
      for (const name of [...SPECIAL_NAMES, 'Attic']) {
        await renameTo(name);
        await screen.findByRole('heading', { name });
        await app.waitUntilIdle();
        expect(listSpoolLocations(app.server)).toEqual([name]);
        expect(listSpoolIds()).toEqual([1]);
      }
    },
  );

  test('65 characters give a message and send nothing', async () => {
    const app = await openLocation('Shelf A');
    await renameTo('x'.repeat(65));
    expect(await screen.findByText('Use at most 64 characters.')).toBeOnTheScreen();
    expect(app.listWrites()).toEqual([]);
  });

  test('cancelling a merge sends nothing and returns to the typed name', async () => {
    const app = await openLocation('Shelf A');
    await renameTo('shelf b');
    await screen.findByText(/^“Shelf B” already exists\. All spools in “Shelf A”/);
    await tap('Cancel');
    expect(await screen.findByLabelText('Name of the location')).toHaveProp('value', 'shelf b');
    expect(app.listWrites()).toEqual([]);
  });

  test.each([
    ['spoolman-0.27', 'Locations merged'],
    ['filaman', 'Spools moved, location not deleted'],
  ])('a confirmed merge on %s moves every spool and says %j', async (behavior, message) => {
    const app = await openLocation('Shelf A', { behavior });
    await renameTo('Shelf B');
    await tap('Merge');
    await screen.findByText(message);
    await app.waitUntilIdle();
    expect(screen.getByRole('heading', { name: 'Shelf B' })).toBeOnTheScreen();
    expect(listSpoolLocations(app.server)).toEqual(['Shelf B', 'Shelf B', 'Shelf B', 'Shelf B']);
  });

  test('a resend after a lost response reports the rename that was applied', async () => {
    const app = await openLocation('Shelf B');
    app.server.injectFault({ method: 'PATCH' }, { kind: 'drop', afterApplying: true });
    // Two listings precede the write; the third is the check after it.
    const listing = { method: 'GET', path: /^\/location$/ };
    app.server.injectFault({ ...listing, count: 2 }, { kind: 'delay', milliseconds: 0 });
    app.server.injectFault(listing, { kind: 'drop', afterApplying: false });
    await renameTo('Drawer');
    await app.waitUntilIdle();

    await tap('Save');

    await screen.findByText('Location renamed');
    await app.waitUntilIdle();
    expect(app.listWrites()).toEqual(['PATCH /location/Shelf%20B']);
  });

  test.each(['Drawer', 'Shelf A'])(
    'a location that was renamed elsewhere is not reported as renamed to %j',
    async (name) => {
      const app = await openLocation('Shelf B');
      app.server.request('PATCH', '/location/Shelf%20B', { name: 'Attic' });
      await renameTo(name);
      await screen.findByText('Not renamed: the location no longer exists');
      await app.waitUntilIdle();
      expect(screen.getByText('Location no longer exists')).toBeOnTheScreen();
      expect(app.listWrites()).toEqual([]);
    },
  );
});

describe('deleting', () => {
  test('an empty location is deleted and leaves the list', async () => {
    const app = await openLocation('Basement');
    await deleteLocation();
    await screen.findByText('Location deleted');
    await app.waitUntilIdle();
    expect(await findControl(/^Shelf A,/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Basement,/ })).toBeNull();
  });

  test('a location in use is not deleted, and its archived spools count', async () => {
    const app = await openLocation('Shelf A');
    await deleteLocation();
    expect(
      await screen.findByText(/^It holds 3 spools\. That includes 1 archived spool\./),
    ).toBeOnTheScreen();
    expect(app.listWrites()).toEqual([]);
  });

  test.each([
    ['spoolman-0.27', 'Shelf B', 'Shelf B', 'Spools moved, location deleted'],
    ['spoolman-0.27', 'No location', null, 'Spools moved, location deleted'],
    ['filaman', 'Shelf B', 'Shelf B', 'Spools moved, location not deleted'],
    ['filaman', 'No location', null, 'Spools moved, location not deleted'],
  ])('on %s its spools move to %j first', async (behavior, choice, expected, message) => {
    const app = await openLocation('Shelf A', { behavior });
    await deleteLocation();
    await tap('Move 3 spools');
    await tap(choice, 'radio');
    await screen.findByText(message);
    await app.waitUntilIdle();
    expect(listSpoolLocations(app.server)).toEqual([expected, 'Shelf B', expected, expected]);
  });

  test.each(['Shelf B', 'No location'])(
    'a location that vanished before its spools could move to %j is reported as missing',
    async (choice) => {
      const app = await openLocation('Shelf A');
      await deleteLocation();
      await tap('Move 3 spools');
      app.server.request('PATCH', '/location/Shelf%20A', { name: 'Attic' });

      await tap(choice, 'radio');
      await app.waitUntilIdle();

      expect(screen.getByRole('heading', { name: 'Location no longer exists' })).toBeOnTheScreen();
      expect(screen.queryByText('Spools moved, location deleted')).toBeNull();
      expect(app.listWrites()).toEqual([]);
    },
  );

  test('FilaMan keeps an empty location, and the app says so', async () => {
    const app = await openLocation('Shelf B', { behavior: 'filaman' });
    app.server.request('PATCH', '/spool/2', { location: 'Shelf A' });
    await deleteLocation();
    expect(await screen.findByText(/^Your server keeps “Shelf B”/)).toBeOnTheScreen();
    await app.waitUntilIdle();
  });
});
