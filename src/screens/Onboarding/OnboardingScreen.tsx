import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { useServerState } from '../../hooks/appContext';
import { spacing } from '../../theme/metrics';
import { SpoolIllustration } from './components/SpoolIllustration';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < 700;
  const setDemoMode = useServerState((state) => state.setDemoMode);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top }}
      contentContainerStyle={[
        styles.content,
        { gap: isShort ? spacing.md : spacing.xxl, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <SpoolIllustration />
      <View style={styles.section}>
        <AppText preset="overline" color="accentText">
          {t('common.appName')}
        </AppText>
        <AppText role="heading" preset="recordTitle" style={!isShort && styles.largeTitle}>
          {t('onboarding.title')}
        </AppText>
        <AppText preset={isShort ? 'body' : 'bodyLarge'} color="textSecondary">
          {t('onboarding.message')}
        </AppText>
      </View>
      <View style={styles.section}>
        <Button
          label={t('sync.connectServer')}
          onPress={() => navigation.navigate('ServerSetup')}
        />
        <Button
          variant="secondary"
          label={t('onboarding.tryDemo')}
          onPress={() => void setDemoMode(true)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  section: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  largeTitle: { maxWidth: 310, fontSize: 38, lineHeight: 42 },
});
