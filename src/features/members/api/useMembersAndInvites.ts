import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useApi } from '../../../providers/session/useSession';
import { getMembersQuery } from '../../../shared/api/memberRequests';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';
import { getResourceQuery } from '../../../shared/api/sharedQueries';

interface MembersAndInvitesQuery {
  data: { members: Schemas['Member'][]; invites: Schemas['Invite'][] } | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Combines both lists into one query state, so that the screen never shows only half of them. */
export function useMembersAndInvites(companyId: string): MembersAndInvitesQuery {
  const api = useApi();
  const invitesKey = queryKeys.getInvitesKey(companyId);
  const invitesQuery = getResourceQuery<{ items: Schemas['Invite'][] }>(
    api,
    invitesKey,
    `/companies/${companyId}/invites`,
  );
  const [members, invites] = useQueries({
    // A tab stays mounted; subscribing again on focus refetches, so an accepted invite shows without a pull.
    subscribed: useIsFocused(),
    queries: [
      { ...getMembersQuery(api, companyId), refetchOnMount: 'always' },
      { ...invitesQuery, refetchOnMount: 'always' },
    ],
  });

  return {
    data: members.data && invites.data && { members: members.data.items, invites: invites.data.items },
    error: members.error ?? invites.error,
    isFetching: members.isFetching || invites.isFetching,
    refetch: () => Promise.all([members.refetch(), invites.refetch()]),
  };
}
