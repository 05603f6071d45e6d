import { createFakeNfc, createFakeTag, getTagText } from '../../../dev/fakes/fakeNfc';
import { createMimeRecord } from '../../domain/ndefRecord';

const TEXTS = { prompt: 'Hold a tag', success: 'Done', failure: 'Failed' };
const RECORD = createMimeRecord('application/json', '{"brand":"Müller"}');

const createRecordOfSize = (messageSize) =>
  createMimeRecord('application/json', 'x'.repeat(messageSize - (messageSize < 274 ? 19 : 22)));
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function setUp(tagOptions, nfcOptions) {
  const nfc = createFakeNfc(nfcOptions);
  const tag = createFakeTag(tagOptions);
  nfc.presentTag(tag);
  return { nfc, tag };
}

describe('readTag', () => {
  it('returns the UID and records of a tag that arrives during the session', async () => {
    const nfc = createFakeNfc();
    const result = nfc.readTag(TEXTS);
    await flushPromises();
    nfc.presentTag(createFakeTag({ uid: '04AABBCCDDEE80', records: [RECORD] }));
    expect(await result).toEqual({ uid: '04AABBCCDDEE80', records: [RECORD] });
    expect(nfc.isSessionOpen()).toBe(false);
  });

  it('reports an unformatted tag as blank without formatting it', async () => {
    const { nfc, tag } = setUp({ isFormatted: false });
    expect(await nfc.readTag(TEXTS)).toEqual({ uid: '04A1B2C3D4E580', records: [] });
    expect(tag.isFormatted).toBe(false);
  });

  it('returns the UID of a tag whose content is unreadable', async () => {
    const { nfc } = setUp({ fault: 'unreadable' });
    expect(await nfc.readTag(TEXTS)).toEqual({ uid: '04A1B2C3D4E580', records: null });
  });

  it.each(['unsupported', 'disabled'])('rejects when NFC is %s', async (availability) => {
    const { nfc } = setUp();
    nfc.setAvailability(availability);
    await expect(nfc.readTag(TEXTS)).rejects.toMatchObject({ code: availability });
  });
});

describe('writeTag', () => {
  it('stores the record and resolves with the UID', async () => {
    const { nfc, tag } = setUp();
    expect(await nfc.writeTag(RECORD, TEXTS)).toBe('04A1B2C3D4E580');
    expect(getTagText(tag)).toBe('{"brand":"Müller"}');
  });

  it.each([
    ['NTAG213', 137],
    ['NTAG215', 492],
    ['NTAG216', 868],
  ])('fills an %s with %i bytes and rejects one byte more', async (model, capacity) => {
    const { nfc, tag } = setUp({ model });
    await nfc.writeTag(createRecordOfSize(capacity), TEXTS);
    nfc.presentTag(tag);
    await expect(nfc.writeTag(createRecordOfSize(capacity + 1), TEXTS)).rejects.toMatchObject({
      code: 'tagTooSmall',
    });
    expect(tag.bytes).toHaveLength(capacity);
  });

  it('formats an unformatted tag and then writes it', async () => {
    const { nfc, tag } = setUp({ isFormatted: false });
    const onFormatted = jest.fn();
    await nfc.writeTag(RECORD, TEXTS, onFormatted);
    expect(onFormatted).toHaveBeenCalledTimes(1);
    expect(getTagText(tag)).toBe('{"brand":"Müller"}');
  });

  it.each([
    ['tagLocked', { isLocked: true }, {}],
    ['tagLost', { fault: 'removedMidWrite' }, {}],
    ['verificationFailed', { fault: 'corruptOnWrite' }, {}],
    ['incompatibleTag', { isFormatted: false }, { hasSystemSheet: true }],
  ])('rejects with %s and releases the session', async (code, tagOptions, nfcOptions) => {
    const { nfc } = setUp(tagOptions, nfcOptions);
    await expect(nfc.writeTag(RECORD, TEXTS)).rejects.toMatchObject({ code });
    expect(nfc.isSessionOpen()).toBe(false);
  });
});

describe('sessions', () => {
  it('rejects a second session and leaves the first one running', async () => {
    const nfc = createFakeNfc();
    const firstResult = nfc.readTag(TEXTS);
    await expect(nfc.writeTag(RECORD, TEXTS)).rejects.toMatchObject({ code: 'busy' });
    nfc.presentTag(createFakeTag());
    expect((await firstResult).uid).toBe('04A1B2C3D4E580');
  });

  it('cancels a session that is waiting for a tag', async () => {
    const nfc = createFakeNfc();
    const result = nfc.readTag(TEXTS);
    await flushPromises();
    nfc.cancel();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(nfc.isSessionOpen()).toBe(false);
  });

  it('writes nothing when cancelled before the tag is requested', async () => {
    const { nfc, tag } = setUp();
    const result = nfc.writeTag(RECORD, TEXTS);
    nfc.cancel();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(tag.bytes).toEqual([]);
  });

  it('completes a write that is cancelled after the tag was connected', async () => {
    const nfc = createFakeNfc();
    const tag = createFakeTag();
    Object.defineProperty(tag, 'capacity', {
      get() {
        nfc.cancel();
        return 492;
      },
    });
    nfc.presentTag(tag);
    expect(await nfc.writeTag(RECORD, TEXTS)).toBe('04A1B2C3D4E580');
  });

  it('accepts a new session after a timeout', async () => {
    const nfc = createFakeNfc();
    const result = nfc.readTag(TEXTS);
    await flushPromises();
    nfc.triggerTimeout();
    await expect(result).rejects.toMatchObject({ code: 'timeout' });
    nfc.presentTag(createFakeTag());
    expect((await nfc.readTag(TEXTS)).records).toEqual([]);
  });
});
