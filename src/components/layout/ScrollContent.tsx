import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';

interface ScrollContentProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<ScrollView>;
  /** Extra space under the content, such as the safe area of a stack screen. */
  bottomInset?: number;
}

/** A scrolling column of cards inside the gutter. */
export function ScrollContent({
  bottomInset = 0,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
