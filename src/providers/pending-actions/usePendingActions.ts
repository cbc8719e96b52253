import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { getToday } from '../../shared/format/dates';
import { useRequiredContext } from '../useRequiredContext';
import type { Overlay } from './overlay';
import type { PendingActionQueue } from './pendingActionQueue';

export const PendingActionsContext = createContext<PendingActionQueue | null>(null);

/** Does not subscribe the caller to the queue's content. */
export function usePendingActionQueue(): PendingActionQueue {
  return useRequiredContext(PendingActionsContext, 'PendingActionsContext');
}

export function useUnsentActionCount(): number {
  return useStore(usePendingActionQueue().store, ({ actions }) => actions.length);
}

export function useOverlay(): Overlay {
  const actions = useStore(usePendingActionQueue().store, (state) => state.actions);
  const today = getToday();
  return useMemo(() => ({ actions, today }), [actions, today]);
}
