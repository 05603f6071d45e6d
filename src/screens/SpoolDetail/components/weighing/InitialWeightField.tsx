import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../../components/forms/TextField';
import type { NumberInput } from '../../hooks/useNumberInput';

export function InitialWeightField({
  input,
  ref,
}: {
  input: NumberInput;
  ref?: Ref<TextInput>;
}): ReactElement {
  const { t } = useTranslation();
  const isPositive = input.value !== null && input.value > 0;
  return (
    <TextField
      ref={ref}
      label={t('records.field.initialWeightG')}
      help={t('weighing.initialHelp')}
      unit="g"
      keyboardType="decimal-pad"
      {...input.getFieldProps(isPositive ? null : t('weighing.initialRequired'))}
    />
  );
}
