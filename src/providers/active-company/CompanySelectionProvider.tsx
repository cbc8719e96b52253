import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import type { Schemas } from '../../shared/api/schemas';
import { getUserStorageKey } from '../../shared/storage/userStorage';
import { useSession } from '../session/useSession';
import { CompanySelectionContext } from './useActiveCompany';
import { useCompanyErasure } from './useCompanyErasure';

interface CompanySelectionProviderProps extends PropsWithChildren {
  companies: Schemas['Company'][];
  /** Used only when this device has no selection, so another device never switches this one. */
  serverCompanyId: string | null;
}

export function CompanySelectionProvider(props: CompanySelectionProviderProps): ReactElement | null {
  const { companies, children } = props;
  const { api, userId } = useSession();
  const storageKey = getUserStorageKey(userId, 'activeCompanyId');
  const [initialCompanyId] = useState(props.serverCompanyId);
  // Undefined until the stored selection has been read.
  const [selectedId, setSelectedId] = useState<string | null>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (storedId) => setSelectedId(storedId ?? initialCompanyId),
      () => setSelectedId(initialCompanyId),
    );
  }, [storageKey, initialCompanyId]);

  useEffect(() => {
    if (selectedId) void AsyncStorage.setItem(storageKey, selectedId);
  }, [storageKey, selectedId]);

  useCompanyErasure(companies, selectedId);

  const selectCompany = useCallback(
    (companyId: string) => {
      setSelectedId(companyId);
      // The server's copy only preselects the company at the next sign-in, so it may fail.
      api.put('/me/active-company', { companyId }).catch(() => undefined);
    },
    [api],
  );

  const selection = useMemo(() => {
    const activeCompany = companies.find(({ id }) => id === selectedId) ?? null;
    return { companies, activeCompany, selectCompany };
  }, [companies, selectedId, selectCompany]);

  if (selectedId === undefined) return null;
  return <CompanySelectionContext value={selection}>{children}</CompanySelectionContext>;
}
