import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/controls/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook, useColors } from '../../../theme/themeContext';

const CORNERS_PATH =
  'M1 23V11A10 10 0 0 1 11 1H23 M77 1H89A10 10 0 0 1 99 11V23 M99 77V89A10 10 0 0 1 89 99H77 M23 99H11A10 10 0 0 1 1 89V77';
const WINDOW_HEIGHT_FRACTION = 0.29;

export function Viewfinder({ isLookingUp }: { isLookingUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const size = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  useAnnouncement(isLookingUp ? t('scan.lookingUp') : null);

  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="-1 -1 102 102">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.9}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        {isLookingUp && <ActivityIndicator color={colors.text} />}
        <AppText style={styles.hintText}>{t(isLookingUp ? 'scan.lookingUp' : 'scan.hint')}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  hintText: { flexShrink: 1, textAlign: 'center' },
}));
