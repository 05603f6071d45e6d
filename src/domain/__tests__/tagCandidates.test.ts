import { buildFilament, buildSpool } from '../../../dev/testing/recordBuilders';
import { createFilamentEntry, createSpoolEntry } from '../entries';
import { filterByNearestColor, filterByTagType } from '../tagCandidates';

function buildEntry(material: string | null, hexes: string[] = []) {
  const filament = buildFilament({ material, color: { hexes, direction: null } });
  return createSpoolEntry(buildSpool(), createFilamentEntry(filament, null));
}

function filterColors(hexes: (string | null)[], tagHex: string) {
  const entries = hexes.map((hex) => buildEntry('PLA', hex ? [hex] : []));
  return filterByNearestColor(entries, tagHex).map(({ filament }) => filament.color.hexes[0]);
}

test('a type keeps the variants of its material, but not fibre-filled ones', () => {
  const entries = ['pla', 'PLA+', 'PLA-CF', 'PETG', null].map((material) => buildEntry(material));
  const materials = filterByTagType(entries, 'PLA').map(({ filament }) => filament.material);
  expect(materials).toEqual(['pla', 'PLA+']);
});

test('an unknown type matches by its text in any case', () => {
  expect(filterByTagType([buildEntry('Wood'), buildEntry('PLA')], 'wood')).toHaveLength(1);
});

test('a colour keeps its family, nearest first', () => {
  expect(filterColors(['990000', '0000FF', 'EE1111', null], 'FF0000')).toEqual([
    'EE1111',
    '990000',
  ]);
});

test('without a spool in its family, a colour keeps the nearest family', () => {
  expect(filterColors(['0000FF', 'FF8800'], 'FF0000')).toEqual(['FF8800']);
});

test('when no spool has a colour, all are kept', () => {
  expect(filterColors([null, null], 'FF0000')).toHaveLength(2);
});
