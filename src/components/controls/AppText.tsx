import type { ReactElement } from 'react';
import { PixelRatio, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { TEXT_PRESETS, type TextPreset } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorRole;
}

/** Titles and large figures are readable already, so they grow less with the system font size. */
const LARGE_FONT_SIZE = 22;

/**
 * `adjustsFontSizeToFit` shrinks the font but not `lineHeight`. In a frame that rounding has left
 * a fraction too low, no size fits and the text ends at 4 pt. This adds a point of tolerance.
 */
function getShrinkableLineStyle(lineHeight: number, maxFontScale: number): TextStyle {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return { minHeight: lineHeight * fontScale + 1, marginBottom: -1 };
}

export function AppText({
  preset = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const presetStyle = TEXT_PRESETS[preset];
  const maxFontScale = presetStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2;
  const lineStyle =
    textProps.adjustsFontSizeToFit && getShrinkableLineStyle(presetStyle.lineHeight, maxFontScale);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[presetStyle, lineStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
