import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { renderApp } from '../../dev/testing/renderApp';
import { findControl, openSpool, openTab } from '../../dev/testing/userActions';
// What that release stored on a phone. The file never changes; a new format gets a new file.
import storedData from './storedData/1.0.0.json';

/** Starts with no server and no store reachable, so that everything shown comes from storage. */
async function openStoredData() {
  const fetchFunction = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  const app = await renderApp({
    isPro: false,
    prepareFakes: ({ billing }) => billing.setOutcome('unavailable'),
    dependencies: {
      fetchFunction,
      storage: createMemoryStorage(storedData.storage),
      secretStorage: createMemoryStorage(storedData.secretStorage),
    },
  });
  return { ...app, fetchFunction };
}

describe('the data that 1.0.0 stored', () => {
  test('gives the server and its token', async () => {
    const { fetchFunction } = await openStoredData();
    const [url, { headers }] = fetchFunction.mock.calls[0];
    expect(url).toMatch(/^http:\/\/nas\.local:7912\/api\/v1\/spool/);
    expect(headers).toMatchObject({ Authorization: 'Bearer s3cret' });
  });

  test('gives the settings', async () => {
    const { device } = await openStoredData();
    await openTab('Spools');
    expect(await findControl('Sorted by: Name')).toBeOnTheScreen();
    expect(device.calls).toContain('theme:dark');
  });

  test('gives the cached inventory', async () => {
    await openStoredData();
    await openTab('Spools');
    expect(
      await findControl('Lagoon Teal, PETG, Spool #12, Extrudr, Shelf A, 570 g left, OK'),
    ).toBeOnTheScreen();
  });

  test('gives the history', async () => {
    await openStoredData();
    await openSpool(12);
    expect(await screen.findByLabelText(/^Used 80 g, .* 570 g left$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Weighed 900 g, .* 650 g left$/)).toBeOnTheScreen();
  });

  test('gives the entitlement, which holds offline until it expires', async () => {
    const { expiresAt } = JSON.parse(storedData.storage.entitlement);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(expiresAt - 1);
    await openStoredData();
    expect(await findControl('Add spool')).toHaveProp('accessibilityHint', 'Not available offline');
    clock.mockRestore();
  });
});
