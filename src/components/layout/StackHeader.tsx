import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { TextButton } from '../controls/TextButton';
import type { PressProps } from '../controls/Touchable';

interface StackHeaderProps {
  title: string;
  action?: PressProps;
}

/** Sets the title and the trailing action of the native stack header. */
export function StackHeader({ title, action }: StackHeaderProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: action && (() => <TextButton {...action} style={styles.action} />),
    });
  }, [navigation, title, action]);
  return null;
}

const styles = StyleSheet.create({ action: { paddingHorizontal: spacing.md } });
