import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens a spool's detail on top of the current screen. */
export function useOpenSpool(): (spoolId: number) => void {
  const navigation = useNavigation();
  return useCallback(
    (spoolId) => {
      // The second tap of a double tap arrives when this screen has already lost focus.
      if (navigation.isFocused())
        navigation.dispatch(StackActions.push('SpoolDetail', { spoolId }));
    },
    [navigation],
  );
}
