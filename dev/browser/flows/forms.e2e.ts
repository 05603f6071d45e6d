import assert from 'node:assert/strict';
import { testFlow } from '../flow';
import { EMPTY_SNAPSHOT } from '../sceneInventories';

testFlow(
  'adds a first spool with its filament and manufacturer',
  { inventory: EMPTY_SNAPSHOT },
  async (app) => {
    await app.tap('Add spool');
    await app.typeInto('Lot number', 'PM-1');
    await app.tap(/^Filament, /);
    await app.tap('New filament');
    await app.typeInto('Name', 'Lipstick');
    await app.tap('PLA', 'checkbox');
    await app.tap(/^Manufacturer, /);
    await app.tap('New manufacturer');
    await app.typeInto('Name', 'Prusament');
    await app.typeInto('Empty spool weight', '193');
    await app.tap('Add manufacturer');
    await app.tap('Add filament');
    await app.getControl(/^Filament, Lipstick/).waitFor();
    await app.tap('Add spool');
    await app.waitForText('Spool #1 added');

    const { lot_nr, spool_weight, filament } = app.server.request('GET', '/spool/1').body;
    assert.deepEqual(
      [lot_nr, spool_weight, filament.name, filament.vendor.name],
      ['PM-1', 193, 'Lipstick', 'Prusament'],
    );
  },
);

testFlow('scrolls to the first invalid field, in a collapsed section too', {}, async (app) => {
  await app.openSpool(12);
  await app.tap('Edit');
  await app.tap(/^More, /);
  await app.typeInto('Comment', '[printer:Voron]');
  await app.tap(/^More, /);
  await app.scrollBy(-3000);
  await app.tap('Save');

  await app.page.waitForFunction(() => {
    const bounds = document.querySelector('[role="alert"]')?.getBoundingClientRect();
    return bounds && bounds.top > 100 && bounds.bottom < 700;
  });
  assert.equal(await app.page.getByLabel('Comment', { exact: true }).isVisible(), true);
});

testFlow(
  'dragging in the colour picker changes the colour and keeps its alpha',
  {},
  async (app) => {
    await app.openTab('Catalog');
    await app.tap(/^Amber Glass/);
    await app.tap('Edit');
    await app.tap(/^Edit colour 1/);
    await app.tap('Spectrum', 'radio');
    await app.page
      .getByLabel(/^Saturation and brightness/)
      .first()
      .hover();
    await app.page.mouse.down();
    await app.page.mouse.move(100, 840, { steps: 10 });
    await app.page.mouse.up();
    await app.tap('Use colour');
    await app.tap('Save');
    await app.waitForText('Changes saved');

    assert.equal(app.server.request('GET', '/filament/12').body.color_hex, '00000099');
  },
);
