import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderSpoolDetail } from '../../../../dev/testing/spoolDetailFixtures';
import { findControl, goBack, tap, typeInto } from '../../../../dev/testing/userActions';

const USE_REQUEST = { method: 'PUT', path: /\/use$/ };
const UNCONFIRMED = 'Can’t confirm that this was recorded';

async function enterUsage(text) {
  await tap('Log usage');
  await typeInto('Amount used', text);
}

async function logUsage(text) {
  await enterUsage(text);
  await tap(/^Log \d/);
}

const findGauge = (weight) => findControl(new RegExp(`^${weight} g left`), 'img');

test('acceptance 3: logging 120 g of 800 g, in two taps, shows 680 g and a last use of now', async () => {
  const app = await renderSpoolDetail();
  await tap('Log usage');
  await typeInto('Amount used', '120');
  await tap('Log 120 g');
  expect(await findGauge(680)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last used: Just now')).toBeOnTheScreen();
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 680 });
});

test('the amount field takes focus when the sheet has appeared', async () => {
  await renderSpoolDetail();
  await tap('Log usage');
  const field = screen.getByLabelText('Amount used');
  const { focus } = field.parent.instance ?? field.parent.parent.instance;
  focus.mockClear();
  fireEvent(field, 'show');
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});

test('the unit segments do not grow, which on a phone would leave the amount field no width', async () => {
  await renderSpoolDetail();
  await tap('Log usage');
  expect(await findControl('Grams', 'radio')).not.toHaveStyle({ flexGrow: 1 });
});

test('a saved usage is confirmed with a toast and a haptic', async () => {
  const app = await renderSpoolDetail();
  await logUsage('12,5');
  expect(await screen.findByText('12.5 g recorded')).toBeOnTheScreen();
  expect(app.device.calls).toContain('haptic:success');
});

test('the preview shows the result before anything is sent', async () => {
  const app = await renderSpoolDetail();
  await enterUsage('120');
  expect(
    screen.getByLabelText('Remaining after saving: 680 g. About 228 m left'),
  ).toBeOnTheScreen();
  expect(app.listWrites()).toEqual([]);
});

test('millimetres are sent as a length', async () => {
  const app = await renderSpoolDetail();
  await enterUsage('10000');
  await tap('Millimetres', 'radio');
  await tap('Log 10,000 mm');
  await findGauge('770.2');
  expect(app.server.requests.find(({ method }) => method === 'PUT').body).toEqual({
    use_length: 10000,
  });
});

test('millimetres are disabled for a filament without a density', async () => {
  await renderSpoolDetail({ behavior: 'filaman', filament: { densityGcm3: 0 } });
  await tap('Log usage');
  expect(await findControl('Millimetres', 'radio')).toBeDisabled();
});

test('more than the remaining weight previews an empty spool', async () => {
  await renderSpoolDetail();
  await enterUsage('900');
  expect(screen.getByText('The spool will be empty')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter an amount above 0.'],
  ['-5', 'Enter an amount above 0.'],
  ['1801', 'That is far more than the spool holds. Enter at most 1,800 g.'],
  ['12abc', 'That isn’t a number. Use digits, such as 12.5.'],
  ['1,250', 'Do you mean 1.25 or 1250? Type it that way.'],
  ['12 mm', 'This field isn’t in mm.'],
])('%p is rejected with a message and stays in the field', async (text, message) => {
  const app = await renderSpoolDetail();
  await enterUsage(text);
  await tap('Log');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Amount used')).toHaveDisplayValue(text);
  expect(app.listWrites()).toEqual([]);
});

test('a double tap sends one request', async () => {
  const app = await renderSpoolDetail();
  await enterUsage('120');
  const button = await findControl('Log 120 g');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await app.waitUntilIdle();
  expect(app.listWrites()).toEqual(['PUT /spool/1/use']);
});

test('a spool of unknown weight asks for its initial weight first', async () => {
  await renderSpoolDetail({
    spool: { initialWeightG: null, usedWeightG: 0 },
    filament: { netWeightG: null },
  });
  await enterUsage('50');
  await typeInto('Initial weight', '750');
  await tap('Log 50 g');
  expect(await findGauge(700)).toBeOnTheScreen();
});

test('a connection lost after the server applied the usage counts it once', async () => {
  const app = await renderSpoolDetail();
  app.server.injectFault(USE_REQUEST, { kind: 'drop', afterApplying: true });
  await logUsage('120');
  await screen.findByText('120 g recorded');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 680 });
});

test('a connection lost before the server applied the usage keeps the amount for a resend', async () => {
  const app = await renderSpoolDetail();
  app.server.injectFault(USE_REQUEST, { kind: 'drop', afterApplying: false });
  await logUsage('120');
  await screen.findByText(UNCONFIRMED);
  await tap('Log 120 g');
  await screen.findByText('120 g recorded');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 680 });
});

test('a resend after an unconfirmed usage that the server did apply sends nothing', async () => {
  const app = await renderSpoolDetail();
  await enterUsage('120');
  app.server.injectFault({ method: 'GET' }, { kind: 'delay', milliseconds: 0 });
  app.server.injectFault({ count: 2 }, { kind: 'drop', afterApplying: true });
  await tap('Log 120 g');
  await screen.findByText(UNCONFIRMED);
  await app.setAirplaneMode(false);
  expect(screen.getByLabelText(/^Remaining after saving: 680 g/)).toBeOnTheScreen();
  await tap('Log 120 g');
  await screen.findByText('120 g recorded');
  expect(app.listWrites()).toEqual(['PUT /spool/1/use']);
});

describe('an unconfirmed usage that was applied before a printer logged 5 g', () => {
  async function resendUsage() {
    const app = await renderSpoolDetail();
    await enterUsage('120');
    app.server.injectFault({ method: 'GET' }, { kind: 'delay', milliseconds: 0 });
    app.server.injectFault({ count: 2 }, { kind: 'drop', afterApplying: true });
    await tap('Log 120 g');
    await screen.findByText(UNCONFIRMED);
    app.server.request('PUT', '/spool/1/use', { use_weight: 5 });
    await app.setAirplaneMode(false);
    await tap('Log 120 g');
    await app.waitUntilIdle();
    return app;
  }

  test('is not resent before the user is told that it may be included', async () => {
    const app = await resendUsage();

    expect(app.getServerSpool()).toMatchObject({ remaining_weight: 675 });
    expect(screen.getByText(/^125 g were used since then/)).toBeOnTheScreen();
  });

  test('is resent if the user then saves again', async () => {
    const app = await resendUsage();

    await tap('Log 120 g');

    await screen.findByText('120 g recorded');
    expect(app.getServerSpool()).toMatchObject({ remaining_weight: 555 });
  });
});

test('the sheet closes when its spool was deleted and another has the id', async () => {
  const app = await renderSpoolDetail();
  await enterUsage('120');
  app.server.request('DELETE', '/spool/1');
  app.server.request('POST', '/spool', { filament_id: 1 });

  await tap('Log 120 g');
  await app.waitUntilIdle();

  expect(screen.queryByLabelText('Amount used')).toBeNull();
  expect(app.listWrites()).toEqual([]);
});

test('usage by a printer since the preview shows the new result and sends nothing', async () => {
  const app = await renderSpoolDetail();
  await enterUsage('120');
  app.server.request('PUT', '/spool/1/use', { use_weight: 30 });
  await tap('Log 120 g');
  expect(await screen.findByLabelText(/^Remaining after saving: 650 g/)).toBeOnTheScreen();
  expect(screen.getByText('This spool just changed on the server')).toBeOnTheScreen();
  expect(app.listWrites()).toEqual([]);
});

test('a refused token keeps the sheet open and says so', async () => {
  const app = await renderSpoolDetail();
  app.server.injectFault(USE_REQUEST, { kind: 'respond', status: 401, body: '' });
  await logUsage('120');
  expect(await screen.findByText('Server refused — check token')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('120');
});

test('the sheet offers the last amount', async () => {
  await renderSpoolDetail();
  await logUsage('42');
  await findGauge(758);
  await tap('Log usage');
  await tap('Last: 42 g');
  expect(screen.getByLabelText('Amount used')).toHaveDisplayValue('42');
});

test('going back closes the sheet and stays on the spool', async () => {
  await renderSpoolDetail();
  await tap('Log usage');
  await goBack();
  expect(screen.queryByLabelText('Amount used')).toBeNull();
  expect(await findGauge(800)).toBeOnTheScreen();
});
