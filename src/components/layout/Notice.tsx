import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { Icon, type IconName } from '../controls/Icon';
import type { PressProps } from '../controls/Touchable';
import { Message } from './Message';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'textMuted' },
  success: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorRole }>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title: string;
  detail?: string;
  action?: PressProps;
}

/** An inline message. Every tone but `info` is announced to screen readers. */
export function Notice({ tone = 'info', icon, title, detail, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(tone === 'info' ? null : [title, detail].filter(Boolean).join('. '));
  return (
    <View style={styles.notice}>
      <Message
        icon={<Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].color} />}
        titlePreset="label"
        title={title}
        detail={detail}
        action={action}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
