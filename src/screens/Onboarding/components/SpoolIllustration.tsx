import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { ILLUSTRATION_COLORS } from '../../../theme/colors';

const MAX_SCALE = 1.2;
const CANVAS = { width: 390, height: 370 };

/** Back to front. `x` and `y` are the offset of a spool's centre from the centre of `CANVAS`. */
const SPOOLS = [
  { color: ILLUSTRATION_COLORS.teal, fraction: 0.35, size: 168, x: -144, y: 72 },
  { color: ILLUSTRATION_COLORS.tricolor, fraction: 1, size: 140, x: 152, y: -100 },
  { color: ILLUSTRATION_COLORS.sunset, fraction: 0.8, size: 254, x: 16, y: 40 },
];

/** Three spools that scale to the space that the text leaves. */
export function SpoolIllustration(): ReactElement {
  const [scale, setScale] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height, MAX_SCALE))
      }
    >
      {SPOOLS.map(({ size, x, y, ...gauge }) => (
        <View
          key={x}
          style={[
            styles.spool,
            { transform: [{ translateX: x * scale }, { translateY: y * scale }] },
          ]}
        >
          <SpoolGauge {...gauge} size={size * scale} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  spool: { position: 'absolute' },
});
