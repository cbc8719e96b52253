import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { usePendingActionQueue } from '../../../providers/pending-actions/usePendingActions';
import { useApi, useSession } from '../../../providers/session/useSession';
import { refetchCompanies, storeCompany } from '../../../shared/api/companyCache';
import { removeMember, setMemberRole } from '../../../shared/api/memberRequests';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';
import { showErrorToast } from '../../../shared/ui/toastStore';

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export type NotificationSetting = 'invoiceNotificationsEnabled' | 'reminderNotificationsEnabled';

export function useSetNotificationSetting(setting: NotificationSetting): Mutation<boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) => api.patch('/me', { [setting]: isEnabled }),
    // The scope sends quick toggles in order.
    scope: { id: setting },
    onSuccess: (_response, isEnabled) =>
      queryClient.setQueryData<Schemas['User']>(
        queryKeys.getUserKey(),
        (user) => user && { ...user, [setting]: isEnabled },
      ),
    onError: (error) => showErrorToast(error),
  });
}

export function useSetCompanyNotifications(companyId: string): Mutation<boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (enabled: boolean) => api.put<Schemas['Company']>(`/companies/${companyId}/notifications`, { enabled }),
    scope: { id: companyId },
    onSuccess: ({ data }) => storeCompany(queryClient, data),
    onError: (error) => showErrorToast(error),
  });
}

export function useLeaveCompany(companyId: string): Mutation<void> {
  const { api, userId } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeMember(api, companyId, userId),
    onSuccess: () => refetchCompanies(queryClient),
  });
}

/** Makes the member userId an owner of companyId. */
export function usePromoteMember(companyId: string): Mutation<string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => setMemberRole(api, companyId, userId, 'owner'),
    onSuccess: async () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.getMembersKey(companyId) });
      await refetchCompanies(queryClient);
    },
  });
}

export function useDeleteAccount(): Mutation<void> {
  const { api, signOut } = useSession();
  const queue = usePendingActionQueue();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: async () => {
      queue.discardAll();
      await signOut();
    },
    onError: (error) => {
      showErrorToast(error);
      // After a sole_owner refusal, the refetched list names the company that blocks the deletion.
      void refetchCompanies(queryClient);
    },
  });
}
