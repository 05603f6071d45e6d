import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { ColorSwatch } from '../drawings/ColorSwatch';
import { FILAMENT_PALETTE } from '../../theme/filamentPalette';
import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';

interface ColorPaletteProps {
  selectedHex: string | null;
  onSelect(hex: string): void;
}

export function ColorPalette({ selectedHex, onSelect }: ColorPaletteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('forms.color.methods.palette')} style={styles.grid}>
      {FILAMENT_PALETTE.map(({ name, hex }) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`forms.color.names.${name}`)}
          isChecked={hex === selectedHex}
          onPress={() => onSelect(hex)}
          style={styles.cell}
        >
          <View style={[styles.ring, hex === selectedHex && styles.selected]}>
            <ColorSwatch color={{ hexes: [hex], direction: null }} size={38} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', height: 56, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: colors.text },
}));
