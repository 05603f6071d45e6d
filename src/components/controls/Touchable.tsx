import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type Role, type StyleProp, type ViewStyle } from 'react-native';
import type { WriteLock } from '../../hooks/useWriteGuard';

/** What every pressable control accepts. `guardWrite` supplies `onPress`, `lock` and `hint`. */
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

/** The base of every control: role, label, state and pressed feedback. */
export function Touchable({
  label,
  onPress,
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
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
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
