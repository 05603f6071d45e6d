import { screen } from '@testing-library/react-native';
import { buildInventory } from '../../dev/testing/httpFixtures';
import { renderApp } from '../../dev/testing/renderApp';
import {
  openCatalog,
  openFilament,
  openLocation,
  openVendor,
  readUnknownTag,
} from '../../dev/testing/screenPaths';
import { findControl, openSpool, openTab, tap, typeInto } from '../../dev/testing/userActions';

const PAYWALL_HEADING = /Update stock\sat the printer/;
const EXPIRED = { isPro: true, expiresAt: Date.UTC(2026, 0, 1), productId: 'pro.yearly' };

async function chooseSpoolForTag(app) {
  await readUnknownTag(app);
  await tap(/Spool #7,/);
}

const WRITE_ACTIONS = [
  ['Dashboard', async () => {}, ['Add spool']],
  ['empty Dashboard', async () => {}, ['Add spool'], buildInventory({ spools: [] })],
  ['spool list', () => openTab('Spools'), ['Add spool']],
  [
    'loaded spool',
    () => openSpool(12),
    [
      'Log usage',
      'Measure',
      'Move',
      'Write NFC tag',
      'Edit',
      'Unload from Voron 2.4',
      'Add another like this',
      'Archive',
      'Delete spool',
      'Unlink tag 04A1B2C3D4E580',
    ],
  ],
  ['unloaded spool', () => openSpool(7), ['Load into printer']],
  ['filament list', () => openCatalog('Filaments'), ['Add filament']],
  ['manufacturer list', () => openCatalog('Manufacturers'), ['Add manufacturer']],
  ['location list', () => openCatalog('Locations'), ['Add location']],
  ['filament', openFilament, ['Edit', 'Add spool', 'Duplicate', 'Delete']],
  ['manufacturer', openVendor, ['Edit', 'Add filament', 'Delete']],
  ['location', openLocation, ['Rename', 'Add spool', /^Move/, 'Delete']],
  ['scanned tag', chooseSpoolForTag, ['Link tag']],
  [
    'archived spool',
    async () => {
      await openTab('Spools');
      await typeInto('Search spools', '#2');
      await tap('Show 1 archived spool');
      await tap(/Spool #2,/);
    },
    ['Unarchive'],
  ],
];

describe.each([
  ['free', () => {}],
  ['expired', ({ billing }) => billing.setEntitlement(EXPIRED)],
])('for a %s user', (_user, prepareFakes) => {
  test.each(
    WRITE_ACTIONS.map(([name, open, labels, inventory]) => ({ name, open, labels, inventory })),
  )(
    'every write action of the $name opens the Paywall and sends nothing',
    async ({ open, labels, inventory }) => {
      const app = await renderApp({ isPro: false, prepareFakes, inventory });
      await open(app);
      for (const label of labels) {
        expect(await findControl(label)).toHaveProp('accessibilityHint', 'Requires subscription');
        await tap(label);
        expect(await findControl(PAYWALL_HEADING, 'heading')).toBeOnTheScreen();
        await tap('Close');
      }
      await app.waitUntilIdle();
      expect(app.listWrites()).toEqual([]);
    },
  );
});

describe('when the subscription expires while the app is open', () => {
  async function expireSubscription(app) {
    app.billing.expireSubscription();
    await app.setAirplaneMode(false);
  }

  async function enterUsage() {
    const app = await renderApp();
    await openSpool(12);
    await tap('Log usage');
    await typeInto('Amount used', '80');
    return app;
  }

  test('saving an open sheet continues after a purchase', async () => {
    const app = await enterUsage();
    await expireSubscription(app);
    await tap('Log 80 g');
    await findControl(PAYWALL_HEADING, 'heading');
    expect(app.listWrites()).toEqual([]);
    await tap('Continue');
    await screen.findByText('80 g recorded');
    expect(app.listWrites()).toEqual(['PUT /spool/12/use']);
  });

  test('Undo opens the Paywall and sends nothing', async () => {
    const app = await enterUsage();
    await tap('Log 80 g');
    await screen.findByText('80 g recorded');
    await expireSubscription(app);
    expect(await findControl('Undo: Used 80 g')).toHaveProp(
      'accessibilityHint',
      'Requires subscription',
    );
    await tap('Undo: Used 80 g');
    await findControl(PAYWALL_HEADING, 'heading');
    expect(app.listWrites()).toEqual(['PUT /spool/12/use']);
  });
});
