import type { FakeTagOptions } from '../../fakes/fakeTag';
import { TAG_UID, UNLINKED_UID } from '../../testing/tagFixtures';
import type { PreviewApp } from '../previewApp';
import { openWriteTag, writeTag } from '../scanActions';
import type { Scene } from '../scene';
import { LONG_NAME_SNAPSHOT } from '../sceneInventories';

async function writeSpoolTag(app: PreviewApp, spoolId: number, tag: FakeTagOptions = {}) {
  await openWriteTag(app, spoolId);
  await writeTag(app, { uid: UNLINKED_UID, ...tag });
}
const pressWrite = (spoolId: number) => async (app: PreviewApp) => {
  await openWriteTag(app, spoolId);
  await app.tap(app.t('nfc.write.action'));
};
const getUnlinkButton = (app: PreviewApp) =>
  app.getControl(app.t('nfc.unlink.label', { uid: TAG_UID }));

export const scenes: Scene[] = [
  { name: 'preview', show: (app) => openWriteTag(app, 13) },
  { name: 'preview-gradient', show: (app) => openWriteTag(app, 7) },
  { name: 'missing-color', show: pressWrite(18) },
  {
    name: 'unknown-material',
    scenario: {
      prepareServer: (server) =>
        server.request('PATCH', '/filament/17', { material: 'Wood', settings_extruder_temp: null }),
    },
    show: pressWrite(24),
  },
  {
    name: 'long-names',
    scenario: { inventory: LONG_NAME_SNAPSHOT },
    show: (app) => openWriteTag(app, 13),
  },
  { name: 'waiting', show: pressWrite(13) },
  { name: 'too-small', show: (app) => writeSpoolTag(app, 13, { model: 'NTAG213' }) },
  {
    name: 'lot-number',
    async show(app) {
      await writeSpoolTag(app, 1);
      await app.waitForText(app.t('nfc.link.replaceLotNr.title'));
    },
  },
  {
    name: 'move',
    async show(app) {
      await writeSpoolTag(app, 13, { uid: TAG_UID });
      await app.waitForText(app.t('nfc.link.moveTag.title'));
    },
  },
  {
    name: 'not-linked',
    scenario: {
      prepareServer: (server) =>
        server.injectFault({ method: 'POST' }, { kind: 'respond', status: 500, body: '' }),
    },
    async show(app) {
      await writeSpoolTag(app, 13);
      await app.waitForText(app.t('nfc.write.unlinked.title'));
    },
  },
  {
    name: 'linked-tags',
    async show(app) {
      await writeSpoolTag(app, 12);
      await app.tap(app.t('nfc.link.keepLotNr.action'));
      await app.waitForText(app.t('nfc.write.success'));
      await getUnlinkButton(app).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'unlink',
    async show(app) {
      await app.openSpool(12);
      await getUnlinkButton(app).click();
    },
  },
];
