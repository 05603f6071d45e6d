import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Touchable, type PressProps } from './Touchable';

export interface ActionTile extends PressProps {
  icon: IconName;
  /** Shown in place of `label` where the label is too long for a tile. */
  text?: string;
}

/** Below this width per tile, in points at the default font size, tiles form two columns. */
const MIN_TILE_WIDTH = 88;
/** Fits the longest word of a label. If two tiles of this width do not fit, each takes a row. */
const MIN_LABEL_WIDTH = 80;

/** A row of actions, the first in the accent colour. */
export function ActionTiles({ tiles }: { tiles: ActionTile[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < tiles.length * MIN_TILE_WIDTH;
  const halfWidth = { flexBasis: '45%', minWidth: MIN_LABEL_WIDTH * fontScale } as const;

  return (
    <View style={[styles.row, hasTwoColumns && styles.wrapped]}>
      {tiles.map(({ icon, text, ...press }, index) => {
        const isPrimary = index === 0 && !press.lock;
        const unlockedColor: ColorRole = isPrimary ? 'onAccent' : 'text';
        const color = press.lock ? 'textMuted' : unlockedColor;
        return (
          <Touchable
            key={press.label}
            {...press}
            style={[styles.tile, isPrimary && styles.primary, hasTwoColumns && halfWidth]}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText preset="label" color={color} style={styles.text}>
              {text ?? press.label}
            </AppText>
            {press.lock && <LockBadge lock={press.lock} inset={spacing.sm} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { textAlign: 'center' },
}));
