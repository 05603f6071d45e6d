import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';

interface TabScreenProps {
  overline: string;
  title: string;
  /** A round button beside the title. */
  action?: ReactNode;
  /** Stays under the title while the content scrolls: banners, search, filters. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  overline,
  title,
  action,
  toolbar,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText preset="overline" color="textMuted" numberOfLines={1}>
              {overline}
            </AppText>
            <AppText role="heading" preset="title" numberOfLines={1}>
              {title}
            </AppText>
          </View>
          {action}
        </View>
        {toolbar}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
