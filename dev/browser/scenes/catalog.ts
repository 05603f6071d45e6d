import type { CatalogKind } from '../../../src/domain/catalogLists';
import { generateInventory } from '../../server/generateInventory';
import { CATALOG_SNAPSHOT } from '../../testing/catalogFixtures';
import { chainSteps, stallRequests, type Scene, type Step } from '../scene';
import { EMPTY_SNAPSHOT, LONG_NAME_SNAPSHOT } from '../sceneInventories';

const openList =
  (kind: CatalogKind): Step =>
  async (app) => {
    await app.openTab('Catalog');
    await app.tap(app.t(`catalog.${kind}.plural`), 'radio');
  };
const openRecord = (kind: CatalogKind, name: string): Step =>
  chainSteps(openList(kind), async (app) => {
    await app.typeInto(app.t(`catalog.${kind}.search`), name);
    await app.tap(new RegExp(`^${name}(?!.*#)`));
  });
const askToDelete: Step = (app) => app.tap(app.t('common.delete'));
const confirmDelete = (kind: CatalogKind): Step =>
  chainSteps(askToDelete, (app) => app.tap(app.t(`catalog.${kind}.delete`)));
const waitForRefusal: Step = (app) => app.waitForText(/still in use|noch verwendet/);
const saveName =
  (action: 'add' | 'rename', name: string): Step =>
  async (app) => {
    await app.tap(app.t(`catalog.location.${action}`));
    await app.typeInto(app.t('catalog.location.nameLabel'), name);
    await app.tap(app.t('common.save'));
  };
const scrollToEnd: Step = async (app) => {
  await app.waitForText(app.t('catalog.inStock'));
  await app.scrollBy(2000);
};

const longNames = { inventory: LONG_NAME_SNAPSHOT, isPro: false };
const large = { inventory: generateInventory(1200) };

export const scenes: Scene[] = [
  { name: 'filaments', show: openList('filament') },
  { name: 'vendors', show: openList('vendor') },
  { name: 'locations', show: openList('location') },
  { name: 'filament', show: openRecord('filament', 'Sunset Fade') },
  { name: 'filament-end', show: chainSteps(openRecord('filament', 'Lagoon Teal'), scrollToEnd) },
  { name: 'vendor', show: openRecord('vendor', 'Extrudr') },
  { name: 'location', show: openRecord('location', 'Dry box') },
  { name: 'location-unused', show: openRecord('location', 'Basement') },
  {
    name: 'filament-unused',
    scenario: { inventory: CATALOG_SNAPSHOT },
    show: openRecord('filament', 'Spare'),
  },
  { name: 'filament-delete', show: chainSteps(openRecord('filament', 'Jet Black'), askToDelete) },
  {
    name: 'filament-in-use',
    show: chainSteps(
      openRecord('filament', 'Pineapple'),
      confirmDelete('filament'),
      waitForRefusal,
    ),
  },
  {
    name: 'filament-in-use-spools',
    show: chainSteps(openRecord('filament', 'Pineapple'), confirmDelete('filament'), (app) =>
      app.tap(app.t('spoolList.showResults', { count: 2 })),
    ),
  },
  {
    name: 'vendor-in-use',
    show: chainSteps(openRecord('vendor', 'Prusament'), confirmDelete('vendor'), waitForRefusal),
  },
  {
    name: 'location-in-use',
    show: chainSteps(openRecord('location', 'Drawer'), confirmDelete('location'), waitForRefusal),
  },
  {
    name: 'location-target',
    show: chainSteps(openRecord('location', 'Drawer'), confirmDelete('location'), (app) =>
      app.tap(app.t('catalog.move.submit', { count: 4 })),
    ),
  },
  {
    name: 'location-name-too-long',
    show: chainSteps(openList('location'), saveName('add', 'Shelf '.repeat(12))),
  },
  {
    name: 'location-spools-required',
    scenario: { behavior: 'filaman' },
    show: chainSteps(openList('location'), saveName('add', 'Garage'), (app) =>
      app.tap(/#7,/, 'checkbox'),
    ),
  },
  {
    name: 'location-merge',
    show: chainSteps(openRecord('location', 'Drawer'), saveName('rename', 'Shelf A'), (app) =>
      app.waitForText(app.t('catalog.location.mergeTitle')),
    ),
  },
  {
    name: 'location-kept',
    scenario: { behavior: 'filaman' },
    show: chainSteps(
      openRecord('location', 'Drawer'),
      saveName('rename', 'Dry box'),
      async (app) => {
        await app.tap(app.t('catalog.location.merge'));
        await app.waitForText(app.t('catalog.location.movedButKept'));
      },
    ),
  },
  {
    name: 'vendor-missing',
    show: chainSteps(openRecord('vendor', 'Sunlu'), async (app) => {
      app.server.loadInventory(EMPTY_SNAPSHOT);
      await app.page.evaluate(() => spoolsightFakes.device.emitNetworkChange());
      await app.waitForText(app.t('catalog.vendor.missing'));
    }),
  },
  { name: 'empty', scenario: { inventory: EMPTY_SNAPSHOT }, show: openList('filament') },
  { name: 'loading', scenario: { prepareServer: stallRequests }, show: openList('filament') },
  {
    name: 'no-results',
    show: chainSteps(openList('vendor'), (app) =>
      app.typeInto(app.t('catalog.vendor.search'), 'xyz'),
    ),
  },
  { name: 'offline', show: chainSteps(openList('location'), (app) => app.goOffline()) },
  { name: 'large-vendors', scenario: large, show: openList('vendor') },
  { name: 'large-vendor', scenario: large, show: openRecord('vendor', 'Prusament') },
  { name: 'long-filaments', scenario: longNames, show: openList('filament') },
  { name: 'long-locations', scenario: longNames, show: openList('location') },
  { name: 'long-filament', scenario: longNames, show: openRecord('filament', 'Lagoon Teal') },
  { name: 'long-location', scenario: longNames, show: openRecord('location', 'Shelf B') },
];
