import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, TEXT_PRESETS } from '../../theme/typography';
import { AppText, type AppTextProps } from '../controls/AppText';

interface WeightFigureProps extends Pick<AppTextProps, 'color'> {
  /** A formatted quantity such as "680 g". The unit is drawn smaller than the figure. */
  text: string;
  preset?: 'figure' | 'figureMedium' | 'figureLarge';
}

const UNIT_SIZES = { figure: 13, figureMedium: 17, figureLarge: 22 };

export function WeightFigure({ text, preset = 'figure', color }: WeightFigureProps): ReactElement {
  const [figure, unit] = text.split('\u00A0');
  const unitStyle = { fontSize: UNIT_SIZES[preset], lineHeight: TEXT_PRESETS[preset].lineHeight };
  return (
    <AppText preset={preset} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {figure}
      {unit !== undefined && (
        <AppText preset={preset} color={color ?? 'textMuted'} style={[styles.unit, unitStyle]}>
          {`\u00A0${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ unit: { fontFamily: fonts.figure } });
