import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/metrics';
import { createStylesHook, useActiveColorScheme, useColors } from '../../theme/themeContext';
import { fonts } from '../../theme/typography';

export interface InputFrameProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A text input in its frame, which shows focus and errors. */
export function InputFrame({
  label,
  hasError = false,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, frameStyle, isFocused && styles.focused, hasError && styles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        // iOS colours the caret with it. Android paints it behind the text without adding opacity.
        selectionColor={Platform.OS === 'ios' ? colors.accentText : colors.textSelection}
        selectionHandleColor={colors.accentText}
        cursorColor={colors.accentText}
        keyboardAppearance={useActiveColorScheme()}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

/** `frame` also styles fields that open a picker. */
export const useInputStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingTop: spacing.md, textAlignVertical: 'top' },
}));
