import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, isConnectionError } from '../../../domain/inventoryError';
import type { ScannedCode } from '../../../domain/scannedCode';
import { matchSpoolsByUid } from '../../../domain/spoolTags';
import { classifyTagContent } from '../../../domain/tagContent';
import { useDependencies, useSession } from '../../../hooks/appContext';
import { describeError, type ErrorDescription } from '../../../i18n/describeError';
import type { StackParams } from '../../../navigation/routes';
import { searchUidHolders } from '../../../operations/tagLinks';
import type { NfcTag } from '../../../services/nfcClient';
import { selectIsOffline } from '../../../stores/inventoryStore';

export interface RecordLookup {
  isLookingUp: boolean;
  /** Resolves with the reason if the record could not be opened. */
  openCode(code: ScannedCode): Promise<ErrorDescription | null>;
  /** Opens the tag's spool, or the ScannedTag screen unless exactly one spool matches. */
  openTag(tag: NfcTag): Promise<void>;
}

/** Finds a record in the cache, or else on the server, and opens it. */
export function useRecordLookup(): RecordLookup {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useDependencies();
  const { inventory, repository } = useSession();
  const [isLookingUp, setIsLookingUp] = useState(false);
  const pendingRequestCount = useRef(0);

  function openScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]): void {
    // The user may have left the tab during the request, or another code may have opened first.
    if (!navigation.isFocused()) return;
    device.playHaptic('success');
    navigation.dispatch(StackActions.push(name, params));
  }

  async function trackRequest(request: Promise<unknown>): Promise<void> {
    pendingRequestCount.current += 1;
    setIsLookingUp(true);
    await request.finally(() => {
      pendingRequestCount.current -= 1;
      setIsLookingUp(pendingRequestCount.current > 0);
    });
  }

  function describeFailure(error: unknown, { kind, id }: ScannedCode): ErrorDescription {
    const record = t(`scan.record.${kind}`, { id });
    if (hasErrorCode(error, 'notFound')) {
      return { title: t('scan.notFound'), detail: t('scan.notFoundDetail', { record }) };
    }
    if (isConnectionError(error)) {
      return { title: t('scan.notChecked'), detail: t('scan.notCheckedDetail', { record }) };
    }
    return describeError(error, t);
  }

  async function openCode(code: ScannedCode): Promise<ErrorDescription | null> {
    const { spools, filaments } = inventory.getState().inventory;
    const { id } = code;
    try {
      if (code.kind === 'spool') {
        if (!spools.has(id)) await trackRequest(repository.getSpool(id));
        openScreen('SpoolDetail', { spoolId: id });
      } else {
        if (!filaments.has(id)) await trackRequest(repository.getFilament(id));
        openScreen('FilamentDetail', { filamentId: id });
      }
      return null;
    } catch (error) {
      return describeFailure(error, code);
    }
  }

  function findMatchingIds(uid: string): number[] {
    const spools = Array.from(inventory.getState().inventory.spools.values(), ({ spool }) => spool);
    return matchSpoolsByUid(spools, uid).map(({ id }) => id);
  }

  /** Brings the cache up to date for `uid`. After a failure the cache alone determines the result. */
  async function refreshTagHolders(uid: string): Promise<void> {
    const state = inventory.getState();
    const [entry] = state.inventory.spools.values();
    if (selectIsOffline(state)) return;
    if (state.syncedAt === null) await state.sync();
    else await searchUidHolders(repository, uid, Boolean(entry?.spool.tagUids)).catch(() => []);
  }

  async function openTag({ uid, records }: NfcTag): Promise<void> {
    // The pages that a first sync still lacks can contain further holders.
    const isCached = inventory.getState().syncedAt !== null && findMatchingIds(uid).length > 0;
    if (!isCached) await trackRequest(refreshTagHolders(uid));
    const matchingIds = findMatchingIds(uid);
    const [spoolId] = matchingIds;
    if (spoolId !== undefined && matchingIds.length === 1) openScreen('SpoolDetail', { spoolId });
    else openScreen('ScannedTag', { uid, content: classifyTagContent(records), matchingIds });
  }

  return { isLookingUp, openCode, openTag };
}
