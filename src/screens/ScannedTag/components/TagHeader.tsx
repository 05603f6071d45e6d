import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { spacing } from '../../../theme/metrics';

interface TagHeaderProps {
  contentCard?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Everything above the list of spools. */
export function TagHeader({ contentCard, title, message, children }: TagHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {contentCard}
      <View style={styles.texts}>
        <AppText role="heading" preset="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  texts: { gap: spacing.xxs, paddingTop: spacing.xs },
});
