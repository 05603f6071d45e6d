import type { ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressProps } from './Touchable';

interface ChipProps extends PressProps {
  /** Shown in place of `label` when the label needs more context for screen readers. */
  text?: string;
  icon?: IconName;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
  /** Highlights the chip and adds a cross. */
  isRemovable?: boolean;
}

export function Chip({ text, icon, isChecked, isRemovable, ...press }: ChipProps): ReactElement {
  const styles = useStyles();
  const isHighlighted = isChecked || isRemovable;
  const color = isHighlighted ? 'accentText' : 'textSecondary';
  const leadingIcon = isChecked ? 'checkmark' : icon;
  return (
    <Touchable
      {...press}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      isChecked={isChecked}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
        <AppText preset="bodyStrong" color={color} numberOfLines={1} style={styles.text}>
          {text ?? press.label}
        </AppText>
        {isRemovable && <Icon name="close" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips on as many lines as they need. */
export function ChipGroup({ children }: Pick<ViewProps, 'children'>): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls past the gutter of its parent. */
export function ChipRow({ children }: Pick<ViewProps, 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  highlighted: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  text: { flexShrink: 1, fontSize: 13 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
