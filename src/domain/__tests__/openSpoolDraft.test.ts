import * as fc from 'fast-check';

import { encodeRecords } from '../../../dev/fakes/fakeTag';
import { buildSpoolDetails } from '../../../dev/testing/recordBuilders';
import { buildOpenSpoolMessage, createOpenSpoolDraft, listDraftProblems } from '../openSpoolDraft';
import { classifyTagContent } from '../tagContent';

function createDraft({ hexes = ['C8102E'], ...filament } = {}, vendor = {}) {
  const color = { hexes, direction: null };
  return createOpenSpoolDraft(buildSpoolDetails({ id: 12 }, { color, ...filament }, vendor));
}

const buildFields = (filament, vendor) =>
  JSON.parse(buildOpenSpoolMessage(createDraft(filament, vendor)).json);

it('writes the seven base fields as strings and the spool id as a number', () => {
  expect(buildOpenSpoolMessage(createDraft({ extruderTempC: 210 }))).toMatchObject({
    json: '{"protocol":"openspool","version":"1.0","type":"PLA","color_hex":"C8102E","brand":"Acme","min_temp":"210","max_temp":"220","spool_id":12}',
    record: { tnf: 2, type: 'application/json' },
    messageSize: 156,
    isKnownType: true,
  });
});

it('writes the subtype and the bed range', () => {
  expect(buildFields({ material: 'PLA+', bedTempC: 60 })).toMatchObject({
    type: 'PLA',
    subtype: 'Plus',
    bed_min_temp: '60',
    bed_max_temp: '65',
  });
});

it.each([
  ['00000000', '000000', '00'],
  ['C8102E80', 'C8102E', '80'],
  ['C8102EFF', 'C8102E', undefined],
])('writes the colour %s as %s with alpha %s', (hex, expectedColor, expectedAlpha) => {
  const fields = buildFields({ hexes: [hex] });
  expect([fields.color_hex, fields.alpha]).toEqual([expectedColor, expectedAlpha]);
});

it('writes at most four additional colours', () => {
  const hexes = ['111111', '22222280', '333333', '444444', '555555', '666666'];
  expect(buildFields({ hexes })).toMatchObject({
    color_hex: '111111',
    additional_color_hexes: ['222222', '333333', '444444', '555555'],
  });
});

it('writes the brand Generic when the manufacturer has no name', () => {
  expect(buildFields({}, { name: ' ' }).brand).toBe('Generic');
});

it.each([
  ['PLA Silk', 190, 240],
  ['petg', 220, 270],
  ['ASA', 240, 280],
  ['PA-CF', 240, 280],
  ['TPU', 200, 250],
  ['PC', 260, 290],
  ['PVA', null, null],
])('uses the default range of %s when the temperature is 0', (material, minTempC, maxTempC) => {
  expect(createDraft({ material, extruderTempC: 0 })).toMatchObject({ minTempC, maxTempC });
});

it('keeps an unknown material and flags it', () => {
  const message = buildOpenSpoolMessage(createDraft({ material: 'Wood', extruderTempC: 200 }));
  expect(message).toMatchObject({ type: 'Wood', isKnownType: false });
});

it('builds no message until the missing values are supplied', () => {
  const draft = createDraft({ material: null, hexes: [] });
  expect(listDraftProblems(draft)).toEqual(['material', 'color', 'minTemp', 'maxTemp']);
  expect(buildOpenSpoolMessage(draft)).toBeNull();
});

it.each([
  [220, 210, ['reversedRange']],
  [210.5, 220, ['minTemp']],
  [21, 2200, ['minTemp', 'maxTemp']],
  [210, 210, []],
])('reports the range %d–%d as %j', (minTempC, maxTempC, expected) => {
  expect(listDraftProblems({ ...createDraft(), minTempC, maxTempC })).toEqual(expected);
});

it('reports the encoded size and reads back any brand', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 64, size: 'max' });
  fc.assert(
    fc.property(names, (name) => {
      const draft = createDraft({}, { name });
      const { record, messageSize } = buildOpenSpoolMessage(draft);
      expect(encodeRecords([record])).toHaveLength(messageSize);
      expect(classifyTagContent([record])).toMatchObject({ brand: draft.brand, spoolId: 12 });
    }),
    { seed: 1 },
  );
});
