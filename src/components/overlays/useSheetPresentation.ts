import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStores } from '../../hooks/appContext';

/** iOS presents one modal at a time, so a sheet that replaces another waits for its dismissal. */
const REPLACEMENT_DELAY_MS = 120;

/**
 * Returns whether a mounted sheet's modal is on screen. It is hidden while another screen,
 * such as the Paywall, is on top of its own.
 */
export function useSheetPresentation(): boolean {
  const { overlay } = useStores();
  const isFocused = useIsFocused();
  const [isWaiting, setIsWaiting] = useState(() => overlay.getState().openSheetCount > 0);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), REPLACEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  const isPresented = isFocused && !isWaiting;

  // A field under the sheet would keep its focus, and its keyboard could cover the sheet's buttons.
  useLayoutEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  useEffect(() => {
    if (!isPresented) return;
    overlay.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1, toast: null }));
    return () => overlay.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, [isPresented, overlay]);

  return isPresented;
}
