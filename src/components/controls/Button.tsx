import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LOCK_ICONS } from './LockBadge';
import { Touchable, type PressProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  destructive: { fill: 'danger', content: 'onDanger' },
  locked: { fill: 'surfaceRaised', content: 'textMuted' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

export interface ButtonProps extends PressProps {
  variant?: Exclude<keyof typeof VARIANTS, 'locked'>;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', icon, style, ...press }: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANTS[press.lock ? 'locked' : variant];
  const iconName = press.lock ? LOCK_ICONS[press.lock] : icon;
  return (
    <Touchable {...press} style={[styles.button, { backgroundColor: colors[fill] }, style]}>
      {press.isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        iconName && <Icon name={iconName} color={content} />
      )}
      <AppText preset="button" color={content} style={styles.label}>
        {press.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
