import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type Role, type StyleProp, type ViewStyle } from 'react-native';
import type { WriteLock } from '../../hooks/useWriteGuard';

/** What every pressable control accepts. `guardWrite` supplies `onPress` and `lock`. */
export interface PressProps {
  label: string;
  onPress(): void;
  lock?: WriteLock | null;
  hint?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

interface TouchableProps extends PressProps {
  role?: Role;
  isChecked?: boolean;
  isSelected?: boolean;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const LOCK_HINTS = {
  subscription: 'common.requiresSubscription',
  offline: 'common.unavailableOffline',
} as const;

/** The base of every control: role, label, state and pressed feedback. */
export function Touchable({
  label,
  onPress,
  lock,
  hint,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  isChecked,
  isSelected,
  isExpanded,
  style,
  children,
}: TouchableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={lock ? t(LOCK_HINTS[lock]) : hint}
      aria-busy={isBusy}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
