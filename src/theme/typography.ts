import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Barlow_600SemiBold,
  Barlow_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

export const fonts = {
  display: 'Barlow_700Bold',
  figure: 'Barlow_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_PRESETS = {
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 41 },
  recordTitle: { fontFamily: fonts.display, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 27 },
  figureLarge: { ...tabular, fontFamily: fonts.display, fontSize: 48, lineHeight: 54 },
  figureMedium: { ...tabular, fontFamily: fonts.display, fontSize: 32, lineHeight: 38 },
  figure: { ...tabular, fontFamily: fonts.figure, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 17 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof TEXT_PRESETS;
