import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/layout/Notice';
import { describeDetection } from '../../../i18n/describeDetection';
import { spacing } from '../../../theme/metrics';
import type { ServerConnectionFlow } from '../hooks/useServerConnection';

interface SetupFooterProps extends Pick<ServerConnectionFlow, 'result' | 'runningAction'> {
  onTest(): void;
  onSave(): void;
}

/** The result sits beside the buttons, so it is in view however far the form is scrolled. */
export function SetupFooter({
  result,
  runningAction,
  onTest,
  onSave,
}: SetupFooterProps): ReactElement {
  const { t } = useTranslation();
  const message = result && describeDetection(result, t);
  return (
    <>
      {message && (
        <ScrollView alwaysBounceVertical={false} style={styles.result}>
          <Notice tone={message.kind} title={message.title} detail={message.detail} />
        </ScrollView>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('serverSetup.test')}
          isBusy={runningAction === 'test'}
          isDisabled={runningAction === 'save'}
          onPress={onTest}
          style={styles.button}
        />
        <Button
          label={t('common.save')}
          isBusy={runningAction === 'save'}
          onPress={onSave}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 0, maxHeight: 170 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
