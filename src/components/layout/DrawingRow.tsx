import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';

interface DrawingRowProps extends Omit<ViewProps, 'style'> {
  /** Decorative. It is left out with large text, which needs the whole width. */
  drawing: ReactNode;
}

export function DrawingRow({ drawing, children, ...viewProps }: DrawingRowProps): ReactElement {
  const { isStacked } = useLayoutMode();
  return (
    <View {...viewProps} style={styles.row}>
      {!isStacked && drawing}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
