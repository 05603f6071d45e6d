import { screen } from '@testing-library/react-native';
import { renderSpoolDetail } from '../../../../dev/testing/spoolDetailFixtures';
import { findControl, openSpool, tap, typeInto } from '../../../../dev/testing/userActions';

async function logUsage(text) {
  await tap('Log usage');
  await typeInto('Amount used', text);
  await tap(`Log ${text} g`);
}

const findGauge = (weight) => findControl(new RegExp(`^${weight} g left`), 'img');

test('Undo in the toast restores the weight and the dates', async () => {
  const app = await renderSpoolDetail();
  await logUsage('120');
  await tap('Undo');
  await screen.findByText('Undone');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 800 });
  expect(app.getServerSpool()).not.toHaveProperty('last_used');
});

test('the latest history entry can be undone after a restart', async () => {
  const app = await renderSpoolDetail();
  await logUsage('120');
  await findGauge(680);
  await app.restart();
  await openSpool(1);
  await tap('Undo: Used 120 g');
  expect(await findGauge(800)).toBeOnTheScreen();
  expect(screen.queryByText('Logged on this phone')).toBeNull();
});

test('an entry shows its time, amount and result', async () => {
  await renderSpoolDetail();
  await logUsage('120');
  expect(await screen.findByLabelText(/^Used 120 g, \d\d:\d\d · 680 g left$/)).toBeOnTheScreen();
});

test('undo is refused once a printer has used the spool', async () => {
  const app = await renderSpoolDetail();
  await logUsage('120');
  await findGauge(680);
  app.server.request('PUT', '/spool/1/use', { use_weight: 30 });
  await tap('Undo');
  await screen.findByText('Can’t undo');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 650 });
});

test('a new spool that reuses the id has no history', async () => {
  const app = await renderSpoolDetail();
  await logUsage('120');
  await findGauge(680);
  app.server.request('DELETE', '/spool/1');
  app.server.request('POST', '/spool', { filament_id: 1 });
  await app.restart();
  await openSpool(1);
  await findGauge('1,000');
  expect(screen.queryByText('Logged on this phone')).toBeNull();
});
