import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import type { Detail } from './DetailRow';

/** Labelled figures side by side. They wrap when space runs out; a missing value shows a dash. */
export function StatGrid({ stats }: { stats: Detail[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value ?? t('records.status.unknown')}`}
          style={styles.stat}
        >
          <AppText preset="caption" color="textMuted" numberOfLines={1}>
            {label}
          </AppText>
          <AppText preset="figure" color={value === null ? 'textMuted' : 'text'}>
            {value ?? '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, maxWidth: '100%' },
});
