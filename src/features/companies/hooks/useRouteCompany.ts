import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { getCompaniesQuery } from '../../../shared/api/sharedQueries';

/** Returns the company of a screen's route, and leaves the screen when the user no longer has that company. */
export function useRouteCompany(companyId: string): Schemas['Company'] | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // The query has a company that was just created one render before the selection context does.
  const companies = useQuery(getCompaniesQuery(useApi())).data?.items;
  const company = companies?.find(({ id }) => id === companyId);
  const isMissing = company === undefined;

  useEffect(() => {
    if (isMissing && isFocused && navigation.canGoBack()) navigation.goBack();
  }, [isMissing, isFocused, navigation]);

  return company;
}
