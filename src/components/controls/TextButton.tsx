import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LOCK_ICONS } from './LockBadge';
import { Touchable, type PressProps } from './Touchable';

interface TextButtonProps extends PressProps {
  /** Shown in place of `label` when the label needs more context for screen readers. */
  text?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ text, style, ...press }: TextButtonProps): ReactElement {
  return (
    <Touchable {...press} style={[styles.button, style]}>
      {press.lock && <Icon name={LOCK_ICONS[press.lock]} size={13} color="textMuted" />}
      <AppText
        preset="rowTitle"
        color={press.lock ? 'textMuted' : 'accentText'}
        style={styles.text}
      >
        {text ?? press.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
