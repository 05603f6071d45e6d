import { parseOpenSpoolMaterial } from '../openSpoolMaterial';

it.each([
  [' pla ', 'PLA', null],
  ['PLA+', 'PLA', 'Plus'],
  ['PETG-HF', 'PETG', 'HF'],
  ['PET-G', 'PETG', null],
  ['PLA Silk', 'PLA', 'Silk'],
  ['Silk PLA+', 'PLA', 'Silk Plus'],
  ['PLA (Matte)', 'PLA', 'Matte'],
  ['pla cf', 'PLA-CF', null],
  ['PETG-CF10', 'PETG-CF', null],
  ['PP-GF', 'PP-GF', null],
  ['TPU95A', 'TPU', '95A'],
  ['Nylon', 'PA', null],
])('splits %j into the known type %s and subtype %s', (material, type, subtype) => {
  expect(parseOpenSpoolMaterial(material)).toMatchObject({ type, subtype, isKnownType: true });
});

it.each(['Wood', 'PC-ABS', 'PLA/PHA', 'ASA-CF', 'Plastic', 'constructor'])(
  'keeps %j and reports it as unknown',
  (material) => {
    expect(parseOpenSpoolMaterial(material)).toMatchObject({ type: material, isKnownType: false });
  },
);
