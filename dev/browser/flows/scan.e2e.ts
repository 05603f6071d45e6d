import assert from 'node:assert/strict';
import { buildOpenSpoolRecord, UNLINKED_UID } from '../../testing/tagFixtures';
import { testFlow } from '../flow';
import { openScanner, openWriteTag, readTag, showCode, writeTag } from '../scanActions';

testFlow('a free user scans a label and reaches its spool', { isPro: false }, async (app) => {
  await openScanner(app);
  await showCode(app, 'WEB+SPOOLMAN:S-12');
  await app.getControl('Lagoon Teal', 'heading').waitFor();
  assert.equal(await app.page.evaluate(() => spoolsightFakes.qrScanner.isPreviewMounted()), false);
});

testFlow('a written tag replaces the lot number after confirmation', {}, async (app) => {
  await openWriteTag(app, 1);
  await writeTag(app, { uid: UNLINKED_UID });
  await app.tap('Replace');
  await app.waitForText('Tag written and linked');
  assert.equal(app.server.request('GET', '/spool/1').body.lot_nr, UNLINKED_UID);
});

testFlow('an unlinked tag becomes the second tag of the chosen spool', {}, async (app) => {
  await readTag(app, { uid: UNLINKED_UID, records: [buildOpenSpoolRecord()] });
  await app.waitForText('Which spool is it?');
  await app.tap(/#12,/);
  await app.tap('Link tag');
  await app.tap('Keep lot number');
  await app.waitForText('Tag linked');
  assert.equal(app.server.request('GET', '/spool/12').body.tags.length, 2);
});
