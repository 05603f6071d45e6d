import { createMimeRecord } from '../../../src/domain/ndefRecord';
import type { FakeTagOptions } from '../../fakes/fakeTag';
import {
  buildOpenSpoolRecord,
  buildSampleInventory,
  TAG_UID,
  UNLINKED_UID,
} from '../../testing/tagFixtures';
import type { PreviewApp } from '../previewApp';
import { openScanner, readTag, showCode } from '../scanActions';
import type { Scene } from '../scene';
import { lengthenName, LONG_NAME_SNAPSHOT } from '../sceneInventories';

const OPENSPOOL_TAG = {
  records: [buildOpenSpoolRecord({ bed_min_temp: 70, bed_max_temp: 80, spool_id: 13 })],
};

const scanCode = (text: string) => async (app: PreviewApp) => {
  await openScanner(app);
  await showCode(app, text);
};
const readUnlinkedTag = (tag: FakeTagOptions) => async (app: PreviewApp) => {
  await readTag(app, { uid: UNLINKED_UID, ...tag });
  await app.waitForText(app.t('scan.candidates.title'));
};
async function startReading(app: PreviewApp): Promise<void> {
  await openScanner(app);
  await app.tap(app.t('scan.readNfc'));
}
async function chooseSpool(app: PreviewApp): Promise<void> {
  await readUnlinkedTag(OPENSPOOL_TAG)(app);
  await app.tap(/#13,/);
}

export const scenes: Scene[] = [
  { name: 'viewfinder', show: openScanner },
  { name: 'permission', show: (app) => app.openTab('Scan') },
  {
    name: 'denied-without-nfc',
    async show(app) {
      await app.page.evaluate(() => {
        spoolsightFakes.qrScanner.setPermission('denied');
        spoolsightFakes.nfc.setAvailability('unsupported');
      });
      await app.openTab('Scan');
    },
  },
  {
    name: 'camera-failure',
    async show(app) {
      await openScanner(app);
      await app.page.evaluate(() => spoolsightFakes.qrScanner.triggerCameraError());
    },
  },
  {
    name: 'unrecognized-with-torch',
    async show(app) {
      await scanCode('hello')(app);
      await app.tap(app.t('scan.turnTorchOn'));
    },
  },
  {
    name: 'not-found',
    async show(app) {
      await scanCode('WEB+SPOOLMAN:S-999')(app);
      await app.waitForText(app.t('scan.notFound'));
    },
  },
  {
    name: 'looking-up',
    scenario: {
      prepareServer: (server) =>
        server.injectFault({ path: /999/ }, { kind: 'stall', afterApplying: false }),
    },
    show: scanCode('WEB+SPOOLMAN:S-999'),
  },
  {
    name: 'manual-entry-offline',
    async show(app) {
      await app.goOffline();
      await openScanner(app);
      await app.tap(app.t('scan.enterId'));
      await app.typeInto(app.t('scan.manual.field'), '999');
      await app.tap(app.t('scan.openSpool'));
      await app.waitForText(app.t('scan.notChecked'));
    },
  },
  { name: 'nfc-waiting', show: startReading },
  {
    name: 'nfc-timeout',
    async show(app) {
      await startReading(app);
      await app.page.evaluate(() => spoolsightFakes.nfc.triggerTimeout());
    },
  },
  {
    name: 'nfc-off',
    async show(app) {
      await app.page.evaluate(() => spoolsightFakes.nfc.setAvailability('disabled'));
      await startReading(app);
    },
  },
  { name: 'tag-openspool', show: readUnlinkedTag(OPENSPOOL_TAG) },
  { name: 'tag-blank', show: readUnlinkedTag({}) },
  {
    name: 'tag-damaged',
    show: readUnlinkedTag({ records: [createMimeRecord('application/json', '{"proto')] }),
  },
  {
    name: 'tag-no-candidates',
    show: readUnlinkedTag({ records: [buildOpenSpoolRecord({ type: 'PEEK' })] }),
  },
  {
    name: 'tag-long-names',
    scenario: { inventory: LONG_NAME_SNAPSHOT },
    show: readUnlinkedTag({
      records: [
        buildOpenSpoolRecord({ type: lengthenName('PETG'), brand: lengthenName('Extrudr') }),
      ],
    }),
  },
  { name: 'tag-link-choice', show: chooseSpool },
  { name: 'tag-link-locked', scenario: { isPro: false }, show: chooseSpool },
  {
    name: 'tag-several-matches',
    scenario: { inventory: buildSampleInventory({ 13: { lotNr: TAG_UID } }) },
    async show(app) {
      await readTag(app, { uid: TAG_UID });
      await app.waitForText(app.t('scan.matches.title', { count: 2 }));
    },
  },
];
