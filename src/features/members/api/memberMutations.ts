import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../../providers/session/useSession';
import { refetchCompanies } from '../../../shared/api/companyCache';
import { removeMember, setMemberRole } from '../../../shared/api/memberRequests';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

interface NewInvite {
  email: string;
  role: Schemas['Invite']['role'];
}

interface RoleChange {
  userId: string;
  role: Schemas['Member']['role'];
}

/** Refetches after a refusal too, because that usually means another owner has changed the same member. */
function useMembershipMutation<Variables>(
  companyId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
): Mutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: async (_data, error) => {
      const refetches = Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.getMembersKey(companyId) }),
        queryClient.invalidateQueries({ queryKey: queryKeys.getInvitesKey(companyId) }),
        refetchCompanies(queryClient),
      ]);
      if (!error) await refetches;
    },
  });
}

/** A new invite replaces a pending one for the same address. */
export function useCreateInvite(companyId: string): Mutation<NewInvite> {
  const api = useApi();
  return useMembershipMutation(companyId, (invite: NewInvite) => api.post(`/companies/${companyId}/invites`, invite));
}

export function useRevokeInvite(companyId: string): Mutation<string> {
  const api = useApi();
  return useMembershipMutation(companyId, (inviteId: string) => api.delete(`/invites/${inviteId}`));
}

export function useChangeRole(companyId: string): Mutation<RoleChange> {
  const api = useApi();
  return useMembershipMutation(companyId, ({ userId, role }: RoleChange) =>
    setMemberRole(api, companyId, userId, role),
  );
}

export function useRemoveMember(companyId: string): Mutation<string> {
  const api = useApi();
  return useMembershipMutation(companyId, (userId: string) => removeMember(api, companyId, userId));
}
