import assert from 'node:assert/strict';
import { CATALOG_SNAPSHOT, listSpoolLocations } from '../../testing/catalogFixtures';
import { testFlow } from '../flow';

const scenario = { inventory: CATALOG_SNAPSHOT };

testFlow('a location is renamed, then deleted after moving its spools', scenario, async (app) => {
  await app.openTab('Catalog');
  await app.tap('Locations', 'radio');
  await app.tap(/^Shelf A,/);
  const name = 'Küche/Box #2, 100%?';
  await app.tap('Rename');
  await app.typeInto('Name of the location', name);
  await app.tap('Save');
  await app.getControl(name, 'heading').waitFor();
  assert.deepEqual(listSpoolLocations(app.server), [name, 'Shelf B', name, name]);

  await app.tap('Delete');
  await app.tap('Delete location');
  await app.tap('Move 3 spools');
  await app.tap('Basement', 'radio');
  await app.getControl(/^Basement,.*2 spools/).waitFor();
  assert.deepEqual(listSpoolLocations(app.server), ['Basement', 'Shelf B', 'Basement', 'Basement']);
});

testFlow('a manufacturer in use stays and leads to its filaments', scenario, async (app) => {
  await app.openTab('Catalog');
  await app.tap('Manufacturers', 'radio');
  await app.tap(/^Acme,/);
  await app.tap('Delete');
  await app.tap('Delete manufacturer');
  await app.tap('Show 3 filaments');
  await app.tap(/^Spare,/);
  await app.tap('Delete');
  await app.tap('Delete filament');
  await app.waitForText('Filament deleted');
  assert.equal(app.server.request('GET', '/filament/3').status, 404);
  assert.equal(app.server.request('GET', '/filament/1').body.vendor.name, 'Acme');
});
