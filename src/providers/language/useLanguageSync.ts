import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../shared/api/queryKeys';
import type { Schemas } from '../../shared/api/schemas';
import { getUserQuery } from '../../shared/api/sharedQueries';
import { useConnectivity } from '../connectivity/useConnectivity';
import { useApi } from '../session/useSession';

/** Sends the app's language to the server, which writes emails and pushes in it. */
export function useLanguageSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { language } = useTranslation().i18n;
  const { isOnline } = useConnectivity();
  const serverLanguage = useQuery(getUserQuery(api)).data?.language;

  const { mutate: saveLanguage } = useMutation({
    mutationFn: (value: string) => api.patch<Schemas['User']>('/me', { language: value }),
    onSuccess: ({ data: user }) => {
      queryClient.setQueryData(queryKeys.getUserKey(), user);
      // Cached invoices hold explanations in the previous language.
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] === 'company' });
    },
  });

  useEffect(() => {
    if (isOnline && serverLanguage && serverLanguage !== language) saveLanguage(language);
  }, [isOnline, language, serverLanguage, saveLanguage]);
}
