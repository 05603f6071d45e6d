import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { IconCircle } from '../../../components/controls/IconCircle';
import { spacing } from '../../../theme/metrics';

const ABILITIES = [
  { name: 'usage', icon: 'scale-outline' },
  { name: 'editing', icon: 'create-outline' },
  { name: 'tags', icon: 'radio-outline' },
  { name: 'printers', icon: 'print-outline' },
] as const;

export function AbilityList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {ABILITIES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          <IconCircle name={icon} size={44} color="accentText" fill="accentSoft" />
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

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
