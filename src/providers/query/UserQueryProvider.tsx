import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { getUserStorageKey } from '../../shared/storage/userStorage';
import { type Session, useSession } from '../session/useSession';
import { createQueryClient } from './createQueryClient';
import { serializeQueryCache } from './serializeQueryCache';

type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

export function getQueryCacheKey(userId: string): string {
  return getUserStorageKey(userId, 'queryCache');
}

function createPersistOptions({ userId, tokens }: Session): PersistOptions {
  return {
    maxAge: Infinity,
    // Another app version may expect other fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a query that has data but whose last refetch failed offline.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isPersisted !== false,
    },
    persister: createAsyncStoragePersister({
      key: getQueryCacheKey(userId),
      serialize: serializeQueryCache,
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // Writes are throttled, and a late one must not restore what sign-out has erased.
        setItem: (key, value) => (tokens.isClosed() ? undefined : AsyncStorage.setItem(key, value)),
      },
    }),
  };
}

/** Persists every query of the signed-in user, except those with `meta: { isPersisted: false }`. */
export function UserQueryProvider({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(session));

  useEffect(() => {
    // Anything may have changed while the app was in the background or offline.
    const invalidateOnResume = (hasResumed: boolean) => hasResumed && queryClient.invalidateQueries();
    const unsubscribeFocus = focusManager.subscribe(invalidateOnResume);
    const unsubscribeOnline = onlineManager.subscribe(invalidateOnResume);
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
    };
  }, [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
