import { useCallback } from 'react';
import type { NfcAvailability } from '../services/nfcClient';
import { useDependencies } from './appContext';
import { useForegroundValue } from './useForegroundValue';

/** Returns `null` until the first check completes. Checks again when the app becomes active. */
export function useNfcAvailability(): NfcAvailability | null {
  const { nfc } = useDependencies();
  const readAvailability = useCallback(
    () => nfc.getAvailability().catch((): NfcAvailability => 'unsupported'),
    [nfc],
  );
  const [availability] = useForegroundValue(readAvailability);
  return availability;
}
