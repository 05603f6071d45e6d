import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { AppText } from '../controls/AppText';
import { type IconName } from '../controls/Icon';
import { IconCircle } from '../controls/IconCircle';
import { EmptySpoolGauge } from '../drawings/SpoolGauge';

interface EmptyStateProps {
  /** Without an icon, an empty spool is drawn. */
  icon?: IconName;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  style,
  children,
}: EmptyStateProps): ReactElement {
  const { isNarrow } = useLayoutMode();
  return (
    <View style={[styles.container, isNarrow && styles.narrow, style]}>
      {icon ? <IconCircle name={icon} size={72} /> : <EmptySpoolGauge size={148} />}
      <AppText role="heading" preset="heading" style={[styles.centered, styles.title]}>
        {title}
      </AppText>
      <AppText preset="bodyLarge" color="textSecondary" style={styles.centered}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  narrow: { paddingHorizontal: 0, paddingVertical: spacing.lg },
  title: { marginTop: spacing.lg },
  centered: { textAlign: 'center', maxWidth: '100%' },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
