import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/forms/TextField';
import type { HeaderField } from '../../../domain/serverDraft';
import { spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeContext';
import type { ServerDraftForm } from '../hooks/useServerDraft';

/** Keeps the keyboard and password managers from changing or learning the text. */
export const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

interface HeaderFieldsProps {
  field: HeaderField;
  index: number;
  form: ServerDraftForm;
}

/** The name and the value of one header. From the second header on, labels are numbered. */
export function HeaderFields({ field, index, form }: HeaderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const addNumber = (label: string): string =>
    index === 0 ? label : t('serverSetup.numberedLabel', { label, number: index + 1 });
  const isRemovable = form.headerFields.length > 1 || field.value !== '';

  return (
    <View style={[styles.fields, index > 0 && styles.divided]}>
      <TextField
        {...VERBATIM_INPUT}
        label={addNumber(t('serverSetup.headerName'))}
        value={field.name}
        error={field.nameError && t(`serverSetup.nameErrors.${field.nameError}`)}
        onChangeText={(name) => form.setHeaderName(field, name)}
        trailing={
          isRemovable && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={addNumber(t('serverSetup.removeHeader'))}
              onPress={() => form.removeHeader(field)}
              style={styles.fieldButton}
            />
          )
        }
      />
      <TextField
        {...VERBATIM_INPUT}
        label={addNumber(t('serverSetup.headerValue'))}
        placeholder={index === 0 ? t('serverSetup.headerValueExample') : undefined}
        value={field.value}
        secureTextEntry={!isRevealed}
        error={field.valueError && t(`serverSetup.valueErrors.${field.valueError}`)}
        help={
          field.isWithheld ? t('serverSetup.withheld', { origin: field.boundOrigin }) : undefined
        }
        onChangeText={(value) => form.setHeaderValue(field, value)}
        trailing={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            label={addNumber(t(isRevealed ? 'serverSetup.hideValue' : 'serverSetup.showValue'))}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.fieldButton}
          />
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fields: { gap: spacing.md },
  divided: {
    marginTop: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fieldButton: { marginRight: -spacing.sm },
}));
