import assert from 'node:assert/strict';
import { testFlow } from '../flow';
import type { PreviewApp } from '../previewApp';

const getRemainingWeight = (app: PreviewApp, id: number) =>
  app.server.request('GET', `/spool/${id}`).body.remaining_weight;

testFlow('logs usage with two taps and the digits, then undoes it', {}, async (app) => {
  await app.openSpool(12);
  await app.tap('Log usage');
  await app.page.locator('input[aria-label="Amount used"]:focus').waitFor();
  await app.page.keyboard.type('120');
  await app.tap(/^Log 120/);
  await app.waitForText(/recorded$/);
  assert.equal(getRemainingWeight(app, 12), 560);

  await app.tap('Undo');
  await app.waitForText('Undone');
  assert.equal(getRemainingWeight(app, 12), 680);
});

testFlow('weighs a spool with two taps and the digits', {}, async (app) => {
  await app.openSpool(12);
  await app.tap('Measure');
  await app.page.locator('input[aria-label="Weight on the scale"]:focus').waitFor();
  await app.page.keyboard.type('600');
  await app.tap(/^Save 350/);
  await app.waitForText('Weight recorded');
  assert.equal(getRemainingWeight(app, 12), 350);
});

testFlow('opens on the cache when the server is gone', {}, async (app) => {
  await app.goOffline();
  await app.page.reload();
  await app.openTab('Spools');
  await app.waitForText(/^Offline — last synced/);
  assert.ok(await app.getControl(/Spool #7,/).isVisible());
});
