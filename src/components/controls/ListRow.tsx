import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type Role } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LOCK_ICONS } from './LockBadge';
import { Touchable, type PressProps } from './Touchable';

export interface ListRowProps extends PressProps {
  icon?: IconName;
  detail?: string;
  /** Shown at the end of the row, before the chevron. */
  value?: string;
  /** Replaces the chevron. `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  role?: Role;
  isChecked?: boolean;
  isExpanded?: boolean;
}

/** A pressable row of a `RowGroup` or a picker. */
export function ListRow({
  icon,
  label,
  detail,
  value,
  trailing,
  isDestructive = false,
  ...press
}: ListRowProps): ReactElement {
  const colors = useColors();
  const unlockedColor: ColorRole = isDestructive ? 'danger' : 'text';
  const color = press.lock ? 'textMuted' : unlockedColor;

  function renderTrailing(): ReactNode {
    if (press.isBusy) return <ActivityIndicator color={colors.textMuted} />;
    if (press.lock) return <Icon name={LOCK_ICONS[press.lock]} size={16} color="textMuted" />;
    if (trailing !== undefined) return trailing;
    return <Icon name="chevron-forward" size={16} color="textMuted" />;
  }

  return (
    <Touchable
      {...press}
      label={[label, detail, value].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <AppText preset="bodyStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {detail ? (
          <AppText preset="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textMuted" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {renderTrailing()}
    </Touchable>
  );
}

/** A row of a single-choice list. */
export function ChoiceRow(props: ListRowProps & { isChecked: boolean }): ReactElement {
  const checkmark = props.isChecked ? <Icon name="checkmark" color="accentText" /> : null;
  return <ListRow role="radio" trailing={checkmark} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  label: { fontSize: 15 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
