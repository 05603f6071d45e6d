import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FilamentColor } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { ColorSwatch } from '../drawings/ColorSwatch';

interface ColorStripProps {
  colors: FilamentColor[];
  size: number;
  /** Further colours are shown as a number. */
  maxCount: number;
}

/** Decorative: the row or card around it says how many colours there are. */
export function ColorStrip({ colors, size, maxCount }: ColorStripProps): ReactElement | null {
  const { formatNumber } = useFormatters();
  if (colors.length === 0) return null;
  return (
    <View aria-hidden style={styles.strip}>
      {colors.slice(0, maxCount).map((color, index) => (
        <ColorSwatch key={index} color={color} size={size} />
      ))}
      {colors.length > maxCount && (
        <AppText preset="badge" color="textMuted">
          {`+${formatNumber(colors.length - maxCount)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.xxs,
  },
});
