import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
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

/** Unlike the library's default, this keeps a query that has data but whose last refetch failed offline. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  if (state.data === undefined) return false;
  return typeof meta?.isPersisted === 'function' ? meta.isPersisted(state.data) : meta?.isPersisted !== false;
}

function createPersistOptions({ userId, tokens }: Session): PersistOptions {
  return {
    maxAge: Infinity,
    // Another app version may expect other fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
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

/** Persists every query of the signed-in user, unless its meta.isPersisted is false or returns false for its data. */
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
