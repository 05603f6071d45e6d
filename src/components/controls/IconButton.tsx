import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Touchable, type PressProps } from './Touchable';

const ICON_COLORS = {
  primary: 'onAccent',
  outlined: 'text',
  plain: 'textMuted',
  accent: 'accentText',
} satisfies Record<string, ColorRole>;

interface IconButtonProps extends PressProps {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'outlined',
  style,
  ...press
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { lock } = press;
  return (
    <Touchable
      {...press}
      style={[styles.button, styles[lock && variant === 'primary' ? 'outlined' : variant], style]}
    >
      <Icon name={icon} size={22} color={lock ? 'textMuted' : ICON_COLORS[variant]} />
      {lock && <LockBadge lock={lock} inset={variant === 'accent' ? spacing.xxs : -spacing.xxs} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  accent: {},
}));
