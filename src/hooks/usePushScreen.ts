import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from '../navigation/routes';

type PushScreen = <Name extends keyof StackParams>(name: Name, params: StackParams[Name]) => void;

/** Returns a stable function that opens a screen on top of the current one, once per double tap. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      // The second tap of a double tap arrives when this screen has already lost focus.
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
