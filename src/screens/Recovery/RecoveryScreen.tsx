import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDependencies } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { THEME_COLORS } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/themeContext';

/** Uses no store, since loading the stores may be what failed. */
export function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => device.hideSplashScreen(), [device]);
  useAnnouncement(t('errors.recovery.title'));

  return (
    <ColorSchemeContext value={colorScheme}>
      <SafeAreaView style={{ flex: 1, backgroundColor: THEME_COLORS[colorScheme].background }}>
        <ScrollContent>
          <EmptyState title={t('errors.recovery.title')} message={t('errors.recovery.message')}>
            <Button icon="refresh" label={t('errors.recovery.restart')} onPress={onRestart} />
          </EmptyState>
        </ScrollContent>
      </SafeAreaView>
    </ColorSchemeContext>
  );
}
