import type { SubscriptionStatus } from '../../../src/domain/entitlement';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const FREE_USER = { isPro: false };

async function openPaywall(app: PreviewApp, status: SubscriptionStatus = 'free'): Promise<void> {
  await app.openTab('Settings');
  await app.tap(app.t(`settings.subscription.actions.${status}`));
}

function createOutcomeScene(outcome: 'failed' | 'unavailable'): Scene {
  return {
    name: outcome,
    scenario: FREE_USER,
    async show(app) {
      await openPaywall(app);
      await app.page.evaluate((value) => spoolsightFakes.billing.setOutcome(value), outcome);
      await app.tap(app.t('paywall.continue'));
    },
  };
}

export const scenes: Scene[] = [
  { name: 'plans', scenario: FREE_USER, show: (app) => openPaywall(app) },
  {
    name: 'demo',
    scenario: { ...FREE_USER, settings: { demoMode: true } },
    show: (app) => openPaywall(app),
  },
  {
    name: 'slow',
    scenario: FREE_USER,
    async show(app) {
      await openPaywall(app);
      await app.page.evaluate(() => spoolsightFakes.billing.setDelay(60_000));
      await app.tap(app.t('paywall.continue'));
      await app.waitForText(app.t('paywall.slow'));
    },
  },
  {
    name: 'expired',
    async show(app) {
      await app.openTab('Settings');
      await app.page.evaluate(() => {
        spoolsightFakes.billing.expireSubscription();
        spoolsightFakes.device.emitNetworkChange();
      });
      await openPaywall(app, 'expired');
    },
  },
  { name: 'already-pro', show: (app) => openPaywall(app, 'active') },
  createOutcomeScene('failed'),
  createOutcomeScene('unavailable'),
  {
    name: 'nothing-to-restore',
    scenario: FREE_USER,
    async show(app) {
      await openPaywall(app);
      await app.tap(app.t('paywall.restore'));
    },
  },
  {
    name: 'purchased',
    scenario: FREE_USER,
    async show(app) {
      await openPaywall(app);
      await app.tap(app.t('paywall.continue'));
    },
  },
];
