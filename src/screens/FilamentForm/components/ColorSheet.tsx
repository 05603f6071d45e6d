import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { ColorPalette } from '../../../components/forms/ColorPalette';
import { TextField } from '../../../components/forms/TextField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { parseRgba } from '../../../domain/color';
import {
  OPAQUE_ALPHA,
  parseHexInput,
  removeAlpha,
  setAlpha,
  setColorAt,
} from '../../../domain/colorEditing';
import type { FilamentColor } from '../../../domain/records';
import { spacing } from '../../../theme/metrics';
import { SpectrumPicker } from './SpectrumPicker';

const METHODS = ['palette', 'picker'] as const;
const OPACITIES = ['opaque', 'translucent', 'clear'] as const;
type Opacity = (typeof OPACITIES)[number];
const ALPHAS: Record<Opacity, number> = { opaque: OPAQUE_ALPHA, translucent: 153, clear: 0 };
/** With an alpha of 0, the conventional value of clear filament. */
const CLEAR_RGB = '000000';

function getOpacity(alpha: number): Opacity {
  if (alpha === ALPHAS.opaque) return 'opaque';
  return alpha === ALPHAS.clear ? 'clear' : 'translucent';
}

interface ColorSheetProps {
  color: FilamentColor;
  /** The colour to edit, or the number of colours to add one. */
  index: number;
  onApply(color: FilamentColor): void;
  onClose(): void;
}

/** Edits one colour. Its alpha changes only by the opacity control or an eight-digit code. */
export function ColorSheet({ color, index, onApply, onClose }: ColorSheetProps): ReactElement {
  const { t } = useTranslation();
  const storedHex = color.hexes[index];
  const [input, setInput] = useState({
    text: storedHex ? `#${removeAlpha(storedHex)}` : '',
    isFromPicker: false,
  });
  const [selectedAlpha, setSelectedAlpha] = useState(
    storedHex ? parseRgba(storedHex).alpha : OPAQUE_ALPHA,
  );
  const [method, setMethod] = useState<(typeof METHODS)[number]>('palette');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const typedHex = parseHexInput(input.text);
  const rgbHex = typedHex && removeAlpha(typedHex);
  const alpha = typedHex?.length === 8 ? parseRgba(typedHex).alpha : selectedAlpha;
  const editedColor = rgbHex === null ? null : setColorAt(color, index, setAlpha(rgbHex, alpha));

  function selectRgb(hex: string, isFromPicker = false): void {
    setInput({ text: `#${hex}`, isFromPicker });
    setSelectedAlpha(alpha);
  }

  function selectOpacity(opacity: Opacity): void {
    if (opacity === getOpacity(alpha)) return;
    if (rgbHex !== null || opacity === 'clear') selectRgb(rgbHex ?? CLEAR_RGB);
    setSelectedAlpha(ALPHAS[opacity]);
  }

  function applyColor(): void {
    if (editedColor) onApply(editedColor);
    else setIsSubmitted(true);
  }

  return (
    <BottomSheet
      title={t('records.field.color')}
      onClose={onClose}
      footer={<Button label={t('forms.color.apply')} onPress={applyColor} />}
    >
      <View style={styles.preview}>
        <SpoolGauge size={88} color={editedColor ?? color} fraction={1} />
        <TextField
          label={t('forms.color.hex')}
          value={input.text}
          error={isSubmitted && editedColor === null ? t('forms.errors.hex') : null}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={(text) => setInput({ text, isFromPicker: false })}
          onSubmitEditing={applyColor}
          containerStyle={styles.hexField}
        />
      </View>
      <SegmentedControl
        label={t('forms.color.method')}
        segments={METHODS.map((value) => ({ value, label: t(`forms.color.methods.${value}`) }))}
        value={method}
        onChange={(value) => setMethod(value)}
      />
      {method === 'palette' ? (
        <ColorPalette selectedHex={rgbHex} onSelect={selectRgb} />
      ) : (
        <SpectrumPicker
          hex={rgbHex}
          isFromPicker={input.isFromPicker}
          onChange={(hex) => selectRgb(hex, true)}
        />
      )}
      <SegmentedControl
        label={t('forms.color.opacity')}
        segments={OPACITIES.map((value) => ({ value, label: t(`forms.color.opacities.${value}`) }))}
        value={getOpacity(alpha)}
        onChange={selectOpacity}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  hexField: { flex: 1 },
});
