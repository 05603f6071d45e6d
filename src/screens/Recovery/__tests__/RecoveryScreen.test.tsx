import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findControl, tap } from '../../../../dev/testing/userActions';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('unreadable storage shows the recovery screen, and starting again finds the settings intact', async () => {
  const storage = createMemoryStorage({ settings: JSON.stringify({ language: 'de' }) });
  const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Unreadable storage'));
  await renderApp({ dependencies: { storage } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getItem.mockRestore();
  await tap('Start again');
  expect(await findControl('Demo ausprobieren')).toBeOnTheScreen();
});
