import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { useActiveColorScheme } from '../../theme/themeContext';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  /** Epoch milliseconds. */
  value: number | null;
  error?: string;
  onChange(value: number | null): void;
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { formatDateTime, locale } = useFormatters();
  const colorScheme = useActiveColorScheme();
  /** `null` while the picker is closed. An empty field's picker starts at this time. */
  const [openedAt, setOpenedAt] = useState<number | null>(null);

  function setValueAndClose(newValue: number | null): void {
    setOpenedAt(null);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        label={label}
        text={value === null ? null : formatDateTime(value)}
        placeholder={t('forms.notSet')}
        error={error}
        onPress={() => setOpenedAt(openedAt === null ? Date.now() : null)}
        action={
          value === null ? (
            <TextButton
              label={t('forms.setToNow', { label })}
              text={t('forms.now')}
              onPress={() => setValueAndClose(Date.now())}
              style={styles.nowButton}
            />
          ) : (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('forms.clear', { label })}
              onPress={() => setValueAndClose(null)}
            />
          )
        }
      />
      {openedAt !== null && (
        <View style={styles.picker}>
          <DateTimePicker
            value={value ?? openedAt}
            locale={locale}
            colorScheme={colorScheme}
            onChange={onChange}
            onClose={() => setOpenedAt(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nowButton: { paddingHorizontal: spacing.md },
  // The inline calendar of iOS needs the card's whole width.
  picker: { alignItems: 'center', marginHorizontal: -spacing.lg, marginTop: spacing.sm },
});
