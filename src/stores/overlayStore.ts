import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  action?: ToastAction;
}

export interface OverlayState {
  toast: ToastMessage | null;
  /** The tab bar or footer of the focused screen, which toasts stay above. */
  bottomBar: { height: number } | null;
  openSheetCount: number;
  /** The write that opened the Paywall. It continues once the user has Pro. */
  pendingWrite: (() => void) | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({
    toast: null,
    bottomBar: null,
    openSheetCount: 0,
    pendingWrite: null,
  }));
}
