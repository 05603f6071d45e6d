import { useWindowDimensions } from 'react-native';

/** Window widths in points, divided by the system font scale. */
const MIN_REGULAR_WIDTH = 360;
const MIN_SIDE_BY_SIDE_WIDTH = 270;

export interface LayoutMode {
  /** A small phone or slightly enlarged text: parts use their smaller variants. */
  isNarrow: boolean;
  /** Large text: parts that sit side by side go under each other. */
  isStacked: boolean;
}

export function useLayoutMode(): LayoutMode {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isStacked: scaledWidth < MIN_SIDE_BY_SIDE_WIDTH,
  };
}
