import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { DateField } from '../../../components/forms/DateField';
import { FieldError } from '../../../components/forms/FieldLayout';
import { FormNumberInput } from '../../../components/forms/FormInputs';
import { PickerField } from '../../../components/forms/PickerField';
import { LocationPickerSheet } from '../../../components/inventory/LocationPickerSheet';
import { RowGroup } from '../../../components/layout/Card';
import { MAX_SPOOL_QUANTITY } from '../../../domain/inputRules';
import { useFormField } from '../../../hooks/useFormField';
import { spacing } from '../../../theme/metrics';
import type { SpoolValues } from '../spoolSchema';

export function LocationField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange, containerRef } = useFormField<string | null>('location');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        ref={containerRef}
        label={t('records.field.location')}
        text={value}
        placeholder={t('records.noLocation')}
        error={error}
        leading={<Icon name="location-outline" color="textMuted" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LocationPickerSheet
          title={t('records.field.location')}
          selectedName={value}
          onSelect={(name) => {
            onChange(name);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** `quantity` is the typed value, or 1 while that is invalid. */
export function QuantityField({ quantity }: { quantity: number }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<SpoolValues>();
  const setQuantity = (value: number): void =>
    setValue('quantity', String(value), { shouldDirty: true, shouldValidate: true });
  return (
    <FormNumberInput
      name="quantity"
      label={t('forms.spool.quantity')}
      frameStyle={styles.stepper}
      style={styles.quantity}
      leading={
        <IconButton
          icon="remove"
          label={t('forms.spool.fewer')}
          isDisabled={quantity === 1}
          onPress={() => setQuantity(quantity - 1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label={t('forms.spool.more')}
          isDisabled={quantity === MAX_SPOOL_QUANTITY}
          onPress={() => setQuantity(quantity + 1)}
        />
      }
    />
  );
}

export function UsageDateField({ name }: { name: 'firstUsedAt' | 'lastUsedAt' }): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange, containerRef } = useFormField<number | null>(name);
  return (
    <View ref={containerRef} collapsable={false}>
      <DateField
        label={t(`records.field.${name}`)}
        value={value}
        error={error}
        onChange={onChange}
      />
    </View>
  );
}

export function ArchivedField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange, containerRef } = useFormField<boolean>('archived');
  return (
    <View ref={containerRef} collapsable={false} style={styles.archived}>
      <RowGroup>
        <SwitchRow
          icon="archive-outline"
          label={t('records.field.archived')}
          detail={t('forms.spool.archivedDetail')}
          isOn={value}
          onChange={onChange}
        />
      </RowGroup>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
  quantity: { textAlign: 'center' },
  archived: { gap: spacing.xs },
});
