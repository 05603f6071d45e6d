import { useCallback } from 'react';
import { usePushScreen } from './usePushScreen';

/** Returns a stable function that opens a spool's detail on top of the current screen. */
export function useOpenSpool(): (spoolId: number) => void {
  const pushScreen = usePushScreen();
  return useCallback((spoolId) => pushScreen('SpoolDetail', { spoolId }), [pushScreen]);
}
