import { generateInventory } from '../../server/generateInventory';
import type { FakeServer } from '../../server/fakeServer';
import type { PreviewApp } from '../previewApp';
import { stallRequests, stallSecondPage, type Scene } from '../scene';
import { EMPTY_SNAPSHOT, LONG_NAME_SNAPSHOT } from '../sceneInventories';

const refuseToken = (server: FakeServer): void =>
  server.injectFault({ count: Infinity }, { kind: 'respond', status: 401, body: '' });

const waitForStock = ({ waitForText, t }: PreviewApp): Promise<void> =>
  waitForText(t('dashboard.inStock'));
async function openList(app: PreviewApp): Promise<void> {
  await app.openTab('Spools');
  await app.getControl(app.t('spoolList.filters')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'dashboard', show: waitForStock },
  {
    name: 'dashboard-materials',
    show: (app) => app.getControl(/^TPU, /).scrollIntoViewIfNeeded(),
  },
  {
    name: 'dashboard-end',
    async show(app) {
      await app.waitForText(app.t('dashboard.vendors'));
      await app.scrollBy(2000);
    },
  },
  { name: 'list', show: openList },
  {
    name: 'list-filter-sheet',
    async show(app) {
      await openList(app);
      await app.tap(app.t('spoolList.filters'));
      await app.tap('PETG', 'checkbox');
      await app.tap('Shelf A', 'checkbox');
    },
  },
  {
    name: 'list-offline',
    async show(app) {
      await openList(app);
      await app.goOffline();
      await app.tap(app.t('spoolList.addFilter', { name: 'PETG' }));
    },
  },
  {
    name: 'list-sort-sheet',
    async show(app) {
      await openList(app);
      await app.tap(app.t('spoolList.sortedBy', { order: app.t('spoolList.sort.lastUsed') }));
    },
  },
  {
    name: 'list-no-results',
    async show(app) {
      await openList(app);
      await app.typeInto(app.t('spoolList.search'), '#2');
    },
  },
  {
    name: 'dashboard-empty',
    scenario: { inventory: EMPTY_SNAPSHOT },
    show: ({ waitForText, t }) => waitForText(t('dashboard.emptyTitle')),
  },
  {
    name: 'dashboard-loading',
    scenario: { prepareServer: stallRequests },
    show: ({ waitForText, t }) => waitForText(t('sync.syncing')),
  },
  {
    name: 'dashboard-error',
    scenario: { prepareServer: refuseToken },
    show: ({ waitForText, t }) => waitForText(t('errors.title.unauthorized')),
  },
  {
    name: 'dashboard-error-with-cache',
    async show(app) {
      await waitForStock(app);
      refuseToken(app.server);
      await app.page.evaluate(() => spoolsightFakes.device.emitNetworkChange());
      await app.waitForText(app.t('errors.title.unauthorized'));
    },
  },
  {
    name: 'list-first-sync',
    scenario: { inventory: generateInventory(1200), prepareServer: stallSecondPage },
    show: openList,
  },
  { name: 'dashboard-large', scenario: { inventory: generateInventory(1200) }, show: waitForStock },
  {
    name: 'dashboard-long-names',
    scenario: { inventory: LONG_NAME_SNAPSHOT, isPro: false },
    show: waitForStock,
  },
  {
    name: 'list-long-names',
    scenario: { inventory: LONG_NAME_SNAPSHOT, isPro: false },
    show: openList,
  },
  { name: 'dashboard-demo', scenario: { settings: { demoMode: true } }, show: waitForStock },
];
