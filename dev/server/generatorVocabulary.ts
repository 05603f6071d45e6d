/** The values from which `generateInventory` draws. */

export const VENDORS: [name: string, tareG: number | null][] = [
  ['Prusament', 193],
  ['Extrudr', 250],
  ['Eryone', 250],
  ['Sunlu', 160],
  ['Polymaker', 140],
  ['Fiberlogy', 245],
  ['Bambu Lab', 210],
  ['eSUN', 224],
  ['Fillamentum', 230],
  ['colorFabb', 236],
  ['Plasty Mladeč', 216],
  ['Das Filament', null],
];

const PLA = { material: 'PLA', densityGcm3: 1.24, extruderTempC: 210, bedTempC: 60 };
const PETG = { material: 'PETG', densityGcm3: 1.27, extruderTempC: 240, bedTempC: 80 };

/** Repeated entries make a material more frequent. */
export const MATERIALS = [
  ...[PLA, PLA, PLA, PLA, PLA, PETG, PETG, PETG],
  { material: 'ASA', densityGcm3: 1.07, extruderTempC: 260, bedTempC: 100 },
  { material: 'ABS', densityGcm3: 1.04, extruderTempC: 250, bedTempC: 100 },
  { material: 'TPU', densityGcm3: 1.21, extruderTempC: 225, bedTempC: 40 },
  { material: 'PA-CF', densityGcm3: 1.17, extruderTempC: 285, bedTempC: 90 },
];

export const COLORS: [name: string, hexes: string[]][] = [
  ['Jet Black', ['0B0B0C']],
  ['Signal White', ['F8F8F4']],
  ['Stone Grey', ['8B8C7A']],
  ['Brick Red', ['C6362C']],
  ['Lipstick', ['C8102E']],
  ['Pumpkin', ['F4781F']],
  ['Lemon', ['F6D32D']],
  ['Waldgrün', ['27663B']],
  ['Olive', ['5F7636']],
  ['Türkis', ['12A5A0']],
  ['Bleu Électrique', ['1E5BD6']],
  ['Navy', ['1B2A4E']],
  ['Lavender', ['A58BD8']],
  ['Rosé', ['F2A7BB']],
  ['Café au Lait', ['A67B5B']],
  ['Crème Brûlée', ['F0DDB0']],
  ['Amber Glass', ['FF8F0099']],
  ['Clear', ['00000000']],
  ['Natural', []],
  ['Aurora', ['2BD9A5', '5B4BE0']],
  ['Piñata', ['F9A825', 'EC407A', '2F7BF5']],
];

export const FINISHES = ['Basic', 'Matte', 'Silk', 'Galaxy', 'Tough', 'Satin', 'Recycled', 'Rapid'];

export const NET_WEIGHTS_G = [1000, 1000, 1000, 1000, 750, 500, 2300];

export const LOCATIONS = [
  ...[...'ABCDEFGH'].map((letter) => `Shelf ${letter}`),
  ...['Dry box 1', 'Dry box 2', 'Drawer', 'Büro', 'Kellerregal', 'Atelier côté fenêtre'],
];

export const COMMENTS = [
  'Dry for four hours before use.',
  'Geöffnet im März.',
  'Reserved for the enclosure panels.',
  'Strings above 230 °C.',
  'Réservé pour les prototypes.',
  'Tangled near the core, watch the first layers.',
];

export const PRINTERS = ['Voron 2.4', 'Prusa MK4', 'X1 Carbon'];
