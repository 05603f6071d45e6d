import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/themeContext';

const BAR_HEIGHT = 5;

interface LevelBarProps {
  /** 0–1. */
  fraction: number;
  color: ColorRole;
}

export function LevelBar({ fraction, color }: LevelBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && (
        <View
          testID="level-bar"
          style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
}));
