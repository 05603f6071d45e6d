import { buildSpool } from '../../../dev/testing/recordBuilders';
import { confirmTagLinkQuestion, getTagLinkQuestion } from '../tagLinkQuestions';

const UID = '04A1B2C3D4E580';

it.each([null, ' ', '04:a1:b2:c3:d4:e5:80', `card_uid:AABBCCDD,card_uid:${UID}`])(
  'asks nothing for the lot number %j',
  (lotNr) => {
    const spool = buildSpool({ lotNr });
    expect(getTagLinkQuestion(spool, UID, [spool])).toBeNull();
  },
);

it('asks about the other holder first and then about the lot number', () => {
  const spool = buildSpool({ id: 1, lotNr: '2024' });
  const holders = [buildSpool({ id: 2, lotNr: UID })];

  const moveQuestion = getTagLinkQuestion(spool, UID, holders);
  const moveAnswers = confirmTagLinkQuestion({}, moveQuestion);
  const lotNrQuestion = getTagLinkQuestion(spool, UID, holders, moveAnswers);
  const allAnswers = confirmTagLinkQuestion(moveAnswers, lotNrQuestion);

  expect(moveQuestion).toEqual({ kind: 'moveTag', holders });
  expect(lotNrQuestion).toEqual({ kind: 'replaceLotNr', lotNr: '2024', canKeep: true });
  expect(getTagLinkQuestion(spool, UID, holders, allAnswers)).toBeNull();
});

it('asks again when the lot number differs from the confirmed one', () => {
  const question = getTagLinkQuestion(buildSpool({ lotNr: '2025' }), UID, [], {
    replacedLotNr: '2024',
  });
  expect(question).toMatchObject({ lotNr: '2025' });
});

it('does not accept keeping the lot number on a server without tags', () => {
  const spool = buildSpool({ lotNr: '2024', tagUids: null });
  expect(getTagLinkQuestion(spool, UID, [], { keepsLotNr: true })).toMatchObject({
    canKeep: false,
  });
});
