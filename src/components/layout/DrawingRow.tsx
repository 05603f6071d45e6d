import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';

interface DrawingRowProps extends Omit<ViewProps, 'style'> {
  drawing: ReactNode;
  /** With large text a decorative drawing is left out, and any other goes above the texts. */
  isDecorative?: boolean;
}

export function DrawingRow({
  drawing,
  isDecorative = false,
  children,
  ...viewProps
}: DrawingRowProps): ReactElement {
  const { isStacked } = useLayoutMode();
  return (
    <View {...viewProps} style={isStacked ? styles.stacked : styles.row}>
      {!(isStacked && isDecorative) && drawing}
      <View style={[styles.texts, !isStacked && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stacked: { gap: spacing.sm },
  texts: { gap: spacing.xxs },
  fill: { flex: 1 },
});
