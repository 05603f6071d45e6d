import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { MIN_ROW_HEIGHT, spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { AppText } from '../controls/AppText';
import { Badge } from '../controls/Badge';
import { Touchable, type PressProps } from '../controls/Touchable';

interface RecordRowProps extends PressProps {
  leading: ReactNode;
  title: string;
  badge?: string | null;
  /** One line of metadata. */
  subtitle: ReactNode;
  /** A further line under the metadata. */
  footnote?: ReactNode;
  /** Shown at the end of the row, or under the texts with large text. */
  figures?: ReactNode;
  /** A mark at the end of the row. */
  trailing?: ReactNode;
  role?: Role;
  isChecked?: boolean;
}

/** The layout of a spool, filament, manufacturer or location row. `label` is its whole sentence. */
export function RecordRow({
  leading,
  title,
  badge,
  subtitle,
  footnote,
  figures,
  trailing,
  ...press
}: RecordRowProps): ReactElement {
  const { isNarrow, isStacked } = useLayoutMode();
  const lineCount = isStacked ? 2 : 1;
  return (
    <Touchable {...press} style={[styles.row, isNarrow && styles.narrowRow]}>
      {leading}
      <View style={styles.texts}>
        <View style={[styles.titleLine, isStacked && styles.wrapped]}>
          <AppText preset="rowTitle" numberOfLines={lineCount} style={styles.title}>
            {title}
          </AppText>
          {badge ? (
            <View style={isStacked ? styles.stackedBadge : styles.badge}>
              <Badge text={badge} />
            </View>
          ) : null}
        </View>
        <AppText preset="caption" color="textMuted" numberOfLines={lineCount}>
          {subtitle}
        </AppText>
        {footnote}
        {figures && isStacked ? <View style={styles.stackedFigures}>{figures}</View> : null}
      </View>
      {figures && !isStacked ? <View style={styles.figures}>{figures}</View> : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowRow: { gap: spacing.sm },
  stackedFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  figures: { alignItems: 'flex-end' },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  badge: { maxWidth: '45%' },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.xxs },
  stackedBadge: { maxWidth: '100%' },
});
