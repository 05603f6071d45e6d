import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';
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
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={34} color="textMuted" />
        </View>
      ) : (
        <EmptySpoolGauge size={148} />
      )}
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

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  title: { marginTop: spacing.lg },
  centered: { textAlign: 'center', maxWidth: '100%' },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
}));
