/** Types that printer firmware accepts. It compares them case-sensitively. */
const KNOWN_TYPES = new Set(
  `PLA PLA-CF PETG PETG-CF PET-CF PCTG ABS ABS-GF ASA TPU PC PA PA-CF PA6 PA12 PEEK PVA BVOH EVA
  HIPS PE PE-CF PHA PP PP-CF PP-GF PPA-CF PPA-GF`.split(/\s+/),
);
const POLYMERS = new Set([...KNOWN_TYPES].map((type) => type.replace(/-[CG]F$/, '')));
const FIBER = /^([CG]F)\d*$/i;

/** Common spellings, rewritten so that the polymer is a word of its own. */
const SPELLINGS: [RegExp, string][] = [
  [/\+/g, ' Plus '],
  [/\bPET-G\b/i, 'PETG'],
  [/\bTPU(?=\d)/i, 'TPU '],
  [/\bNylon\b/i, 'PA'],
];

const DEFAULT_NOZZLE_RANGES_C = new Map<string, [number, number]>([
  ['PLA', [190, 240]],
  ['PETG', [220, 270]],
  ['ABS', [240, 280]],
  ['ASA', [240, 280]],
  ['PA', [240, 280]],
  ['TPU', [200, 250]],
  ['PC', [260, 290]],
]);

export interface OpenSpoolMaterial {
  type: string;
  subtype: string | null;
  /** False when printers may reject `type`. */
  isKnownType: boolean;
  defaultNozzleRangeC: [number, number] | null;
}

/** `PLA+` gives type `PLA` and subtype `Plus`. An unknown material or a blend is kept as it is. */
export function parseOpenSpoolMaterial(material: string): OpenSpoolMaterial {
  const words = SPELLINGS.reduce((text, [pattern, word]) => text.replace(pattern, word), material)
    .split(/[\s/_(),-]+/)
    .filter(Boolean);
  const [polymerWord, ...otherPolymers] = words.filter((word) => POLYMERS.has(word.toUpperCase()));
  if (!polymerWord || otherPolymers.length > 0) {
    return { type: material.trim(), subtype: null, isKnownType: false, defaultNozzleRangeC: null };
  }

  const polymer = polymerWord.toUpperCase();
  const fiberWord = words.find((word) => FIBER.test(word));
  const type = fiberWord ? `${polymer}-${fiberWord.slice(0, 2).toUpperCase()}` : polymer;
  return {
    type,
    subtype: words.filter((word) => word !== polymerWord && word !== fiberWord).join(' ') || null,
    isKnownType: KNOWN_TYPES.has(type),
    defaultNozzleRangeC: DEFAULT_NOZZLE_RANGES_C.get(polymer) ?? null,
  };
}
