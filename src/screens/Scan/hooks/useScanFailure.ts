import { useEffect, useState } from 'react';
import { useDependencies } from '../../../hooks/appContext';
import type { ErrorDescription } from '../../../i18n/describeError';

const DISPLAY_DURATION_MS = 8000;

/** The latest failure, shown inline because a toast would cover the buttons. `null` clears it. */
export function useScanFailure(): [
  ErrorDescription | null,
  (failure: ErrorDescription | null) => void,
] {
  const { device } = useDependencies();
  const [failure, setFailure] = useState<ErrorDescription | null>(null);

  useEffect(() => {
    if (!failure) return;
    device.playHaptic('error');
    const timer = setTimeout(() => setFailure(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [failure, device]);

  return [failure, setFailure];
}
