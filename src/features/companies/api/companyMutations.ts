import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../../providers/session/useSession';
import { refetchCompanies, storeCompany } from '../../../shared/api/companyCache';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';
import type { CompanyFormValues } from '../companyForm';

type Company = Schemas['Company'];
type CompanyMutation<Variables> = UseMutationResult<Company, Error, Variables>;

function useCompanyMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: Company }>,
): CompanyMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (company) => storeCompany(queryClient, company),
  });
}

/** Creates a company, or corrects the pending company companyId. */
export function useSaveCompany(companyId: string | undefined): CompanyMutation<CompanyFormValues> {
  const api = useApi();
  return useCompanyMutation((values: CompanyFormValues) =>
    companyId ? api.patch<Company>(`/companies/${companyId}`, values) : api.post<Company>('/companies', values),
  );
}

export function useCheckRegistration(companyId: string): CompanyMutation<void> {
  const api = useApi();
  return useCompanyMutation(() => api.post<Company>(`/companies/${companyId}/registration/check`));
}

export function useVerifyRegistrationCode(companyId: string): CompanyMutation<string> {
  const api = useApi();
  return useCompanyMutation((code: string) =>
    api.post<Company>(`/companies/${companyId}/registration/verify`, { code }),
  );
}

export function useRequestReview(companyId: string): CompanyMutation<void> {
  const api = useApi();
  return useCompanyMutation(() => api.post<Company>(`/companies/${companyId}/registration/review`));
}

export function useSendRegistrationCode(companyId: string): UseMutationResult<number, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.post<{ resendAfterSeconds: number }>(`/companies/${companyId}/registration/code`);
      return data.resendAfterSeconds;
    },
  });
}

/** The server removes a pending company without top-ups, and closes any other. */
export function useDeleteCompany(companyId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/companies/${companyId}`),
    onSuccess: async () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.getCompanyKey(companyId), refetchType: 'none' });
      await refetchCompanies(queryClient);
    },
  });
}

export function useAcceptInvite(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => api.post('/invites/accept', { code }),
    onSuccess: async () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.getInvoiceCountsKey() });
      await refetchCompanies(queryClient);
    },
    // A refused invite has usually expired or been revoked, so it also leaves the list.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.getReceivedInvitesKey() }),
  });
}
