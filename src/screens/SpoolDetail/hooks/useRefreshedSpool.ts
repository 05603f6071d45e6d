import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpoolEntry } from '../../../domain/entries';
import { hasErrorCode, isConnectionError } from '../../../domain/inventoryError';
import { useInventoryState, useSession } from '../../../hooks/appContext';
import { useToast } from '../../../hooks/useToast';
import { describeError } from '../../../i18n/describeError';

/** Returns the cached spool at once and refetches it. `undefined` means that it no longer exists. */
export function useRefreshedSpool(spoolId: number): SpoolEntry | undefined {
  const { t } = useTranslation();
  const { repository } = useSession();
  const showToast = useToast();

  useEffect(() => {
    let isMounted = true;
    repository.getSpool(spoolId).catch((error: unknown) => {
      // The offline banner and the missing-spool state already cover these two.
      const isShownOnScreen = isConnectionError(error) || hasErrorCode(error, 'notFound');
      if (isMounted && !isShownOnScreen) showToast({ kind: 'error', ...describeError(error, t) });
    });
    return () => {
      isMounted = false;
    };
  }, [repository, spoolId, showToast, t]);

  return useInventoryState((state) => state.inventory.spools.get(spoolId));
}
