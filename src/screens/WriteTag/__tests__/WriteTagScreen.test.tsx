import { screen, waitFor } from '@testing-library/react-native';
import { createFakeNfc } from '../../../../dev/fakes/fakeNfc';
import { createFakeTag, getTagText, type FakeTagOptions } from '../../../../dev/fakes/fakeTag';
import { buildInventory } from '../../../../dev/testing/httpFixtures';
import { buildFilament, buildSpool } from '../../../../dev/testing/recordBuilders';
import { renderApp, type RenderedApp, type RenderOptions } from '../../../../dev/testing/renderApp';
import { TAG_UID, UNLINKED_UID } from '../../../../dev/testing/tagFixtures';
import { findControl, goBack, openSpool, tap, typeInto } from '../../../../dev/testing/userActions';
import { NO_COLOR } from '../../../domain/color';
import type { Filament, Spool } from '../../../domain/records';

interface WriteScenario extends RenderOptions {
  spool?: Partial<Spool>;
  otherSpool?: Partial<Spool>;
  filament?: Partial<Filament>;
}

async function renderSpool({ spool, otherSpool, filament, ...options }: WriteScenario = {}) {
  const color = { hexes: ['C8102E'], direction: null };
  const inventory = buildInventory({
    filaments: [buildFilament({ color, extruderTempC: 210, ...filament })],
    spools: [buildSpool({ id: 12, ...spool }), buildSpool({ id: 13, ...otherSpool })],
  });
  const app = await renderApp({ inventory, ...options });
  await openSpool(12);
  await app.waitUntilIdle();
  return app;
}

async function renderWriteTag(scenario?: WriteScenario) {
  const app = await renderSpool(scenario);
  await tap('Write NFC tag');
  return app;
}

async function tapAndWait(app: RenderedApp, name: string) {
  await tap(name);
  await app.waitUntilIdle();
}

async function writeTag(app: RenderedApp, options?: FakeTagOptions) {
  const tag = createFakeTag(options);
  app.nfc.presentTag(tag);
  await tapAndWait(app, 'Write tag');
  return { tag, payload: () => JSON.parse(getTagText(tag) ?? 'null') };
}

function getStoredLink({ server }: RenderedApp, spoolId = 12) {
  const { lot_nr: lotNr = null, tags = [] } = server.request('GET', `/spool/${spoolId}`).body;
  return { lotNr, uids: tags.map(({ uid }: { uid: string }) => uid) };
}

describe('writing', () => {
  test('acceptance 8: a blank NTAG215 receives OpenSpool JSON, and its UID becomes the lot number', async () => {
    const app = await renderWriteTag();
    const { tag } = await writeTag(app, { model: 'NTAG215' });
    await screen.findByText('Tag written and linked');
    expect(getTagText(tag)).toBe(
      '{"protocol":"openspool","version":"1.0","type":"PLA","color_hex":"C8102E","brand":"Acme","min_temp":"210","max_temp":"220","spool_id":12}',
    );
    expect(getStoredLink(app)).toEqual({ lotNr: TAG_UID, uids: [TAG_UID] });
    await findControl(`Unlink tag ${TAG_UID}`);
  });

  test.each<[string, FakeTagOptions]>([
    ['Use an NTAG215 or NTAG216. The data does not fit an NTAG213.', { model: 'NTAG213' }],
    ['This tag is locked', { isLocked: true }],
    ['The tag moved away too soon', { fault: 'removedMidWrite' }],
    ['The tag didn’t keep the data', { fault: 'corruptOnWrite' }],
  ])('"%s" leaves the server unchanged and releases the session', async (message, tag) => {
    const app = await renderWriteTag();
    await writeTag(app, tag);
    await screen.findByText(message);
    expect(app.listWrites()).toEqual([]);
    expect(app.nfc.isSessionOpen()).toBe(false);
  });

  test('an unformatted tag is formatted on a phone that can', async () => {
    const nfc = createFakeNfc();
    const app = { ...(await renderWriteTag({ dependencies: { nfc } })), nfc };
    const { payload } = await writeTag(app, { isFormatted: false });
    expect(payload().protocol).toBe('openspool');
  });

  test('leaving the screen releases a waiting session', async () => {
    const nfc = createFakeNfc({ hasSystemSheet: true });
    await renderWriteTag({ dependencies: { nfc } });
    await tap('Write tag');
    expect(nfc.isWaitingForTag()).toBe(true);
    await goBack();
    await waitFor(() => expect(nfc.isSessionOpen()).toBe(false));
  });
});

describe('the payload', () => {
  test('takes the edited temperatures', async () => {
    const app = await renderWriteTag();
    await typeInto('Minimum', ' 200 °C');
    await typeInto('Maximum', '230');
    const { payload } = await writeTag(app);
    expect(payload()).toMatchObject({ min_temp: '200', max_temp: '230' });
  });

  test.each([
    ['200', 'This is below the minimum.'],
    ['2200', 'Enter a whole number from 50 to 500.'],
    ['hot', 'That isn’t a number. Use digits, such as 12.5.'],
  ])('is not written with the maximum "%s"', async (text, message) => {
    const app = await renderWriteTag();
    await typeInto('Maximum', text);
    const { payload } = await writeTag(app);
    await screen.findByText(message);
    expect(payload()).toBeNull();
  });

  test('takes a missing material and colour from the user, with the range of that material', async () => {
    const filament = { material: null, color: NO_COLOR, extruderTempC: null };
    const app = await renderWriteTag({ filament });
    await tap('Write tag');
    await screen.findByText('Enter a material, such as PLA.');
    await typeInto('Material', 'petg');
    await typeInto('Colour', '#00ff7f');
    const { payload } = await writeTag(app);
    expect(payload()).toMatchObject({ type: 'PETG', color_hex: '00FF7F', min_temp: '220' });
  });

  test('takes a missing colour from the palette', async () => {
    const app = await renderWriteTag({ filament: { color: NO_COLOR } });
    await tap('Black', 'radio');
    expect((await writeTag(app)).payload().color_hex).toBe('000000');
  });

  test('keeps an unknown material, with a warning', async () => {
    const app = await renderWriteTag({ filament: { material: 'Wood' } });
    await screen.findByText('Printers may not know this material');
    expect((await writeTag(app)).payload().type).toBe('Wood');
  });
});

describe('linking', () => {
  test.each([
    ['Replace', { lotNr: TAG_UID, uids: [TAG_UID] }],
    ['Keep lot number', { lotNr: 'PM-2291', uids: [TAG_UID] }],
    ['Cancel', { lotNr: 'PM-2291', uids: [] }],
  ])('a different lot number asks first, and "%s" stores %j', async (answer, expected) => {
    const app = await renderWriteTag({ spool: { lotNr: 'PM-2291' } });
    await writeTag(app);
    await tapAndWait(app, answer);
    expect(getStoredLink(app)).toEqual(expected);
  });

  test('a server without tags does not offer to keep the lot number', async () => {
    const app = await renderWriteTag({ spool: { lotNr: 'PM-2291' }, behavior: 'spoolman-0.22' });
    await writeTag(app);
    await findControl('Replace');
    expect(screen.queryByRole('button', { name: 'Keep lot number' })).toBeNull();
  });

  test('a second tag joins the first', async () => {
    const app = await renderWriteTag({ spool: { lotNr: TAG_UID, tagUids: [TAG_UID] } });
    await writeTag(app, { uid: UNLINKED_UID });
    await tapAndWait(app, 'Keep lot number');
    expect(getStoredLink(app)).toEqual({ lotNr: TAG_UID, uids: [TAG_UID, UNLINKED_UID] });
  });

  test('a UID held by another spool moves only after confirmation', async () => {
    const app = await renderWriteTag({ otherSpool: { lotNr: TAG_UID, tagUids: [TAG_UID] } });
    await writeTag(app);
    await screen.findByText(/It is linked to #13 Lipstick/);
    expect(app.listWrites()).toEqual([]);
    await tapAndWait(app, 'Move tag');
    expect(getStoredLink(app, 12)).toEqual({ lotNr: TAG_UID, uids: [TAG_UID] });
    expect(getStoredLink(app, 13)).toEqual({ lotNr: null, uids: [] });
  });

  test('after a server failure the link is retried without the tag', async () => {
    const app = await renderWriteTag();
    app.server.injectFault({ method: 'POST' }, { kind: 'respond', status: 500, body: 'Error' });
    await writeTag(app);
    await screen.findByText('Tag written, but not linked');
    await tapAndWait(app, 'Link tag');
    await screen.findByText('Tag written and linked');
    expect(getStoredLink(app)).toEqual({ lotNr: TAG_UID, uids: [TAG_UID] });
  });

  test('a third tag that FilaMan does not list is not reported as a success', async () => {
    const spool = { tagUids: ['04000000000A01', '04000000000A02'] };
    const app = await renderWriteTag({ spool, behavior: 'filaman' });
    await writeTag(app);
    await screen.findByText('Printers may not find this tag');
  });

  test('unlinking from the spool detail asks first, then clears the lot number and the tag', async () => {
    const app = await renderSpool({ spool: { lotNr: TAG_UID, tagUids: [TAG_UID] } });
    await tapAndWait(app, `Unlink tag ${TAG_UID}`);
    expect(app.listWrites()).toEqual([]);
    await tapAndWait(app, 'Unlink');
    expect(getStoredLink(app)).toEqual({ lotNr: null, uids: [] });
  });
});
