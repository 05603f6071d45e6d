import { generateInventory } from '../../server/generateInventory';
import type { PreviewApp } from '../previewApp';
import { chainSteps, stallSecondPage, type Scene } from '../scene';
import { EMPTY_SNAPSHOT, LONG_NAME_SNAPSHOT } from '../sceneInventories';

const SCROLL_ANIMATION_MS = 800;
const CREATE_SPOOL = { method: 'POST', path: /^\/spool$/ };

const tapPrefix = (app: PreviewApp, text: string) => app.tap(new RegExp(`^${text}`));
const openPicker = (app: PreviewApp) => tapPrefix(app, `${app.t('records.field.filamentId')}, `);
const openSpoolForm = (app: PreviewApp) => app.tap(app.t('common.addSpool'));

async function fillSpoolForm(app: PreviewApp): Promise<void> {
  await openSpoolForm(app);
  await openPicker(app);
  await app.typeInto(app.t('catalog.filament.search'), 'sunset');
  await app.tap(/^Sunset Fade/, 'radio');
}

async function editSpool(app: PreviewApp): Promise<void> {
  await app.openSpool(12);
  await app.tap(app.t('common.edit'));
}

async function showMoreSection(app: PreviewApp): Promise<void> {
  await tapPrefix(app, `${app.t('forms.more')}, `);
  await app.page.waitForTimeout(SCROLL_ANIMATION_MS);
  await app.scrollBy(3000);
}

async function openFilamentForm(app: PreviewApp): Promise<void> {
  await openSpoolForm(app);
  await openPicker(app);
  await app.tap(app.t('forms.filament.addTitle'));
}

async function openFilament(
  app: PreviewApp,
  name: string,
  action = app.t('common.edit'),
): Promise<void> {
  await app.openTab('Catalog');
  await app.typeInto(app.t('catalog.filament.search'), name);
  await tapPrefix(app, name);
  await app.tap(action);
}

async function editColor(app: PreviewApp, name: string): Promise<void> {
  await openFilament(app, name);
  await tapPrefix(app, app.t('forms.color.edit', { position: 1, description: '' }));
}

async function openVendorPicker(app: PreviewApp): Promise<void> {
  await openFilamentForm(app);
  await tapPrefix(app, `${app.t('records.field.vendorId')}, `);
}

export const scenes: Scene[] = [
  { name: 'spool-new', show: openSpoolForm },
  { name: 'spool-filament-picker', show: chainSteps(openSpoolForm, openPicker) },
  {
    name: 'spool-weighed',
    async show(app) {
      await fillSpoolForm(app);
      await app.tap(app.t('forms.spool.levelKind.gross'), 'radio');
      await app.typeInto(app.t('forms.spool.level.gross'), '660');
      await app.scrollBy(3000);
    },
  },
  { name: 'spool-edit-long-names', scenario: { inventory: LONG_NAME_SNAPSHOT }, show: editSpool },
  { name: 'spool-more', show: chainSteps(editSpool, showMoreSection) },
  {
    name: 'spool-errors',
    async show(app) {
      await fillSpoolForm(app);
      await app.typeInto(app.t('forms.spool.level.remaining'), '1200');
      await app.typeInto(app.t('records.field.price'), '12abc');
      await app.tap(app.t('common.addSpool'));
    },
  },
  {
    name: 'spool-partial-batch',
    async show(app) {
      await fillSpoolForm(app);
      await app.typeInto(app.t('forms.spool.quantity'), '5');
      app.server.injectFault({ ...CREATE_SPOOL, count: 2 }, { kind: 'delay', milliseconds: 0 });
      app.server.injectFault(CREATE_SPOOL, { kind: 'respond', status: 503, body: '' });
      await app.tap(app.t('forms.spool.add', { count: 5 }));
      await app.waitForText(app.t('forms.spool.partlyAddedDetail'));
    },
  },
  {
    name: 'spool-weight-conflict',
    async show(app) {
      await editSpool(app);
      await app.typeInto(app.t('forms.spool.level.remaining'), '500');
      app.server.request('PUT', '/spool/12/use', { use_weight: 40 });
      await app.tap(app.t('common.save'));
      await app.waitForText(app.t('forms.spool.conflictTitle'));
    },
  },
  {
    name: 'spool-no-filaments',
    scenario: { inventory: EMPTY_SNAPSHOT },
    show: chainSteps(openSpoolForm, openPicker),
  },
  {
    name: 'spool-discard',
    show: chainSteps(fillSpoolForm, (app) => app.tap(/back|zurück/i, 'link')),
  },
  {
    name: 'spool-loading',
    scenario: { inventory: generateInventory(1200), prepareServer: stallSecondPage },
    show: chainSteps((app) => app.openTab('Spools'), openSpoolForm),
  },
  {
    name: 'spool-missing',
    scenario: { isPro: false },
    // The Paywall holds the edit back while the spool is deleted on the server.
    show: chainSteps(editSpool, async (app) => {
      app.server.request('DELETE', '/spool/12');
      await app.page.evaluate(() => spoolsightFakes.device.emitNetworkChange());
      await app.page.getByText(app.t('errors.spoolNotFound')).waitFor({ state: 'attached' });
      await app.tap(app.t('paywall.continue'));
      await app.waitForText(app.t('errors.title.notFound'));
    }),
  },
  { name: 'filament-new', show: openFilamentForm },
  {
    name: 'filament-multi-color',
    show: chainSteps(
      (app) => openFilament(app, 'Sunset Fade'),
      (app) => app.scrollBy(330),
    ),
  },
  {
    name: 'filament-more',
    show: chainSteps((app) => openFilament(app, 'Lagoon Teal'), showMoreSection),
  },
  {
    name: 'filament-duplicate',
    show: (app) => openFilament(app, 'Lipstick', app.t('catalog.filament.duplicate')),
  },
  { name: 'color-palette', show: (app) => editColor(app, 'Amber Glass') },
  {
    name: 'color-picker',
    async show(app) {
      await editColor(app, 'Silk Trio');
      await app.tap(app.t('forms.color.methods.picker'), 'radio');
    },
  },
  {
    name: 'filament-errors',
    show: chainSteps(openFilamentForm, (app) => app.tap(app.t('forms.filament.add'))),
  },
  { name: 'vendor-picker', show: openVendorPicker },
  {
    name: 'vendor-new',
    show: chainSteps(openVendorPicker, (app) => app.tap(app.t('forms.vendor.addTitle'))),
  },
];
