import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStores } from './appContext';

/** Returns the `onLayout` of a tab bar or footer. Toasts stay above it while its screen is focused. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const { overlay } = useStores();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const bottomBar = { height };
      overlay.setState({ bottomBar });
      return () => {
        // The next screen may have registered its own bar already.
        if (overlay.getState().bottomBar === bottomBar) overlay.setState({ bottomBar: null });
      };
    }, [overlay, height]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
