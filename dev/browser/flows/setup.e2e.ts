import assert from 'node:assert/strict';
import { testFlow } from '../flow';

testFlow(
  'connects to a server behind a proxy and stays connected after a reload',
  {
    isConnected: false,
    behavior: 'filaman',
    requiredHeader: { name: 'Authorization', value: 'Bearer abc' },
  },
  async ({ tap, typeInto, waitForText, page, server }) => {
    await tap('Connect server');
    await typeInto('Server address', server.url);
    await tap('Test');
    await waitForText('Server refused — check token');

    await typeInto('Value', 'Bearer abc');
    await tap('Test');
    await waitForText('Compatibility API');
    await tap('Save');
    await waitForText('Filament in stock');

    await page.reload();
    await waitForText(/^Synced/);
    assert.equal(server.requests.at(-1)?.headers.authorization, 'Bearer abc');
  },
);

testFlow(
  'the demo runs without a request to the server',
  { isConnected: false },
  async ({ tap, waitForText, server }) => {
    await tap('Try demo');
    await waitForText('Filament in stock');
    assert.deepEqual(server.requests, []);
  },
);

testFlow(
  'in a wide window the panel controls the fakes of the framed app',
  { isPro: false },
  async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.reload();
    const frame = page.frameLocator('iframe');

    await page.getByRole('button', { name: 'Cancelled' }).click();
    await frame.getByRole('button', { name: 'Add spool' }).click();
    await frame.getByRole('button', { name: 'Continue' }).click();
    await frame.getByText('Purchase cancelled').waitFor();
  },
);
