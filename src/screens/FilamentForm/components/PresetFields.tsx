import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, ChipRow } from '../../../components/controls/Chip';
import { FormTextInput } from '../../../components/forms/FormInputs';
import {
  formatDecimalInput,
  formatOptionalInput,
  parseDecimalInput,
} from '../../../domain/decimalInput';
import {
  COMMON_DIAMETERS_MM,
  findMaterialPreset,
  MATERIAL_PRESETS,
} from '../../../domain/materialPresets';
import { useSetting } from '../../../hooks/appContext';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { spacing } from '../../../theme/metrics';
import type { FilamentValues } from '../filamentSchema';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/** A common material, typed or tapped, suggests the density and the temperatures. */
export function MaterialField(): ReactElement {
  const language = useSetting('language');
  const { control, setValue } = useFormContext<FilamentValues>();
  const selectedPreset = findMaterialPreset(useWatch({ control, name: 'material' }));
  const applySuggestions = useSuggestions();

  function suggestSettings(material: string): void {
    const preset = findMaterialPreset(material);
    applySuggestions({
      densityGcm3: formatOptionalInput(preset?.densityGcm3, language),
      extruderTempC: formatOptionalInput(preset?.extruderTempC, language),
      bedTempC: formatOptionalInput(preset?.bedTempC, language),
    });
  }

  return (
    <View>
      <FormTextInput
        name="material"
        autoCapitalize="characters"
        onChangeText={suggestSettings}
        containerStyle={styles.materialInput}
      />
      <ChipRow>
        {MATERIAL_PRESETS.map((preset) => (
          <Chip
            key={preset.material}
            label={preset.material}
            isChecked={preset === selectedPreset}
            onPress={() => {
              setValue('material', preset.material, AS_USER_INPUT);
              suggestSettings(preset.material);
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function DiameterChips(): ReactElement {
  const language = useSetting('language');
  const { control, setValue } = useFormContext<FilamentValues>();
  const input = parseDecimalInput(useWatch({ control, name: 'diameterMm' }), language);
  return (
    <ChipGroup>
      {COMMON_DIAMETERS_MM.map((diameterMm) => {
        const text = formatDecimalInput(diameterMm, language);
        return (
          <Chip
            key={diameterMm}
            label={`${text} mm`}
            text={text}
            isChecked={input.kind === 'number' && input.value === diameterMm}
            onPress={() => setValue('diameterMm', text, AS_USER_INPUT)}
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ materialInput: { marginBottom: spacing.xs } });
