import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';

export interface Detail {
  label: string;
  /** A detail without a value is not shown. */
  value: string | null;
}

function DetailRow({ label, value }: Detail): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText preset="bodyStrong" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

/** Returns one label-and-value row per detail that has a value, as children for a `RowGroup`. */
export function renderDetailRows(details: Detail[]): ReactElement[] {
  return details
    .map((detail, index) => ({ ...detail, index }))
    .filter(({ value }) => value !== null)
    .map(({ index, ...detail }) => <DetailRow key={index} {...detail} />);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  value: { maxWidth: '100%' },
});
