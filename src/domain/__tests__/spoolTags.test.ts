import * as fc from 'fast-check';

import { buildSpool } from '../../../dev/testing/recordBuilders';
import { getUidRemovalChanges, listLinkedUids, matchSpoolsByUid } from '../spoolTags';

const UID = '04A1B2C3D4E580';
const OTHER_UID = '04A1B2C3D4E581';

const matchIds = (spools, uid = UID) =>
  matchSpoolsByUid(spools.map(buildSpool), uid).map((spool) => spool.id);

describe('matchSpoolsByUid', () => {
  it.each([
    { lotNr: UID },
    { lotNr: ' 04:a1:b2:c3:d4:e5:80 ' },
    { lotNr: `card_uid:${OTHER_UID},card_uid:${UID}` },
    { tagUids: [OTHER_UID, UID] },
    { tagUids: null, extra: { card_uids: `"04:a1:b2:c3:d4:e5:80, ${OTHER_UID}"` } },
  ])('matches %j', (fields) => {
    expect(matchIds([{ id: 1 }, { id: 2, ...fields }])).toEqual([2]);
  });

  it.each([
    { lotNr: `${UID}FF` },
    { lotNr: '04A1B2C3' },
    { comment: UID },
    { extra: { card_uids: `"${UID}` } },
  ])('does not match %j', (fields) => {
    expect(matchIds([fields])).toEqual([]);
  });

  it('returns every active holder and no archived one', () => {
    const spools = [1, 2, 3].map((id) => ({ id, lotNr: UID, archived: id === 1 }));
    expect(matchIds(spools)).toEqual([2, 3]);
  });

  it('returns an archived holder when there is no active one', () => {
    expect(matchIds([{ id: 1, lotNr: UID, archived: true }])).toEqual([1]);
  });

  it('matches any UID in any spelling', () => {
    const uids = fc.uint8Array({ minLength: 4, maxLength: 10 });
    fc.assert(
      fc.property(uids, fc.constantFrom('', ':', '-', ' '), (bytes, separator) => {
        const hex = Buffer.from(bytes).toString('hex');
        const lotNr = hex.match(/../g).join(separator);
        expect(matchIds([{ id: 7, lotNr }], hex.toUpperCase())).toEqual([7]);
      }),
      { seed: 1 },
    );
  });
});

describe('listLinkedUids', () => {
  it('lists the UIDs of all three fields once each', () => {
    const spool = buildSpool({
      lotNr: UID,
      tagUids: [UID, OTHER_UID],
      extra: { card_uids: `"${UID},aa:bb:cc:dd"` },
    });
    expect(listLinkedUids(spool)).toEqual([UID, OTHER_UID, 'AABBCCDD']);
  });

  it.each(['2024', '12345678', '2024AB01', '20240517093000', '2024-05-17-AB-0042', 'Batch 7'])(
    'does not list the lot number %j',
    (lotNr) => {
      expect(listLinkedUids(buildSpool({ lotNr }))).toEqual([]);
    },
  );

  it.each(['card_uid:12345678', '12:34:56:78'])('lists %j, which is marked as a UID', (lotNr) => {
    expect(listLinkedUids(buildSpool({ lotNr }))).toEqual(['12345678']);
  });
});

describe('getUidRemovalChanges', () => {
  it.each([
    [UID, null],
    [`card_uid:${UID},card_uid:${OTHER_UID}`, `card_uid:${OTHER_UID}`],
    [`Batch 7, ${UID}`, 'Batch 7'],
  ])('changes the lot number %j to %j', (lotNr, expected) => {
    expect(getUidRemovalChanges(buildSpool({ lotNr }), UID)).toEqual({ lotNr: expected });
  });

  it('leaves a real lot number unchanged', () => {
    expect(getUidRemovalChanges(buildSpool({ lotNr: '2024', tagUids: [UID] }), UID)).toEqual({});
  });

  it('keeps the other extra fields and card UIDs', () => {
    const spool = buildSpool({ extra: { dried: 'true', card_uids: `"${UID}, ${OTHER_UID}"` } });
    expect(getUidRemovalChanges(spool, UID)).toEqual({
      extra: { dried: 'true', card_uids: `"${OTHER_UID}"` },
    });
  });
});
