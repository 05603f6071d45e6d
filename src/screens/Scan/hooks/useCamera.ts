import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createScanDebouncer } from '../../../domain/scanDebouncer';
import { useDependencies } from '../../../hooks/appContext';
import { useForegroundValue } from '../../../hooks/useForegroundValue';
import type { CameraPermission } from '../../../services/qrScanner';

export interface Camera {
  /** `null` until the permission is known. */
  status: CameraPermission | 'failed' | null;
  isRunning: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  requestPermission(): void;
  setHasFailed(hasFailed: boolean): void;
  /** Records a frame. Returns true if `text` has just come into view. */
  registerFrame(text: string): boolean;
}

function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** The camera runs while the tab is focused, the app is in the foreground and `isPaused` is false. */
export function useCamera(isPaused: boolean): Camera {
  const { qrScanner } = useDependencies();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [permission, setPermission] = useForegroundValue(qrScanner.getPermission);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [debouncer] = useState(createScanDebouncer);

  const status = permission === 'granted' && hasFailed ? 'failed' : permission;
  const isRunning = status === 'granted' && isFocused && isInForeground && !isPaused;

  useEffect(() => {
    if (!isRunning) return;
    debouncer.resume(Date.now());
    return () => {
      debouncer.pause(Date.now());
      setIsTorchOn(false);
    };
  }, [isRunning, debouncer]);

  return {
    status,
    isRunning,
    isTorchOn,
    setHasFailed,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    requestPermission: () => void qrScanner.requestPermission().then(setPermission),
    registerFrame: (text) => debouncer.registerFrame(text, Date.now()),
  };
}
