import type { Api } from './createSessionClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './schemas';
import { getResourceQuery } from './sharedQueries';

type MembersQuery = ReturnType<typeof getResourceQuery<{ items: Schemas['Member'][] }>>;

export function getMembersQuery(api: Api, companyId: string): MembersQuery {
  return getResourceQuery(api, queryKeys.getMembersKey(companyId), `/companies/${companyId}/members`);
}

export async function setMemberRole(
  api: Api,
  companyId: string,
  userId: string,
  role: Schemas['Member']['role'],
): Promise<void> {
  await api.patch(`/companies/${companyId}/members/${userId}`, { role });
}

/** With the caller's own userId, this leaves the company. */
export async function removeMember(api: Api, companyId: string, userId: string): Promise<void> {
  await api.delete(`/companies/${companyId}/members/${userId}`);
}
