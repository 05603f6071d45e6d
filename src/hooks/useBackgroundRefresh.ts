import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Session } from '../stores/session';
import { useDependencies, useStores } from './appContext';

/** Refreshes the inventory and the entitlement on start, on foreground and on a network change. */
export function useBackgroundRefresh(session: Session | null): void {
  const { device } = useDependencies();
  const { entitlement } = useStores();

  useEffect(() => {
    function refreshStores(): void {
      void session?.inventory.getState().sync();
      void entitlement.getState().refresh();
    }

    // iOS reports "inactive" under system sheets such as the NFC sheet; that is not a foreground.
    let wasInBackground = false;
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) refreshStores();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    const unsubscribeFromNetwork = device.subscribeToNetworkChange(refreshStores);
    refreshStores();

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [session, device, entitlement]);
}
