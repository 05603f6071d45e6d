import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { TextButton } from '../../components/controls/TextButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Card, RowGroup } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/StackHeader';
import { ConfirmSheet } from '../../components/overlays/ConfirmSheet';
import { useServerState } from '../../hooks/appContext';
import { spacing } from '../../theme/metrics';
import { HeaderFields, VERBATIM_INPUT } from './components/HeaderFields';
import { SetupFooter } from './components/SetupFooter';
import { useServerConnection } from './hooks/useServerConnection';
import { useServerDraft } from './hooks/useServerDraft';

/** Has no session on first launch. Saving starts a new session, which opens the Dashboard. */
export function ServerSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const isEditing = useServerState((state) => state.connection !== null);
  const { result, runningAction, serverChange, runAction, discardResult } = useServerConnection();
  const form = useServerDraft(discardResult);
  const addressRef = useRef<TextInput>(null);

  function submitForm(action: 'test' | 'save'): void {
    const address = form.submit();
    if (address) {
      Keyboard.dismiss();
      void runAction(action, address);
    } else if (form.hostname === null) {
      addressRef.current?.focus();
    }
  }

  return (
    <FormScreen
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <SetupFooter
          result={result}
          runningAction={runningAction}
          onTest={() => submitForm('test')}
          onSave={() => submitForm('save')}
        />
      }
    >
      <StackHeader title={t(isEditing ? 'serverSetup.editTitle' : 'sync.connectServer')} />
      <RowGroup>
        <TextField
          {...VERBATIM_INPUT}
          ref={addressRef}
          label={t('serverSetup.address')}
          placeholder={t('serverSetup.addressExample')}
          help={t('serverSetup.addressHelp')}
          error={form.addressError && t(`serverSetup.addressErrors.${form.addressError}`)}
          value={form.addressText}
          keyboardType="url"
          returnKeyType="go"
          onChangeText={form.setAddressText}
          onSubmitEditing={() => submitForm('test')}
          containerStyle={styles.address}
        />

        <SwitchRow
          label={t('serverSetup.trust')}
          detail={t('serverSetup.trustDetail')}
          isOn={form.isTrusted}
          onChange={form.setTrusted}
        />
      </RowGroup>
      <Card title={t('serverSetup.token')} style={styles.tokenCard}>
        <AppText preset="caption" color="textMuted">
          {t('serverSetup.tokenHelp')}
        </AppText>
        {form.headerFields.map((field, index) => (
          <HeaderFields key={field.id} field={field} index={index} form={form} />
        ))}
        <TextButton label={t('serverSetup.addHeader')} onPress={form.addHeader} />
      </Card>
      {serverChange && (
        <ConfirmSheet
          title={t('serverSetup.change.title')}
          message={t('serverSetup.change.message', { address: serverChange.previousUrl })}
          confirm={{
            label: t('serverSetup.change.confirm'),
            isBusy: runningAction === 'save',
            onPress: serverChange.confirm,
          }}
          onClose={serverChange.cancel}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  address: { padding: spacing.lg },
  tokenCard: { paddingBottom: spacing.sm },
});
