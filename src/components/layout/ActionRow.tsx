import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { Icon, type IconName } from '../controls/Icon';
import { TextButton } from '../controls/TextButton';

interface ActionRowProps {
  icon: IconName;
  action?: ComponentProps<typeof TextButton>;
  children: ReactNode;
}

/** A row of a `RowGroup` that ends with a text button, which goes under it with large text. */
export function ActionRow({ icon, action, children }: ActionRowProps): ReactElement {
  const { isStacked } = useLayoutMode();
  const button = action && <TextButton {...action} style={isStacked && styles.stackedButton} />;
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textMuted" />
      <View style={styles.texts}>
        {children}
        {isStacked && button}
      </View>
      {!isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  stackedButton: { justifyContent: 'flex-start' },
});
