import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/controls/AppText';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { renderDetailRows } from '../../components/layout/DetailRow';
import { TabScreen } from '../../components/layout/TabScreen';
import { useDependencies, useServerState, useSession } from '../../hooks/appContext';
import { useStorageFailureToast } from '../../hooks/useStorageFailureToast';
import { spacing } from '../../theme/metrics';
import { DisplaySection } from './components/DisplaySection';
import { ServerSection } from './components/ServerSection';
import { SubscriptionSection } from './components/SubscriptionSection';
import { ThresholdSection } from './components/ThresholdSection';

/** Keeps the line under the threshold field in view above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 72;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { isDemo } = useSession();
  const setDemoMode = useServerState((state) => state.setDemoMode);
  const showStorageFailure = useStorageFailureToast();

  return (
    <TabScreen
      overline={t(isDemo ? 'sync.demo' : 'common.appName')}
      title={t('common.tabs.Settings')}
    >
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <ServerSection />
        <DisplaySection />
        <ThresholdSection />
        <SubscriptionSection />
        <RowGroup>
          <SwitchRow
            icon="flask-outline"
            label={t('settings.demo')}
            detail={t('settings.demoDetail')}
            isOn={isDemo}
            onChange={(isOn) => void setDemoMode(isOn).catch(showStorageFailure)}
          />
        </RowGroup>
        <RowGroup title={t('settings.about')}>
          {renderDetailRows([{ label: t('settings.appVersion'), value: device.appVersion }])}
          <View accessible style={styles.privacy}>
            <AppText preset="bodyStrong">{t('settings.privacy')}</AppText>
            <AppText color="textSecondary">{t('settings.privacyStatement')}</AppText>
          </View>
        </RowGroup>
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  privacy: { gap: spacing.xs, padding: spacing.lg },
});
