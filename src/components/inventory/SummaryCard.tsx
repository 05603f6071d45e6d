import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { AppText } from '../controls/AppText';
import { Card } from '../layout/Card';
import type { Detail } from '../layout/DetailRow';
import { StatGrid } from '../layout/StatGrid';
import { WeightFigure } from './WeightFigure';

const MAX_DRAWING_SIZE = 156;
const DRAWING_WIDTH_RATIO = 0.37;
/** Longer figures, such as "1,000.5 g", do not fit beside the drawing at the large size. */
const MAX_LARGE_FIGURE_LENGTH = 7;

interface SummaryCardProps {
  /** Makes the drawing and the figures one element for screen readers. */
  label?: string;
  renderDrawing(size: number): ReactElement;
  overline: string;
  /** A formatted weight, or `null` if it is unknown. */
  weight: string | null;
  caption: string;
  /** Shown under the caption. */
  children?: ReactNode;
  stats: Detail[];
}

/** The top card of a record's screen: a drawing beside one large weight, above further figures. */
export function SummaryCard({
  label,
  renderDrawing,
  overline,
  weight,
  caption,
  children,
  stats,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { isNarrow, isStacked } = useLayoutMode();
  const figure = weight ?? '–';
  const isLargeFigure = isStacked || (!isNarrow && figure.length <= MAX_LARGE_FIGURE_LENGTH);

  return (
    <Card>
      <View
        accessible={label !== undefined}
        aria-label={label}
        style={isStacked ? styles.stacked : styles.sideBySide}
      >
        {renderDrawing(Math.min(MAX_DRAWING_SIZE, width * DRAWING_WIDTH_RATIO))}
        <View style={[styles.figures, !isStacked && styles.fill]}>
          <AppText preset="overline" color="textMuted">
            {overline}
          </AppText>
          <WeightFigure
            preset={isLargeFigure ? 'figureLarge' : 'figureMedium'}
            text={figure}
            color={weight === null ? 'textMuted' : undefined}
          />
          <AppText color="textMuted" style={styles.caption}>
            {caption}
          </AppText>
          {children}
        </View>
      </View>
      {stats.length > 0 && (
        <View style={styles.stats}>
          <StatGrid stats={stats} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stacked: { gap: spacing.md },
  figures: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  caption: { marginBottom: 6 },
  stats: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
