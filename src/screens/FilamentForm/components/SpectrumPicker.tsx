import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorPickerRef } from 'reanimated-color-picker';
import { removeAlpha } from '../../../domain/colorEditing';
import { radii, spacing } from '../../../theme/metrics';

const START_HEX = 'D32F2F';
const SLIDER_THICKNESS = 44;

interface SpectrumPickerProps {
  /** `RRGGBB`. */
  hex: string | null;
  /** The picker's own reports lag behind a drag, so they must not move its thumbs. */
  isFromPicker: boolean;
  onChange(hex: string): void;
}

/** `ColorPicker` renders the `GestureHandlerRootView` that gestures need inside a modal. */
export function SpectrumPicker({ hex, isFromPicker, onChange }: SpectrumPickerProps): ReactElement {
  const { t } = useTranslation();
  const pickerRef = useRef<ColorPickerRef>(null);
  const [initialHex] = useState(hex ?? START_HEX);

  useEffect(() => {
    if (hex !== null && !isFromPicker) pickerRef.current?.setColor(`#${hex}`);
  }, [hex, isFromPicker]);

  return (
    <ColorPicker
      ref={pickerRef}
      value={`#${initialHex}`}
      boundedThumb
      thumbSize={28}
      sliderThickness={SLIDER_THICKNESS}
      colorAnnouncementFormat="hex"
      onChangeJS={(picked) => onChange(removeAlpha(picked.hex.slice(1).toUpperCase()))}
      style={styles.picker}
    >
      <Panel1 accessibilityLabel={t('forms.color.shade')} style={styles.panel} />
      <HueSlider accessibilityLabel={t('forms.color.hue')} style={styles.slider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  panel: { height: 116, borderRadius: radii.control },
  slider: { borderRadius: radii.control },
});
