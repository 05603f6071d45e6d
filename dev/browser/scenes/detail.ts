import type { ParseKeys } from 'i18next';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';
import { LONG_NAME_SNAPSHOT } from '../sceneInventories';

async function enterUsage(app: PreviewApp, spoolId: number, text: string) {
  await app.openSpool(spoolId);
  await app.tap(app.t('weighing.usage.title'));
  await app.typeInto(app.t('weighing.usage.field'), text);
}

async function enterGrossWeight(app: PreviewApp, spoolId: number, text: string) {
  await app.openSpool(spoolId);
  await app.tap(app.t('weighing.measure.title'));
  await app.typeInto(app.t('weighing.measure.field'), text);
}

const submitField = (app: PreviewApp) => app.page.keyboard.press('Enter');

const showScrolled = (distance: number) => async (app: PreviewApp) => {
  await app.openSpool(12);
  await app.getControl(app.t('weighing.usage.title')).waitFor();
  await app.scrollBy(distance);
};

const showSheet = (spoolId: number, labelKey: ParseKeys) => async (app: PreviewApp) => {
  await app.openSpool(spoolId);
  await app.tap(app.t(labelKey));
};

export const scenes: Scene[] = [
  { name: 'spool', show: (app) => app.openSpool(12) },
  { name: 'spool-middle', show: showScrolled(620) },
  { name: 'spool-end', show: showScrolled(3000) },
  { name: 'usage', show: (app) => enterUsage(app, 12, '120') },
  { name: 'measure', show: (app) => enterGrossWeight(app, 7, '600') },
  {
    name: 'usage-saved',
    async show(app) {
      await enterUsage(app, 7, '42');
      await submitField(app);
      await app.getControl(app.t('common.undo')).waitFor();
    },
  },
  {
    name: 'usage-unconfirmed',
    async show(app) {
      app.server.injectFault({ method: 'PUT' }, { kind: 'respond', status: 502, body: '<html>' });
      await enterUsage(app, 12, '120');
      await submitField(app);
      await app.waitForText(app.t('weighing.unconfirmed'));
    },
  },
  {
    name: 'measure-below-tare',
    async show(app) {
      await enterGrossWeight(app, 12, '200');
      await submitField(app);
    },
  },
  {
    name: 'measure-raise',
    async show(app) {
      await enterGrossWeight(app, 12, '1290');
      await submitField(app);
    },
  },
  { name: 'measure-unknown', show: (app) => enterGrossWeight(app, 24, '640') },
  { name: 'move', show: showSheet(12, 'spoolDetail.move.action') },
  { name: 'printer', show: showSheet(7, 'spoolDetail.printer.load') },
  { name: 'duplicate', show: showSheet(12, 'spoolDetail.duplicate.action') },
  { name: 'delete', show: showSheet(12, 'spoolDetail.delete.action') },
  { name: 'empty', show: (app) => app.openSpool(18) },
  {
    name: 'archived',
    async show(app) {
      await app.openSpool(18);
      await app.tap(app.t('spoolDetail.archive.action'));
      await app.waitForText(app.t('spoolDetail.archivedNotice'));
      await app.scrollBy(-3000);
    },
  },
  { name: 'unknown-weight', show: (app) => app.openSpool(24) },
  {
    name: 'free-long-names',
    scenario: { isPro: false, inventory: LONG_NAME_SNAPSHOT },
    show: (app) => app.openSpool(15),
  },
  {
    name: 'offline',
    async show(app) {
      await app.openSpool(21);
      await app.goOffline();
      await app.tap(app.t('weighing.usage.title'));
    },
  },
  {
    name: 'missing',
    async show(app) {
      await app.waitForText(app.t('dashboard.inStock'));
      app.server.request('DELETE', '/spool/12');
      await app.openSpool(12);
    },
  },
  {
    name: 'usage-saving',
    async show(app) {
      app.server.injectFault({ method: 'PUT' }, { kind: 'stall', afterApplying: false });
      await enterUsage(app, 15, '80');
      await submitField(app);
    },
  },
];
