import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { FieldLayout } from './FieldLayout';
import { useInputStyles } from './InputFrame';

interface PickerFieldProps {
  ref?: Ref<View>;
  label: string;
  text: string | null;
  /** Shown while `text` is `null`. */
  placeholder: string;
  detail?: string;
  error?: string;
  leading?: ReactNode;
  /** A second control in the frame, in place of the chevron. */
  action?: ReactNode;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  ref,
  label,
  text,
  placeholder,
  detail,
  error,
  leading,
  action,
  onPress,
}: PickerFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <View ref={ref} collapsable={false}>
      <FieldLayout label={label} error={error}>
        <View style={[inputStyles.frame, styles.frame, error ? inputStyles.invalid : null]}>
          <Touchable
            label={[label, text ?? placeholder, detail].filter(Boolean).join(', ')}
            hint={error}
            onPress={() => {
              Keyboard.dismiss();
              onPress();
            }}
            style={styles.button}
          >
            {leading}
            <View style={styles.texts}>
              <AppText
                preset="bodyLarge"
                color={text === null ? 'textMuted' : 'text'}
                numberOfLines={2}
              >
                {text ?? placeholder}
              </AppText>
              {detail ? (
                <AppText preset="caption" color="textMuted" numberOfLines={1}>
                  {detail}
                </AppText>
              ) : null}
            </View>
            {!action && <Icon name="chevron-down" size={18} color="textMuted" />}
          </Touchable>
          {action}
        </View>
      </FieldLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: 0 },
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT - 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
