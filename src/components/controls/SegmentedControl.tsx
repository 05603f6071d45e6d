import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, such as "g" for "Grams". */
  text?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Inside a text field: only as wide as its segments, and in the accent colour. */
  isInField?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  isInField = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedStyle = isInField ? styles.accented : styles.selected;
  const selectedColor = isInField ? 'onAccent' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isChecked = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            isChecked={isChecked}
            isDisabled={segment.isDisabled}
            onPress={() => onChange(segment.value)}
            style={[styles.touchArea, !isInField && styles.growing]}
          >
            <View style={[styles.segment, isChecked && selectedStyle]}>
              <AppText
                preset="label"
                color={isChecked ? selectedColor : 'textMuted'}
                style={styles.text}
              >
                {segment.text ?? segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: 52, padding: 3 },
  // Unlike CSS, Yoga widens the track to its whole row when the segments can grow.
  growing: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  accented: { backgroundColor: colors.accent },
  text: { textAlign: 'center' },
}));
