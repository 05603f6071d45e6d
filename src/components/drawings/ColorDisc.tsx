import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { parseRgba } from '../../domain/color';
import type { FilamentColor } from '../../domain/records';
import { useColors } from '../../theme/themeContext';

/** Discs are drawn in a square view box with this radius. */
export const DISC_RADIUS = 50;
export const DISC_VIEW_BOX = '0 0 100 100';
export const DISC_CENTER = { cx: DISC_RADIUS, cy: DISC_RADIUS };

const getRgb = (hex: string): string => `#${hex.slice(0, 6)}`;
const getOpacity = (hex: string): number => parseRgba(hex).alpha / 255;

function getSlicePath(index: number, sliceCount: number): string {
  const getPoint = (boundary: number): string => {
    const angle = (2 * Math.PI * boundary) / sliceCount;
    return `${DISC_RADIUS * (1 + Math.sin(angle))} ${DISC_RADIUS * (1 - Math.cos(angle))}`;
  };
  const center = `${DISC_RADIUS} ${DISC_RADIUS}`;
  return `M${center} L${getPoint(index)} A${center} 0 0 1 ${getPoint(index + 1)} Z`;
}

function Disc({ fill, opacity }: { fill: string; opacity?: number }): ReactElement {
  return <Circle {...DISC_CENTER} r={DISC_RADIUS} fill={fill} fillOpacity={opacity} />;
}

function Hatch(): ReactElement {
  const id = useId();
  const colors = useColors();
  return (
    <>
      <Defs>
        <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
          <Rect width={16} height={16} fill={colors.surfaceRaised} />
          <Path
            d="M-4 4 L4 -4 M0 16 L16 0 M12 20 L20 12"
            stroke={colors.neutralFill}
            strokeWidth={3}
          />
        </Pattern>
      </Defs>
      <Disc fill={`url(#${id})`} />
    </>
  );
}

function Checkerboard(): ReactElement {
  const id = useId();
  const colors = useColors();
  return (
    <>
      <Defs>
        <Pattern id={id} width={25} height={25} patternUnits="userSpaceOnUse">
          <Rect width={25} height={25} fill={colors.checkerLight} />
          <Path d="M0 0 H12.5 V25 H25 V12.5 H0 Z" fill={colors.checkerDark} />
        </Pattern>
      </Defs>
      <Disc fill={`url(#${id})`} />
    </>
  );
}

function Gradient({ hexes }: { hexes: string[] }): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {hexes.map((hex, index) => (
            <Stop
              key={index}
              offset={index / (hexes.length - 1)}
              stopColor={getRgb(hex)}
              stopOpacity={getOpacity(hex)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Disc fill={`url(#${id})`} />
    </>
  );
}

function Pie({ hexes }: { hexes: string[] }): ReactElement[] {
  return hexes.map((hex, index) => (
    <Path
      key={index}
      d={getSlicePath(index, hexes.length)}
      fill={getRgb(hex)}
      fillOpacity={getOpacity(hex)}
    />
  ));
}

/** SVG content that fills a disc: plain, equal pie slices, a horizontal gradient or a hatch. */
export function ColorDisc({ color: { hexes, direction } }: { color: FilamentColor }): ReactElement {
  const [firstHex] = hexes;
  if (firstHex === undefined) return <Hatch />;

  const MultiColorFill = direction === 'longitudinal' ? Gradient : Pie;
  return (
    <>
      {hexes.some((hex) => getOpacity(hex) < 1) && <Checkerboard />}
      {hexes.length === 1 ? (
        <Disc fill={getRgb(firstHex)} opacity={getOpacity(firstHex)} />
      ) : (
        <MultiColorFill hexes={hexes} />
      )}
    </>
  );
}
