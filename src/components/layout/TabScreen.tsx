import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';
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
  const { isStacked } = useLayoutMode();
  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText preset="overline" color="textMuted" numberOfLines={isStacked ? 2 : 1}>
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
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      {isStacked ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.limited}
        >
          {header}
        </ScrollView>
      ) : (
        header
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // With large text, a banner and the search field could leave no room for the content.
  limited: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
