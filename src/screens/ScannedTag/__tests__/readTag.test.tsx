import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeNfc } from '../../../../dev/fakes/fakeNfc';
import { createFakeTag, type FakeTagOptions } from '../../../../dev/fakes/fakeTag';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../../dev/testing/recordBuilders';
import { renderApp, type RenderedApp, type RenderOptions } from '../../../../dev/testing/renderApp';
import {
  buildOpenSpoolRecord,
  buildSampleInventory,
  TAG_UID,
  UNLINKED_UID,
} from '../../../../dev/testing/tagFixtures';
import {
  findControl,
  listSpoolIds,
  openTab,
  tap,
  typeInto,
} from '../../../../dev/testing/userActions';
import { createMimeRecord } from '../../../domain/ndefRecord';

const UNLINKED_TAG = { uid: UNLINKED_UID, records: [buildOpenSpoolRecord()] };

async function renderScanTab(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await openTab('Scan');
  return app;
}

async function readTag(app: RenderedApp, tag: FakeTagOptions) {
  app.nfc.presentTag(createFakeTag(tag));
  await tap('Read NFC');
  await app.waitUntilIdle();
}

describe('a linked tag', () => {
  test('opens its spool even when it is blank', async () => {
    const app = await renderScanTab({ isPro: false });
    await readTag(app, { uid: TAG_UID });
    await findControl('Lagoon Teal', 'heading');
    expect(app.nfc.isSessionOpen()).toBe(false);
  });

  test('opens its spool when it was linked after the last sync', async () => {
    const app = await renderScanTab();
    app.server.request('POST', '/spool/8/tag', { uid: UNLINKED_UID });
    await readTag(app, UNLINKED_TAG);
    await findControl('Lipstick', 'heading');
  });

  test('opens its spool when the UID became its lot number after the last sync', async () => {
    const app = await renderScanTab({ behavior: 'spoolman-0.22' });
    app.server.request('PATCH', '/spool/8', { lot_nr: UNLINKED_UID });
    await readTag(app, UNLINKED_TAG);
    await findControl('Lipstick', 'heading');
  });

  test('opens the active spool when an incomplete first sync holds only an archived one', async () => {
    const spools = Array.from({ length: 501 }, (_, index) => buildSpool({ id: index + 1 }));
    spools[0] = buildSpool({ id: 1, lotNr: TAG_UID, archived: true });
    spools[500] = buildSpool({ id: 501, lotNr: TAG_UID, usedWeightG: 300 });
    const spoolPage = { method: 'GET', path: /^\/spool$/ };
    const app = await renderScanTab({
      inventory: buildInventory({ spools }),
      prepareServer(server) {
        server.injectFault(spoolPage, { kind: 'delay', milliseconds: 0 });
        server.injectFault({ ...spoolPage, count: 2 }, { kind: 'respond', status: 500, body: '' });
      },
    });
    await readTag(app, { uid: TAG_UID });
    await findControl(/^700 g left/, 'img');
  });

  test('offers the active spools when several hold it', async () => {
    const inventory = buildSampleInventory({ 2: { lotNr: TAG_UID }, 8: { lotNr: TAG_UID } });
    await readTag(await renderScanTab({ inventory }), { uid: TAG_UID });
    await screen.findByText('2 spools have this tag');
    expect(listSpoolIds()).toEqual([8, 12]);
  });
});

describe('an unlinked tag', () => {
  test('shows its content and the spools of its type and nearest colour', async () => {
    await readTag(await renderScanTab(), UNLINKED_TAG);
    await screen.findByLabelText('Nozzle: 225–245 °C');
    expect(listSpoolIds()).toEqual([12, 13]);
  });

  test('lists the spool that it names first, without opening it', async () => {
    const records = [buildOpenSpoolRecord({ spool_id: 8 })];
    await readTag(await renderScanTab(), { uid: UNLINKED_UID, records });
    await findControl(/Spool #8,.*named on the tag/);
    expect(listSpoolIds()).toEqual([8, 12, 13]);
  });

  test('lets a search reach spools outside its filters', async () => {
    await readTag(await renderScanTab(), UNLINKED_TAG);
    await typeInto('Search all spools', 'lipstick');
    expect(listSpoolIds()).toEqual([8]);
  });

  test.each<[string, FakeTagOptions]>([
    ['Blank tag', {}],
    ['Damaged content', { records: [createMimeRecord('application/json', '{"proto')] }],
    ['Not an OpenSpool tag', { records: [createMimeRecord('text/plain', 'hello')] }],
    ['Content not readable', { fault: 'unreadable' }],
  ])('is described as "%s"', async (title, tag) => {
    await readTag(await renderScanTab(), { uid: UNLINKED_UID, ...tag });
    await findControl(title, 'heading');
  });

  test('is linked to the chosen spool, which then opens', async () => {
    const app = await renderScanTab();
    await readTag(app, UNLINKED_TAG);
    await tap(/Spool #13,/);
    await tap('Link tag');
    await findControl('Lagoon Teal', 'heading');
    await app.waitUntilIdle();
    expect(app.server.request('GET', '/spool/13').body.lot_nr).toBe(UNLINKED_UID);
  });

  test('lets a free user open the chosen spool without a write', async () => {
    const app = await renderScanTab({ isPro: false });
    await readTag(app, UNLINKED_TAG);
    await tap(/Spool #13,/);
    expect(await findControl('Link tag')).toHaveProp('accessibilityHint', 'Requires subscription');
    await tap('Just open the spool');
    await findControl('Lagoon Teal', 'heading');
    await app.waitUntilIdle();
    expect(app.listWrites()).toEqual([]);
  });
});

describe('the session', () => {
  async function startReading(hasSystemSheet: boolean) {
    const nfc = createFakeNfc({ hasSystemSheet });
    const app = await renderScanTab({ dependencies: { nfc } });
    await tap('Read NFC');
    expect(nfc.isWaitingForTag()).toBe(true);
    return { ...app, nfc };
  }

  test('shows no prompt beside a system sheet', async () => {
    await startReading(true);
    expect(screen.queryByText('Ready to read')).toBeNull();
  });

  test('is cancelled silently from the prompt', async () => {
    const { nfc, device } = await startReading(false);
    await screen.findByText('Ready to read');
    await tap('Cancel');
    expect(nfc.isSessionOpen()).toBe(false);
    expect(device.calls).not.toContain('haptic:error');
  });

  test('reports a timeout', async () => {
    const { nfc } = await startReading(false);
    await act(async () => nfc.triggerTimeout());
    await screen.findByText('No tag found');
  });

  test('is released when the app unmounts', async () => {
    const { nfc } = await startReading(false);
    screen.unmount();
    await waitFor(() => expect(nfc.isSessionOpen()).toBe(false));
  });

  test('links to the settings while NFC is off', async () => {
    const { nfc } = await renderScanTab();
    nfc.setAvailability('disabled');
    await tap('Read NFC');
    await tap('Open NFC settings');
    expect(nfc.getOpenSettingsCount()).toBe(1);
  });

  test('is not offered on a phone without NFC', async () => {
    await renderScanTab({ prepareFakes: ({ nfc }) => nfc.setAvailability('unsupported') });
    await screen.findByText('This phone has no NFC');
    expect(screen.queryByRole('button', { name: 'Read NFC' })).toBeNull();
  });
});
