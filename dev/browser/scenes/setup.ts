import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const FIRST_LAUNCH = { isConnected: false };

async function openSetup(app: PreviewApp, address = ''): Promise<void> {
  await app.tap(app.t('sync.connectServer'));
  await app.typeInto(app.t('serverSetup.address'), address);
}

async function testServer(app: PreviewApp): Promise<void> {
  await openSetup(app, app.server.url);
  await app.tap(app.t('serverSetup.test'));
}

async function openEditor(app: PreviewApp): Promise<void> {
  await app.openTab('Settings');
  await app.tap(app.t('serverSetup.editTitle'));
}

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    scenario: FIRST_LAUNCH,
    show: ({ waitForText, t }) => waitForText(t('onboarding.title')),
  },
  {
    name: 'onboarding-smallest-phone',
    scenario: FIRST_LAUNCH,
    async show({ page, waitForText, t }) {
      await page.setViewportSize({ width: 320, height: 568 });
      await waitForText(t('onboarding.title'));
    },
  },
  { name: 'empty', scenario: FIRST_LAUNCH, show: (app) => openSetup(app) },
  {
    name: 'found',
    scenario: { ...FIRST_LAUNCH, behavior: 'filaman' },
    async show(app) {
      await testServer(app);
      await app.waitForText(app.t('serverSetup.found'));
    },
  },
  {
    name: 'unreachable',
    scenario: FIRST_LAUNCH,
    async show(app) {
      app.server.injectFault({ count: Infinity }, { kind: 'drop', afterApplying: false });
      await testServer(app);
      await app.waitForText(app.t('serverSetup.notFound'));
    },
  },
  {
    name: 'field-errors',
    scenario: FIRST_LAUNCH,
    async show(app) {
      await openSetup(app, 'ftp://nas');
      await app.typeInto(app.t('serverSetup.headerValue'), 'Bearer “abc”');
      await app.tap(app.t('serverSetup.addHeader'));
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'testing',
    scenario: FIRST_LAUNCH,
    async show(app) {
      app.server.injectFault({}, { kind: 'stall', afterApplying: false });
      await testServer(app);
    },
  },
  {
    name: 'token-withheld',
    scenario: FIRST_LAUNCH,
    async show(app) {
      await openSetup(app, app.server.url);
      await app.typeInto(app.t('serverSetup.headerValue'), 'Bearer abc');
      await app.tap(app.t('common.save'));
      await openEditor(app);
      await app.typeInto(app.t('serverSetup.address'), 'stock.example');
    },
  },
  {
    name: 'change-server',
    async show(app) {
      await openEditor(app);
      await app.typeInto(app.t('serverSetup.address'), `${app.server.url}/stock`);
      app.server.injectFault(
        { path: /info$/ },
        { kind: 'respond', status: 200, body: { version: '0.27.1' } },
      );
      await app.tap(app.t('common.save'));
      await app.waitForText(app.t('serverSetup.change.title'));
    },
  },
  {
    name: 'recovery',
    async show({ page, waitForText, t }) {
      await page.addInitScript(
        `Storage.prototype.getItem = () => { throw new Error('Unreadable storage'); }`,
      );
      await page.reload();
      await waitForText(t('errors.recovery.message'));
    },
  },
];
