import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  text: string;
  icon?: IconName;
  color?: ColorRole;
}

export function Badge({ text, icon, color = 'textSecondary' }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, icon && styles.withIcon]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        preset={icon ? 'label' : 'badge'}
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceRaised,
  },
  withIcon: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
}));
