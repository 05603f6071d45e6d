import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getSubscriptionStatus, type Entitlement } from '../domain/entitlement';
import { selectIsOffline } from '../stores/inventoryStore';
import { useInventoryState, useSession, useStores } from './appContext';
import { useToast } from './useToast';

export type WriteLock = 'subscription' | 'offline';

/** Props for a shared control. A locked control looks disabled and stays pressable. */
export interface GuardedPress {
  lock: WriteLock | null;
  hint?: string;
  onPress(): void;
}

const LOCK_HINTS = {
  subscription: 'common.requiresSubscription',
  offline: 'common.unavailableOffline',
} as const;

function isSubscribed({ entitlement }: { entitlement: Entitlement }): boolean {
  return getSubscriptionStatus(entitlement, Date.now()) === 'active';
}

function getWriteLock(hasPro: boolean, isOffline: boolean): WriteLock | null {
  if (!hasPro) return 'subscription';
  return isOffline ? 'offline' : null;
}

/**
 * The one check before every write: `<Button {...guardWrite(openForm)} />`. Without Pro a press
 * opens the Paywall, and `action` continues after a purchase. Offline it shows a toast.
 */
export function useWriteGuard(): (action: () => void) => GuardedPress {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { entitlement, overlay } = useStores();
  const { inventory, demoTrial } = useSession();

  const hasSubscription = useStore(entitlement, isSubscribed);
  const hasDemoTrial = useStore(demoTrial, (trial) => trial.isActive);
  const lock = getWriteLock(hasSubscription || hasDemoTrial, useInventoryState(selectIsOffline));

  function attemptWrite(action: () => void): void {
    // Read from the stores: this also runs after a purchase, and from toasts that outlive a render.
    const hasPro = isSubscribed(entitlement.getState()) || demoTrial.getState().isActive;
    const currentLock = getWriteLock(hasPro, selectIsOffline(inventory.getState()));

    if (currentLock === 'subscription') {
      overlay.setState({ pendingWrite: () => attemptWrite(action) });
      navigation.navigate('Paywall');
    } else if (currentLock === 'offline') {
      showToast({ kind: 'error', title: t('errors.offline'), detail: t('errors.offlineDetail') });
      void inventory.getState().sync();
    } else {
      action();
    }
  }

  const hint = lock ? t(LOCK_HINTS[lock]) : undefined;
  return (action) => ({ lock, hint, onPress: () => attemptWrite(action) });
}
