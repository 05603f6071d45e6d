import { useCallback } from 'react';
import type { ToastMessage } from '../stores/overlayStore';
import { useDependencies, useStores } from './appContext';

/** Returns a function that shows and announces a toast, with a haptic for success and error. */
export function useToast(): (toast: ToastMessage) => void {
  const { overlay } = useStores();
  const { device } = useDependencies();
  return useCallback(
    (toast) => {
      if (toast.kind !== 'info') device.playHaptic(toast.kind);
      overlay.setState({ toast });
    },
    [overlay, device],
  );
}
