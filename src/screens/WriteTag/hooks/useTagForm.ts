import { useState, type RefCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { normalizeHexColor } from '../../../domain/color';
import {
  buildOpenSpoolMessage,
  createOpenSpoolDraft,
  listDraftProblems,
  MAX_NOZZLE_TEMP_C,
  MIN_NOZZLE_TEMP_C,
  type DraftProblem,
  type OpenSpoolDraft,
  type OpenSpoolMessage,
} from '../../../domain/openSpoolDraft';
import { parseOpenSpoolMaterial } from '../../../domain/openSpoolMaterial';
import type { SpoolDetails } from '../../../domain/records';
import { useSetting } from '../../../hooks/appContext';
import { readNumber } from '../../../i18n/readNumber';

export type TagFieldName = Exclude<DraftProblem, 'reversedRange'>;

export interface TagField {
  ref: RefCallback<TextInput>;
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

export interface TagForm {
  draft: OpenSpoolDraft;
  /** `null` while a field is missing or invalid. */
  message: OpenSpoolMessage | null;
  isEdited: boolean;
  /** The filament has no material, or one that printers may reject. */
  needsMaterial: boolean;
  needsColor: boolean;
  getField(name: TagFieldName): TagField;
  /** Shows the errors and focuses the first invalid field. Until then half-typed text has none. */
  showErrors(): void;
}

/** The values to write: the spool's, with the user's edits on top. The filament is not changed. */
export function useTagForm(details: SpoolDetails): TagForm {
  const { t } = useTranslation();
  const language = useSetting('language');
  const [edits, setEdits] = useState<Partial<Record<TagFieldName, string>>>({});
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  const { filament } = details;
  const material = edits.material ?? filament.material ?? '';
  // An unedited temperature range follows the typed material.
  const defaults = createOpenSpoolDraft({ ...details, filament: { ...filament, material } });
  const texts: Record<TagFieldName, string> = {
    material,
    color: '',
    minTemp: String(defaults.minTempC ?? ''),
    maxTemp: String(defaults.maxTempC ?? ''),
    ...edits,
  };

  const numberContext = { language, t, unit: '°C' };
  const minTemp = readNumber(texts.minTemp, numberContext);
  const maxTemp = readNumber(texts.maxTemp, numberContext);
  const typedHex = normalizeHexColor(texts.color);
  const draft: OpenSpoolDraft = {
    ...defaults,
    hexes: typedHex === null ? defaults.hexes : [typedHex],
    minTempC: minTemp.value,
    maxTempC: maxTemp.value,
  };

  const problems = listDraftProblems(draft);
  const limits = { min: MIN_NOZZLE_TEMP_C, max: MAX_NOZZLE_TEMP_C };
  const describeProblem = (problem: DraftProblem): string | null =>
    problems.includes(problem) ? t(`nfc.write.problem.${problem}`, limits) : null;
  const errors: Record<TagFieldName, string | null> = {
    material: describeProblem('material'),
    color: describeProblem('color'),
    minTemp: minTemp.error ?? describeProblem('minTemp'),
    maxTemp: maxTemp.error ?? describeProblem('maxTemp') ?? describeProblem('reversedRange'),
  };

  return {
    draft,
    message: buildOpenSpoolMessage(draft),
    isEdited: Object.keys(edits).length > 0,
    needsMaterial: !parseOpenSpoolMaterial(filament.material ?? '').isKnownType,
    needsColor: defaults.hexes.length === 0,
    getField: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: texts[name],
      error: areErrorsShown ? errors[name] : null,
      onChangeText: (text) => setEdits((previous) => ({ ...previous, [name]: text })),
    }),
    showErrors() {
      setAreErrorsShown(true);
      const [invalidName] = Object.entries(errors).find(([, error]) => error !== null) ?? [];
      // The keyboard would cover the colour palette.
      if (invalidName && invalidName !== 'color') inputs.get(invalidName)?.focus();
    },
  };
}
