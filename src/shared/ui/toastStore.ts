import { create } from 'zustand';
import { getErrorMessage } from '../format/errorMessage';
import { playHaptic } from './haptics';

const DEFAULT_DURATION_MS = 5_000;

interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export interface ToastData extends ToastOptions {
  id: number;
  durationMs: number;
}

interface ToastState {
  toast: ToastData | null;
  bottomBar: { height: number } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomBar: null }));

let lastToastId = 0;

/** Replaces the visible toast and returns the ID of the new one. */
export function showToast({ durationMs = DEFAULT_DURATION_MS, ...options }: ToastOptions): number {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, durationMs, id: lastToastId } });
  return lastToastId;
}

export function showErrorToast(error: unknown): void {
  playHaptic('error');
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

/** Hides the visible toast; with toastId, only if that toast has not been replaced. */
export function hideToast(toastId?: number): void {
  useToastStore.setState(({ toast }) => (toastId === undefined || toast?.id === toastId ? { toast: null } : {}));
}

/** Keeps toasts above a bar of the given height until the returned function is called. */
export function registerBottomBar(height: number): () => void {
  const bottomBar = { height };
  useToastStore.setState({ bottomBar });
  return () => useToastStore.setState((state) => (state.bottomBar === bottomBar ? { bottomBar: null } : {}));
}
