import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getExtraNumberRules, type ExtraInput } from '../../domain/extraInput';
import type { ExtraFieldDefinition, ExtraFieldType } from '../../domain/records';
import { parseTimestamp } from '../../domain/timestamp';
import { useFormField, type FormField } from '../../hooks/useFormField';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { Chip, ChipGroup } from '../controls/Chip';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Card } from '../layout/Card';
import { DateField } from './DateField';
import { FieldLayout } from './FieldLayout';
import { getKeyboardType } from './FormInputs';
import { InputFrame } from './InputFrame';
import { TextField } from './TextField';

interface ControlProps extends Omit<FormField<ExtraInput>, 'containerRef'> {
  definition: ExtraFieldDefinition;
}

function TypedControl({
  definition,
  value,
  error,
  onChange,
  onBlur,
  inputRef,
}: ControlProps): ReactElement {
  const isText = definition.type === 'text';
  return (
    <TextField
      ref={inputRef}
      label={definition.name}
      unit={definition.unit ?? undefined}
      keyboardType={isText ? 'default' : getKeyboardType(getExtraNumberRules(definition))}
      // On an iOS number pad a return key type adds a toolbar with an untranslated button.
      returnKeyType={isText ? 'done' : undefined}
      value={value[0] ?? ''}
      error={error}
      onBlur={onBlur}
      onChangeText={(text) => onChange(text === '' ? [] : [text])}
    />
  );
}

function RangeControl({ definition, value, error, onChange, onBlur }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const [lowerText = '', upperText = ''] = value;
  const renderBound = (
    boundLabel: string,
    text: string,
    onChangeText: (text: string) => void,
  ): ReactElement => (
    <InputFrame
      label={`${definition.name}, ${boundLabel}`}
      placeholder={boundLabel}
      accessibilityHint={error ?? definition.unit ?? undefined}
      keyboardType={getKeyboardType(getExtraNumberRules(definition))}
      value={text}
      hasError={error !== undefined}
      onBlur={onBlur}
      onChangeText={onChangeText}
      frameStyle={styles.bound}
      trailing={
        <AppText color="textMuted" numberOfLines={1} aria-hidden style={styles.unit}>
          {definition.unit}
        </AppText>
      }
    />
  );
  return (
    <FieldLayout label={definition.name} error={error}>
      <View style={styles.range}>
        {renderBound(t('forms.from'), lowerText, (text) => onChange([text, upperText]))}
        <AppText color="textMuted" aria-hidden>
          –
        </AppText>
        {renderBound(t('forms.to'), upperText, (text) => onChange([lowerText, text]))}
      </View>
    </FieldLayout>
  );
}

function DateControl({ definition, value, error, onChange }: ControlProps): ReactElement {
  return (
    <DateField
      label={definition.name}
      value={parseTimestamp(value[0])}
      error={error}
      onChange={(timestamp) =>
        onChange(timestamp === null ? [] : [new Date(timestamp).toISOString()])
      }
    />
  );
}

/** Not a switch, which could not tell "no" from a missing value. */
function BooleanControl({ definition, value, error, onChange }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const segments = [
    { value: '', text: t('forms.notSet') },
    { value: 'false', text: t('common.no') },
    { value: 'true', text: t('common.yes') },
  ].map((segment) => ({ ...segment, label: `${definition.name}, ${segment.text}` }));
  return (
    <FieldLayout label={definition.name} error={error}>
      <SegmentedControl
        label={definition.name}
        segments={segments}
        value={value[0] ?? ''}
        onChange={(text) => onChange(text === '' ? [] : [text])}
      />
    </FieldLayout>
  );
}

function ChoiceControl({ definition, value, error, onChange }: ControlProps): ReactElement {
  function toggleChoice(choice: string): void {
    if (value.includes(choice)) onChange(value.filter((selected) => selected !== choice));
    else onChange(definition.isMultiChoice ? [...value, choice] : [choice]);
  }
  return (
    <FieldLayout label={definition.name} error={error}>
      <ChipGroup>
        {[...new Set([...definition.choices, ...value])].map((choice) => (
          <Chip
            key={choice}
            label={`${definition.name}, ${choice}`}
            text={choice}
            isChecked={value.includes(choice)}
            onPress={() => toggleChoice(choice)}
          />
        ))}
      </ChipGroup>
    </FieldLayout>
  );
}

const CONTROLS: Record<ExtraFieldType, (props: ControlProps) => ReactElement> = {
  text: TypedControl,
  integer: TypedControl,
  float: TypedControl,
  integer_range: RangeControl,
  float_range: RangeControl,
  datetime: DateControl,
  boolean: BooleanControl,
  choice: ChoiceControl,
};

function ExtraField({
  definition,
  index,
}: {
  definition: ExtraFieldDefinition;
  index: number;
}): ReactElement {
  // Addressed by index, because a key is the user's text and a form path is interpreted.
  const { containerRef, ...field } = useFormField<ExtraInput>(`extra.${index}`);
  const Control = CONTROLS[definition.type];
  return (
    <View ref={containerRef} collapsable={false}>
      <Control definition={definition} {...field} />
    </View>
  );
}

export function ExtraFieldsCard({
  definitions,
}: {
  definitions: ExtraFieldDefinition[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (definitions.length === 0) return null;
  return (
    <Card title={t('forms.extraFields')}>
      {definitions.map((definition, index) => (
        <ExtraField key={definition.key} definition={definition} index={index} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bound: { flex: 1 },
  unit: { maxWidth: '40%' },
});
