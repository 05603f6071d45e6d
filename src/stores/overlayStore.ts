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
  /** Points between the toast and the safe area. The default clears a tab bar or a form's footer. */
  bottomClearance?: number;
}

export interface OverlayState {
  toast: ToastMessage | null;
  openSheetCount: number;
  /** The write that opened the Paywall. It continues once the user has Pro. */
  pendingWrite: (() => void) | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ toast: null, openSheetCount: 0, pendingWrite: null }));
}
