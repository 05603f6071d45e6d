import { normalizeMaterial } from './entries';

export interface MaterialPreset {
  material: string;
  densityGcm3: number;
  extruderTempC: number;
  bedTempC: number;
}

/** Typical values, most common material first. */
export const MATERIAL_PRESETS: MaterialPreset[] = [
  { material: 'PLA', densityGcm3: 1.24, extruderTempC: 210, bedTempC: 60 },
  { material: 'PETG', densityGcm3: 1.27, extruderTempC: 235, bedTempC: 80 },
  { material: 'ABS', densityGcm3: 1.04, extruderTempC: 245, bedTempC: 100 },
  { material: 'ASA', densityGcm3: 1.07, extruderTempC: 255, bedTempC: 100 },
  { material: 'TPU', densityGcm3: 1.21, extruderTempC: 225, bedTempC: 45 },
  { material: 'PLA+', densityGcm3: 1.24, extruderTempC: 215, bedTempC: 60 },
  { material: 'PA', densityGcm3: 1.14, extruderTempC: 260, bedTempC: 80 },
  { material: 'PC', densityGcm3: 1.2, extruderTempC: 270, bedTempC: 110 },
  { material: 'PCTG', densityGcm3: 1.23, extruderTempC: 255, bedTempC: 80 },
  { material: 'PVA', densityGcm3: 1.23, extruderTempC: 200, bedTempC: 60 },
  { material: 'HIPS', densityGcm3: 1.04, extruderTempC: 235, bedTempC: 100 },
];

export const COMMON_DIAMETERS_MM = [1.75, 2.85];

export function findMaterialPreset(material: string): MaterialPreset | undefined {
  const materialKey = normalizeMaterial(material);
  return MATERIAL_PRESETS.find((preset) => preset.material === materialKey);
}
