import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { NO_COLOR } from '../../domain/color';
import type { FilamentColor } from '../../domain/records';
import { useColors } from '../../theme/themeContext';
import { ColorDisc, DISC_CENTER, DISC_RADIUS, DISC_VIEW_BOX } from './ColorDisc';

const HUB_RADIUS = 17;
const FULL_WINDING_RADIUS = 44;
const HUB_HOLES = [
  { cx: 50, cy: 38 },
  { cx: 39.6, cy: 56 },
  { cx: 60.4, cy: 56 },
];
const GROOVE_RADII = Array.from({ length: 9 }, (_, index) => 21 + index * 3.25);
const FAINT_OPACITY = 0.28;
const ANIMATION = { duration: 350 };

/** The radius at which the wound area is `fraction` of a full spool's. */
function getWindingRadius(fraction: number): number {
  return Math.sqrt(HUB_RADIUS ** 2 + fraction * (FULL_WINDING_RADIUS ** 2 - HUB_RADIUS ** 2));
}

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={DISC_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

interface WindingProps {
  color: FilamentColor;
  fraction: number;
  opacity: number;
}

function Winding({ color, fraction, opacity }: WindingProps): ReactElement {
  const colors = useColors();
  // Grooves would clash with the hatch of a filament without a colour.
  const grooveRadii = color.hexes.length > 0 ? GROOVE_RADII : [];
  // An empty winding shrinks a little further, so that no fringe shows around the hub.
  const scale = (fraction > 0 ? getWindingRadius(fraction) : HUB_RADIUS - 1) / DISC_RADIUS;
  // withTiming skips the animation when the system asks for reduced motion.
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, ANIMATION) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }, scaleStyle]}>
      <Layer>
        <ColorDisc color={color} />
        {grooveRadii.map((radius) => (
          <Circle
            key={radius}
            {...DISC_CENTER}
            r={radius}
            fill="none"
            stroke={colors.gaugeGroove}
            strokeWidth={0.9}
          />
        ))}
        <Circle {...DISC_CENTER} r={49.5} fill="none" stroke={colors.swatchOutline} />
      </Layer>
    </Animated.View>
  );
}

interface SpoolGaugeProps {
  size: number;
  color: FilamentColor;
  /** 0–1, or `null` for an unknown level, which is drawn as a faint full winding. */
  fraction: number | null;
  /** A level drawn faintly behind `fraction`. */
  previousFraction?: number;
  /** The text equivalent. Without one the gauge is decorative. */
  label?: string;
}

/** A spool seen face-on, whose wound area is the remaining fraction. */
export function SpoolGauge({
  size,
  color,
  fraction,
  previousFraction,
  label,
}: SpoolGaugeProps): ReactElement {
  const colors = useColors();
  const outline = { stroke: colors.borderStrong, strokeWidth: 0.8 };
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps} style={{ width: size, height: size }}>
      <Layer>
        <Circle {...DISC_CENTER} r={49.5} fill={colors.surfaceRaised} {...outline} />
        <Circle
          {...DISC_CENTER}
          r={45.5}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={0.6}
          strokeDasharray="1.2 2"
        />
      </Layer>
      {previousFraction !== undefined && (
        <Winding color={color} fraction={previousFraction} opacity={FAINT_OPACITY} />
      )}
      <Winding
        color={color}
        fraction={fraction ?? 1}
        opacity={fraction === null ? FAINT_OPACITY : 1}
      />
      <Layer>
        <Circle {...DISC_CENTER} r={HUB_RADIUS} fill={colors.gaugeHub} {...outline} />
        <Circle {...DISC_CENTER} r={7.5} fill={colors.background} {...outline} />
        {HUB_HOLES.map((hole) => (
          <Circle key={hole.cx} {...hole} r={1.6} fill={colors.background} />
        ))}
      </Layer>
    </View>
  );
}

export function EmptySpoolGauge({ size }: { size: number }): ReactElement {
  return <SpoolGauge size={size} color={NO_COLOR} fraction={0} />;
}
