import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { spacing } from '../../../theme/metrics';
import { useLayoutMode } from '../../../theme/useLayoutMode';

interface ShareLineProps {
  leading?: ReactNode;
  name: string;
  detail: string;
  weight: string;
}

/** A material's or manufacturer's part of the stock. With large text the figures take a second line. */
export function ShareLine({ leading, name, detail, weight }: ShareLineProps): ReactElement {
  const { isStacked } = useLayoutMode();
  return (
    <View style={!isStacked && styles.line}>
      <View style={[styles.line, !isStacked && styles.fill]}>
        {leading}
        <AppText preset="bodyStrong" numberOfLines={1} style={styles.fill}>
          {name}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText preset="caption" color="textMuted" style={isStacked && styles.fill}>
          {detail}
        </AppText>
        <AppText preset="figure" style={styles.weight}>
          {weight}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  weight: { minWidth: 54, fontSize: 16, textAlign: 'right' },
});
