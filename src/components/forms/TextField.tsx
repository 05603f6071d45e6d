import type { ReactElement } from 'react';
import { AppText } from '../controls/AppText';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { InputFrame, type InputFrameProps } from './InputFrame';

export interface TextFieldProps extends FieldLayoutProps, Omit<InputFrameProps, 'hasError'> {
  unit?: string;
}

export function TextField({
  label,
  error,
  help,
  containerStyle,
  unit,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <FieldLayout label={label} error={error} help={help} containerStyle={containerStyle}>
      <InputFrame
        label={label}
        hasError={Boolean(error)}
        accessibilityHint={error ?? unit}
        trailing={
          unit ? (
            <AppText color="textMuted" aria-hidden>
              {unit}
            </AppText>
          ) : undefined
        }
        {...input}
      />
    </FieldLayout>
  );
}
