import { appendHeader, createServerDraft, normalizeDraft, resolveDraft } from '../serverDraft';

const token = { name: 'Authorization', value: 'Bearer abc' };
const savedDraft = createServerDraft({
  baseUrl: 'https://nas.example/stock',
  headers: [token],
  allowsCleartext: true,
});

function buildDraft(addressText, headers = []) {
  return {
    addressText,
    headers: headers.reduce((list, header) => appendHeader(list, header), []),
    trustChoice: null,
  };
}

test.each([
  ['192.168.1.20:7912', true],
  ['pi.local', true],
  ['http://stock.example', false],
  ['', false],
])('trust for %p starts as %p', (addressText, expected) => {
  expect(resolveDraft(buildDraft(addressText)).isTrusted).toBe(expected);
});

test.each([
  ['http://nas.example:8000', true],
  ['http://other.example', false],
])('the trust saved for nas.example, applied to %p, is %p', (addressText, expected) => {
  expect(resolveDraft({ ...savedDraft, addressText }).isTrusted).toBe(expected);
});

test.each([
  ['nas.example/other', [token]],
  ['http://nas.example/stock', []],
  ['https://nas.example:8443/stock', []],
  ['https://nas.example.org/stock', []],
])('the header saved for https://nas.example, sent to %p, is %j', (addressText, expected) => {
  expect(resolveDraft({ ...savedDraft, addressText }).address.headers).toEqual(expected);
});

test('headers are trimmed, and those without a value are left out', () => {
  const draft = buildDraft('nas', [
    { name: ' X-Token ', value: ' abc\n' },
    { name: 'not valid', value: ' ' },
  ]);
  expect(resolveDraft(draft).address.headers).toEqual([{ name: 'X-Token', value: 'abc' }]);
});

test('a header name that repeats in another case is an error', () => {
  const resolved = resolveDraft(buildDraft('nas', [token, { name: 'authorization', value: 'x' }]));
  expect(resolved.headerFields.map((field) => field.nameError)).toEqual([null, 'duplicate']);
  expect(resolved.address).toBeNull();
});

describe('credentials in the address', () => {
  const addressText = 'https://name:secret@host.example';
  const basicHeader = { name: 'Authorization', value: 'Basic bmFtZTpzZWNyZXQ=' };

  test('move into a header', () => {
    const draft = normalizeDraft(createServerDraft(null, addressText));
    expect(draft.addressText).toBe('https://host.example');
    expect(draft.headers).toMatchObject([basicHeader]);
  });

  test('replace the header saved for another origin', () => {
    const draft = normalizeDraft({ ...savedDraft, addressText });
    expect(resolveDraft(draft).address.headers).toEqual([basicHeader]);
  });

  test('stay with their origin', () => {
    const draft = normalizeDraft(buildDraft(addressText));
    expect(resolveDraft({ ...draft, addressText: 'other.example' }).address.headers).toEqual([]);
  });

  test('conflict with a typed Authorization value, which is kept', () => {
    const { headerFields } = resolveDraft(normalizeDraft(buildDraft(addressText, [token])));
    expect(headerFields).toMatchObject([token, { ...basicHeader, nameError: 'duplicate' }]);
  });
});
