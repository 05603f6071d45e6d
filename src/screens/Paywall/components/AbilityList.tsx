import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Icon } from '../../../components/controls/Icon';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeContext';

const ABILITIES = [
  { name: 'usage', icon: 'scale-outline' },
  { name: 'editing', icon: 'create-outline' },
  { name: 'tags', icon: 'radio-outline' },
  { name: 'printers', icon: 'print-outline' },
] as const;

export function AbilityList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {ABILITIES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          <View style={styles.iconCircle}>
            <Icon name={icon} size={22} color="accentText" />
          </View>
          <View style={styles.texts}>
            <AppText preset="rowTitle">{t(`paywall.abilities.${name}.title`)}</AppText>
            <AppText preset="caption" color="textMuted">
              {t(`paywall.abilities.${name}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
