import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import type { PressProps } from '../controls/Touchable';

interface StackHeaderProps {
  title: string;
  /** Edits the record. Shown as a pencil where its text would reach the title. */
  action?: PressProps;
}

function HeaderAction(action: PressProps): ReactElement {
  return useLayoutMode().isNarrow ? (
    <IconButton {...action} icon="create-outline" variant="accent" style={styles.icon} />
  ) : (
    <TextButton {...action} style={styles.text} />
  );
}

/** Sets the title and the trailing action of the native stack header. */
export function StackHeader({ title, action }: StackHeaderProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: action && (() => <HeaderAction {...action} />),
    });
  }, [navigation, title, action]);
  return null;
}

const styles = StyleSheet.create({
  icon: { marginHorizontal: spacing.xs },
  text: { paddingHorizontal: spacing.md },
});
