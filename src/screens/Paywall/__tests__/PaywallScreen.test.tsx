import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createProEntitlement } from '../../../../dev/fakes/fakeBilling';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findControl, goBack, openTab, tap } from '../../../../dev/testing/userActions';
import { unavailableBilling } from '../../../services/native/unavailableBilling';

const PAYWALL_TITLE = 'Update stock at the printer';
const PURCHASE_TOAST = 'Welcome to Spoolsight Pro';

/** Opens the Paywall with "Add spool" as the attempted write. */
async function renderPaywall(options = {}) {
  const app = await renderApp({ isPro: false, inventory: buildInventory(), ...options });
  await tap('Add spool');
  await findControl(PAYWALL_TITLE, 'heading');
  return app;
}

/** A store whose purchases stay pending until `finishPurchase` is called. */
function createPendingStore() {
  let resolvePurchase;
  const promise = new Promise((resolve) => (resolvePurchase = resolve));
  return {
    billing: { ...unavailableBilling, purchase: jest.fn(() => promise) },
    finishPurchase: () => act(async () => resolvePurchase(createProEntitlement('yearly'))),
  };
}

const readEntitlement = (app) => JSON.parse(app.storage.items.get('entitlement'));
/** The tabs are hidden while the spool form or the Paywall covers them. */
const queryTabBar = () => screen.queryByLabelText('Spools');

test('a purchase stores the chosen plan, closes the Paywall and continues the write', async () => {
  const app = await renderPaywall();
  await tap(/^Monthly/, 'radio');
  await tap('Continue');

  await screen.findByText(PURCHASE_TOAST);
  expect(readEntitlement(app)).toMatchObject({ isPro: true, productId: 'pro.monthly' });
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  expect(queryTabBar()).toBeNull();

  await goBack();
  expect(queryTabBar()).toBeOnTheScreen();
});

test('a restore continues the write', async () => {
  const app = await renderPaywall();
  app.billing.setRestorableEntitlement(createProEntitlement('yearly'));
  await tap('Restore purchases');

  await screen.findByText('Subscription restored');
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  expect(queryTabBar()).toBeNull();
});

test.each([
  ['cancelled', 'Continue', 'Purchase cancelled'],
  ['failed', 'Continue', 'The store reported a problem'],
  ['failed', 'Restore purchases', 'The store reported a problem'],
  ['success', 'Restore purchases', 'Nothing to restore'],
])('with the outcome %s, %p shows %p and grants nothing', async (outcome, button, toast) => {
  const app = await renderPaywall();
  app.billing.setOutcome(outcome);
  await tap(button);

  expect(await screen.findByText(toast)).toBeOnTheScreen();
  expect(await findControl('Continue')).toBeEnabled();
  expect(readEntitlement(app)).toEqual({ isPro: false, expiresAt: null, productId: null });
});

test('a build without a store says so and grants nothing', async () => {
  const app = await renderPaywall({ dependencies: { billing: unavailableBilling } });
  await tap('Continue');
  expect(
    await screen.findByText('Pro can’t be bought in this version of the app.'),
  ).toBeOnTheScreen();
  expect(readEntitlement(app).isPro).toBe(false);
});

test('the start and the end of a purchase are announced', async () => {
  await renderPaywall();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await tap('Continue');
  await screen.findByText(PURCHASE_TOAST);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Waiting for the store…'],
    ['Welcome to Spoolsight Pro. Everything is unlocked.'],
  ]);
});

test.each([
  ['the close button', () => tap('Close')],
  ['the back gesture', goBack],
])('leaving by %s discards the write', async (_name, leavePaywall) => {
  await renderPaywall();
  await leavePaywall();
  await openTab('Settings');
  await tap('Get Pro');
  await tap('Continue');

  await screen.findByText(PURCHASE_TOAST);
  expect(await findControl('Settings', 'heading')).toBeOnTheScreen();
});

test('a slow purchase can be left, and then grants Pro without continuing the write', async () => {
  const { billing, finishPurchase } = createPendingStore();
  const app = await renderPaywall({ dependencies: { billing } });
  await tap('Continue');
  await screen.findByText('The store is taking a while');
  await tap('Close');
  await finishPurchase();

  await screen.findByText(PURCHASE_TOAST);
  expect(readEntitlement(app).isPro).toBe(true);
  expect(queryTabBar()).toBeOnTheScreen();
});

test('reopening the Paywall during a purchase does not start a second one', async () => {
  const { billing, finishPurchase } = createPendingStore();
  await renderPaywall({ dependencies: { billing } });
  await tap('Continue');
  await tap('Close');
  await tap('Add spool');
  await tap('Waiting for the store…');
  await finishPurchase();

  expect(await screen.findByText('You have Spoolsight Pro')).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('an expired subscription is named with its date', async () => {
  const expiresAt = new Date(2020, 2, 5).getTime();
  await renderPaywall({
    prepareFakes: ({ billing }) =>
      billing.setEntitlement({ isPro: true, expiresAt, productId: 'pro.yearly' }),
  });
  expect(screen.getByText('Expired on 5 Mar 2020')).toBeOnTheScreen();
});

test('a subscriber is offered no plan', async () => {
  await renderApp({ inventory: buildInventory() });
  await openTab('Settings');
  await tap('What’s included');
  expect(screen.getByText('You have Spoolsight Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('the demo trial is not offered with a live server', async () => {
  await renderPaywall();
  expect(screen.queryByText('Try Pro in the demo')).toBeNull();
});

test('the demo trial continues the write, leaves the entitlement alone and ends with the demo', async () => {
  const app = await renderPaywall({ settings: { demoMode: true } });
  await tap('Try Pro in the demo');
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  expect(queryTabBar()).toBeNull();
  expect(readEntitlement(app).isPro).toBe(false);

  await goBack();
  await openTab('Settings');
  await tap(/^Demo mode/, 'switch');
  await app.waitUntilIdle();
  expect(await findControl('Add spool')).toHaveProp('accessibilityHint', 'Requires subscription');
});
