import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { CONTROL_HEIGHT, MIN_ROW_HEIGHT, radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/themeContext';
import { Card, RowGroup } from './Card';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  const borderRadius = width === height ? radii.pill : radii.chip;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

/** Stands in for a card of rows while they load. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '60%' : '45%'} height={14} />
              <SkeletonBlock width="80%" height={10} />
            </View>
            <SkeletonBlock width={56} height={18} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

/** Stands in for a card of labelled fields while a form loads. */
export function SkeletonFields({ fieldCount }: { fieldCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {Array.from({ length: fieldCount }, (_, index) => (
          <View key={index} style={styles.field}>
            <SkeletonBlock width={index % 2 === 0 ? 72 : 104} height={12} />
            <SkeletonBlock width="100%" height={CONTROL_HEIGHT} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  field: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
