import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';
import { TextButton } from '../controls/TextButton';
import type { PressProps } from '../controls/Touchable';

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
      <View style={styles.message}>
        <Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].color} />
        <View style={styles.texts}>
          <AppText preset="label">{title}</AppText>
          {detail ? (
            <AppText preset="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  message: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 13,
  },
  texts: { flex: 1, gap: spacing.xxs },
  action: { marginLeft: 'auto' },
}));
