import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listColors } from '../../domain/catalogStock';
import type { SpoolEntry } from '../../domain/entries';
import type { FilamentColor } from '../../domain/records';
import { groupStock } from '../../domain/stockSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { EmptySpoolGauge, SpoolGauge } from '../drawings/SpoolGauge';
import { ColorStrip } from './ColorStrip';
import { StockSummaryCard } from './StockSummaryCard';

const MAX_MATERIAL_COUNT = 4;

/** Size and position of each spool as shares of the drawing, front first, by number of spools. */
const CLUSTER_LAYOUTS = [
  [{ scale: 1, left: 0, top: 0 }],
  [
    { scale: 0.72, left: 0, top: 0.28 },
    { scale: 0.6, left: 0.4, top: 0 },
  ],
  [
    { scale: 0.68, left: 0.16, top: 0.32 },
    { scale: 0.54, left: 0, top: 0.04 },
    { scale: 0.54, left: 0.46, top: 0 },
  ],
];

/** Overlapping spools in the first of `colors`. */
function SpoolCluster({ colors, size }: { colors: FilamentColor[]; size: number }): ReactElement {
  const layout = CLUSTER_LAYOUTS[Math.min(colors.length, CLUSTER_LAYOUTS.length) - 1];
  if (!layout) return <EmptySpoolGauge size={size} />;
  return (
    <View style={{ width: size, height: size }}>
      {layout.map(({ scale, left, top }, index) => {
        const color = colors[index];
        const position = { left: left * size, top: top * size, zIndex: layout.length - index };
        return (
          <View key={index} style={[styles.spool, position]}>
            {color && <SpoolGauge size={scale * size} color={color} fraction={1} />}
          </View>
        );
      })}
    </View>
  );
}

/** The stock of a manufacturer or location: its weight, colours and heaviest materials. */
export function GroupSummaryCard({ activeSpools }: { activeSpools: SpoolEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { isNarrow } = useLayoutMode();
  const colors = listColors(activeSpools);
  const materials = groupStock(activeSpools, (entry) => entry.materialKey)
    .filter(({ weightG }) => weightG > 0)
    .slice(0, MAX_MATERIAL_COUNT);

  return (
    <StockSummaryCard
      activeSpools={activeSpools}
      renderDrawing={(size) => <SpoolCluster colors={colors} size={size} />}
      note={colors.length > 0 ? t('catalog.colorCount', { count: colors.length }) : null}
      stats={materials.map(({ key, weightG }) => ({
        label: key ?? t('records.noMaterial'),
        value: formatWeight(weightG),
      }))}
    >
      <ColorStrip colors={colors} size={18} maxCount={isNarrow ? 8 : 13} />
    </StockSummaryCard>
  );
}

const styles = StyleSheet.create({ spool: { position: 'absolute' } });
