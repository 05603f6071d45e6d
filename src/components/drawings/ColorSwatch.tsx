import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { FilamentColor } from '../../domain/records';
import { useColors } from '../../theme/themeContext';
import { ColorDisc, DISC_CENTER, DISC_RADIUS, DISC_VIEW_BOX } from './ColorDisc';

interface ColorSwatchProps {
  color: FilamentColor;
  size?: number;
}

/** The outline keeps black and white visible on either theme. */
export function ColorSwatch({ color, size = 40 }: ColorSwatchProps): ReactElement {
  const { swatchOutline } = useColors();
  const [firstHex] = color.hexes;

  // Most swatches are one opaque colour, and a plain view costs a list row far less than an SVG.
  if (color.hexes.length === 1 && firstHex?.length === 6) {
    const dot = {
      width: size,
      height: size,
      borderRadius: size / 2,
      backgroundColor: `#${firstHex}`,
    };
    return <View style={[dot, { borderWidth: 1, borderColor: swatchOutline }]} />;
  }

  const outlineWidth = (2 * DISC_RADIUS) / size;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={DISC_VIEW_BOX}>
        <ColorDisc color={color} />
        <Circle
          {...DISC_CENTER}
          r={DISC_RADIUS - outlineWidth / 2}
          fill="none"
          stroke={swatchOutline}
          strokeWidth={outlineWidth}
        />
      </Svg>
    </View>
  );
}
