import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/themeContext';
import { useInventoryState } from './appContext';

/** Returns the `refreshControl` of a list. It spins only for a sync that the user pulled for. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const sync = useInventoryState((state) => state.sync);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshInventory(): Promise<void> {
    setIsRefreshing(true);
    await sync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshInventory}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
}
