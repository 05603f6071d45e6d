import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Card, SectionTitle } from '../../../components/layout/Card';
import { LANGUAGES, THEME_PREFERENCES } from '../../../domain/settings';
import { useSetting, useStores } from '../../../hooks/appContext';
import { spacing } from '../../../theme/metrics';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <Card title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.appearance')}
        segments={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={useSetting('theme')}
        onChange={(theme) => settings.setState({ theme })}
      />
      <SectionTitle style={styles.secondTitle}>{t('settings.language')}</SectionTitle>
      <SegmentedControl
        label={t('settings.language')}
        segments={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={useSetting('language')}
        onChange={(language) => settings.setState({ language })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ secondTitle: { marginTop: spacing.xs } });
