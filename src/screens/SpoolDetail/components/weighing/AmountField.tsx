import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../../components/forms/FieldLayout';
import { InputFrame, type InputFrameProps } from '../../../../components/forms/InputFrame';
import { spacing } from '../../../../theme/metrics';
import { fonts } from '../../../../theme/typography';

/** The large number field at the top of the usage and measure sheets. */
export function AmountField({
  error,
  ...input
}: InputFrameProps & { error: string | null }): ReactElement {
  return (
    <View style={styles.field}>
      <InputFrame
        keyboardType="decimal-pad"
        placeholder={String(0)}
        maxFontSizeMultiplier={1.3}
        hasError={error !== null}
        frameStyle={styles.frame}
        style={styles.input}
        {...input}
      />
      {error !== null && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { minHeight: 64, borderWidth: 2, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  input: { fontFamily: fonts.display, fontSize: 34 },
});
