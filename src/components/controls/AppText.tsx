import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { TEXT_PRESETS, type TextPreset } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorRole;
}

/** Titles and large figures are readable already, so they grow less with the system font size. */
const LARGE_FONT_SIZE = 22;

export function AppText({
  preset = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const presetStyle = TEXT_PRESETS[preset];
  return (
    <Text
      maxFontSizeMultiplier={presetStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[presetStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
