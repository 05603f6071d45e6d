import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findControl, goBack, openTab, tap } from '../../../../dev/testing/userActions';

const PAYWALL_TITLE = 'Update stock at the printer';

/** Opens the Paywall by attempting a write. */
async function renderPaywall(options = {}) {
  const app = await renderApp({ isPro: false, ...options });
  await openTab('Spools');
  await tap('Add spool');
  await findControl(PAYWALL_TITLE, 'heading');
  return app;
}

const readEntitlement = async (app) => JSON.parse(await app.storage.getItem('entitlement'));

test('a purchase stores the chosen plan, closes the Paywall and continues the write', async () => {
  const app = await renderPaywall();
  await tap(/^Monthly/, 'radio');
  await tap('Continue');

  expect(await screen.findByText('Welcome to Spoolsight Pro')).toBeOnTheScreen();
  expect(await readEntitlement(app)).toMatchObject({ isPro: true, productId: 'pro.monthly' });
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Spools' })).toBeNull();

  await goBack();
  expect(await findControl('Spools', 'tab')).toBeOnTheScreen();
});
