import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { SpoolGauge } from '../../components/drawings/SpoolGauge';
import { DrawingRow } from '../../components/layout/DrawingRow';
import { Notice } from '../../components/layout/Notice';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import { ILLUSTRATION_COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { AbilityList } from './components/AbilityList';
import { PurchaseControls } from './components/PurchaseControls';
import { usePaywall } from './hooks/usePaywall';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { isNarrow } = useLayoutMode();
  const handleFooterLayout = useBottomBarLayout();
  const paywall = usePaywall();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <DrawingRow
          isDecorative
          drawing={
            <SpoolGauge size={isNarrow ? 72 : 100} color={ILLUSTRATION_COLORS.amber} fraction={1} />
          }
        >
          <AppText preset="overline" color="accentText">
            {t('paywall.productName')}
          </AppText>
          <AppText role="heading" preset={isNarrow ? 'heading' : 'recordTitle'}>
            {t('paywall.title')}
          </AppText>
        </DrawingRow>
        <AbilityList />
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={handleFooterLayout}
        style={styles.footer}
        contentContainerStyle={[styles.controls, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {paywall.status === 'active' ? (
          <>
            <Notice tone="success" title={t('paywall.alreadyPro')} detail={paywall.statusDetail} />
            <Button label={t('common.done')} onPress={paywall.resumeWrite} />
          </>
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

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: MIN_TOUCH_SIZE,
    paddingBottom: spacing.md,
  },
  // Scrolls only when large text makes the controls taller than `maxHeight`.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '70%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  closeButton: { position: 'absolute', right: spacing.lg },
}));
