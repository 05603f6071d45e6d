/** Text and number inputs bound to the enclosing form. Label and keyboard follow from the name. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type KeyboardTypeOptions, type TextInputProps } from 'react-native';
import {
  NUMBER_RULES,
  TEXT_RULES,
  type NumberInputName,
  type NumberRules,
  type TextInputName,
  type TextRules,
} from '../../domain/inputRules';
import { useFormField } from '../../hooks/useFormField';
import { getFieldLabel } from '../../i18n/recordLabels';
import { TextField, type TextFieldProps } from './TextField';

const TEXT_KEYBOARDS: Record<TextRules['content'], TextInputProps> = {
  name: { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'done' },
  code: { autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'done' },
  prose: { multiline: true },
};

export function getKeyboardType({ sign, isInteger }: NumberRules): KeyboardTypeOptions {
  // The number pads of iOS have no minus key.
  if (sign === 'any') return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return isInteger ? 'number-pad' : 'decimal-pad';
}

interface InputProps<Name> extends Partial<TextFieldProps> {
  name: Name;
  /** The value's path in the form, if it is not `name`. */
  path?: string;
}

function BoundInput({
  name,
  path = name,
  onChangeText,
  ...textField
}: InputProps<string>): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange, onBlur, containerRef, inputRef } = useFormField<string>(path);
  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        ref={inputRef}
        label={getFieldLabel(name, [], t)}
        value={value}
        error={error}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...textField}
      />
    </View>
  );
}

export function FormTextInput(props: InputProps<TextInputName>): ReactElement {
  return <BoundInput {...TEXT_KEYBOARDS[TEXT_RULES[props.name].content]} {...props} />;
}

export function FormNumberInput(props: InputProps<NumberInputName>): ReactElement {
  const rules = NUMBER_RULES[props.name];
  return (
    <BoundInput
      keyboardType={getKeyboardType(rules)}
      unit={rules.unit}
      selectTextOnFocus
      {...props}
    />
  );
}
