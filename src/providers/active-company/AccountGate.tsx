import { useIsRestoring, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../shared/api/schemas';
import { getCompaniesQuery, getUserQuery } from '../../shared/api/sharedQueries';
import { Button } from '../../shared/ui/Button';
import { QueryState } from '../../shared/ui/QueryState';
import { Screen } from '../../shared/ui/Screen';
import { useSession } from '../session/useSession';

interface AccountGateProps {
  children: (user: Schemas['User'], companies: Schemas['Company'][]) => ReactElement | null;
}

/** Renders children once the user and the company list are known, from the cache or the server. */
export function AccountGate({ children }: AccountGateProps): ReactElement | null {
  const { t } = useTranslation('app');
  const { api, signOut } = useSession();
  const isRestoring = useIsRestoring();
  const userQuery = useQuery(getUserQuery(api));
  const companiesQuery = useQuery(getCompaniesQuery(api));

  if (isRestoring) return null;
  if (userQuery.data && companiesQuery.data) {
    return children(userQuery.data, companiesQuery.data.items);
  }

  const missingQuery = userQuery.data ? companiesQuery : userQuery;
  return (
    <Screen>
      <QueryState<unknown> query={missingQuery}>{() => null}</QueryState>
      {missingQuery.isError && <Button variant="link" label={t('signOut')} onPress={signOut} />}
    </Screen>
  );
}
