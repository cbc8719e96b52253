import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../shared/api/queryKeys';
import type { Schemas } from '../../shared/api/schemas';
import { showToast } from '../../shared/ui/toastStore';
import { useServices } from '../services/useServices';
import { useSession } from '../session/useSession';

/** Erases the cached queries and files of each company that disappears from companies. */
export function useCompanyErasure(companies: Schemas['Company'][], selectedId?: string | null): void {
  const { t } = useTranslation('app');
  const queryClient = useQueryClient();
  const { files } = useServices();
  const { userId } = useSession();
  const previousCompanies = useRef(companies);

  useEffect(() => {
    const currentIds = new Set(companies.map(({ id }) => id));
    for (const { id, name } of previousCompanies.current) {
      if (currentIds.has(id)) continue;
      queryClient.removeQueries({ queryKey: queryKeys.getCompanyKey(id) });
      void files.eraseFiles(userId, id);
      if (id === selectedId) showToast({ message: t('companyRemoved', { name }), tone: 'info' });
    }
    previousCompanies.current = companies;
  }, [companies, files, queryClient, selectedId, t, userId]);
}
