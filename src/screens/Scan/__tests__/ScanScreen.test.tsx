import { act, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../../../dev/testing/appState';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { findControl, goBack, openTab, tap, typeInto } from '../../../../dev/testing/userActions';
import type { CameraPermission } from '../../../services/qrScanner';

async function renderScanner(options = {}, permission: CameraPermission = 'granted') {
  const app = await renderApp({
    prepareFakes: ({ qrScanner }) => qrScanner.setPermission(permission),
    ...options,
  });
  await openTab('Scan');
  return app;
}

async function showCode(app: RenderedApp, text: string, frameCount = 1) {
  for (let frame = 0; frame < frameCount; frame += 1) {
    await act(async () => app.qrScanner.showCode(text));
  }
  await app.waitUntilIdle();
}

const countCalls = ({ device }: RenderedApp, name: string) =>
  device.calls.filter((call) => call === name).length;

describe('scanning', () => {
  test('acceptance 7: scanning WEB+SPOOLMAN:S-12 opens the detail of spool 12', async () => {
    const app = await renderScanner({ isPro: false });
    await showCode(app, 'WEB+SPOOLMAN:S-12');
    await findControl('Lagoon Teal', 'heading');
    expect(screen.getByText('For the enclosure panels.')).toBeOnTheScreen();
  });

  test('a code held in view opens its spool once, also after coming back', async () => {
    const app = await renderScanner();
    await act(async () => [1, 2, 3].forEach(() => app.qrScanner.showCode('WEB+SPOOLMAN:S-12')));
    await app.waitUntilIdle();
    await goBack();
    await showCode(app, 'WEB+SPOOLMAN:S-12');
    expect(app.qrScanner.isPreviewMounted()).toBe(true);
    expect(countCalls(app, 'haptic:success')).toBe(1);
  });

  test('an unrecognised code is reported once while it stays in view', async () => {
    const app = await renderScanner();
    await showCode(app, 'hello', 3);
    await screen.findByText('Unrecognised code');
    expect(countCalls(app, 'haptic:error')).toBe(1);
  });

  test('a filament label opens the filament', async () => {
    const app = await renderScanner();
    const { filament } = app.server.request('GET', '/spool/8').body;
    await showCode(app, `WEB+SPOOLMAN:F-${filament.id}`);
    await findControl('Lipstick', 'heading');
  });

  test('a spool added since the last sync is found on the server', async () => {
    const app = await renderScanner();
    const { filament } = app.server.request('GET', '/spool/8').body;
    const { id } = app.server.request('POST', '/spool', { filament_id: filament.id }).body;
    await showCode(app, `WEB+SPOOLMAN:S-${id}`);
    await findControl('Lipstick', 'heading');
  });

  test('an id that the server lacks is not found', async () => {
    const app = await renderScanner();
    await showCode(app, 'WEB+SPOOLMAN:S-999');
    await screen.findByText('Not found');
  });

  test('offline, a cached spool opens', async () => {
    const app = await renderScanner();
    await app.setAirplaneMode(true);
    await showCode(app, 'WEB+SPOOLMAN:S-12');
    await findControl('Lagoon Teal', 'heading');
  });

  test('offline, an id missing from the cache is reported as not checked', async () => {
    const app = await renderScanner();
    await app.setAirplaneMode(true);
    await showCode(app, 'WEB+SPOOLMAN:S-999');
    await screen.findByText('Couldn’t check');
  });
});

describe('the camera', () => {
  test('starts once the user has allowed it', async () => {
    const app = await renderScanner({}, 'undetermined');
    expect(app.qrScanner.isPreviewMounted()).toBe(false);
    await tap('Turn on camera');
    expect(app.qrScanner.isPreviewMounted()).toBe(true);
  });

  test('when denied, links to the settings and starts after access is allowed there', async () => {
    const app = await renderScanner({}, 'undetermined');
    app.qrScanner.setRequestAnswer('denied');
    await tap('Turn on camera');
    await tap('Open settings');
    expect(countCalls(app, 'openAppSettings')).toBe(1);
    app.qrScanner.setPermission('granted');
    await setAppState('active');
    expect(app.qrScanner.isPreviewMounted()).toBe(true);
  });

  test('stops on another tab, and restarts with the torch off', async () => {
    const app = await renderScanner();
    await tap('Turn torch on');
    expect(app.qrScanner.isTorchOn()).toBe(true);
    await openTab('Dashboard');
    expect(app.qrScanner.isPreviewMounted()).toBe(false);
    await openTab('Scan');
    expect([app.qrScanner.isPreviewMounted(), app.qrScanner.isTorchOn()]).toEqual([true, false]);
  });

  test('stops in the background', async () => {
    const app = await renderScanner();
    await setAppState('background');
    expect(app.qrScanner.isPreviewMounted()).toBe(false);
  });

  test('can be started again after a failure', async () => {
    const app = await renderScanner();
    await act(async () => app.qrScanner.triggerCameraError());
    await screen.findByText('The camera didn’t start');
    await tap('Retry');
    expect(app.qrScanner.isPreviewMounted()).toBe(true);
  });
});

describe('manual entry', () => {
  async function submitId(text: string) {
    const app = await renderScanner({}, 'undetermined');
    await tap('Enter ID');
    await typeInto('Spool ID', text);
    await tap('Open spool');
    await app.waitUntilIdle();
  }

  test('opens a spool without camera access, and closes its sheet', async () => {
    await submitId(' #12 ');
    await findControl('Lagoon Teal', 'heading');
    await goBack();
    await waitFor(() => expect(screen.queryByLabelText('Spool ID')).toBeNull());
  });

  test.each([
    ['abc', 'Enter the spool’s number, such as 12.'],
    ['999', 'Not found. Spool #999 isn’t in your inventory.'],
  ])('keeps "%s" and explains why it opens nothing', async (text, message) => {
    await submitId(text);
    await screen.findByText(message);
    expect(screen.getByLabelText('Spool ID')).toHaveDisplayValue(text);
  });
});
