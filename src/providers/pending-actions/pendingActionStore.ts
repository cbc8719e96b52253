import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '../../shared/api/schemas';

export type PaymentStatus = Schemas['Invoice']['paymentStatus'];

export interface PendingAction {
  id: string;
  /** The row as the user saw it, so that a filter whose cached page lacks the invoice can still list it. */
  invoice: Schemas['Invoice'];
  newStatus: PaymentStatus;
  /** Milliseconds since the epoch. */
  createdAt: number;
}

interface PendingActionState {
  /** Oldest first. */
  actions: PendingAction[];
}

export type PendingActionStore = Mutate<StoreApi<PendingActionState>, [['zustand/persist', unknown]]>;

/** The storage key contains `userId`, so a session can only load and send the actions of its own user. */
export function createPendingActionStore(userId: string): PendingActionStore {
  return createStore<PendingActionState>()(
    persist((): PendingActionState => ({ actions: [] }), {
      name: `pending-actions:${userId}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
