import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { SpoolGauge } from '../../components/drawings/SpoolGauge';
import { Notice } from '../../components/layout/Notice';
import { ILLUSTRATION_COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AbilityList } from './components/AbilityList';
import { PurchaseControls } from './components/PurchaseControls';
import { usePaywall } from './hooks/usePaywall';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < 360;
  const paywall = usePaywall();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.header}>
          <SpoolGauge size={isNarrow ? 72 : 100} color={ILLUSTRATION_COLORS.amber} fraction={1} />
          <View style={styles.titles}>
            <AppText preset="overline" color="accentText">
              {t('paywall.productName')}
            </AppText>
            <AppText role="heading" preset={isNarrow ? 'heading' : 'recordTitle'}>
              {t('paywall.title')}
            </AppText>
          </View>
        </View>
        <AbilityList />
        {paywall.status === 'active' ? (
          <View style={styles.confirmation}>
            <Notice tone="success" title={t('paywall.alreadyPro')} detail={paywall.statusDetail} />
            <Button label={t('common.done')} onPress={paywall.resumeWrite} />
          </View>
        ) : (
          <PurchaseControls paywall={paywall} />
        )}
      </ScrollView>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + spacing.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: MIN_TOUCH_SIZE,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: spacing.xs },
  confirmation: { gap: spacing.md, marginTop: 'auto' },
  closeButton: { position: 'absolute', right: spacing.lg },
});
