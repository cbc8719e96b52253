import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCompanySelection } from '../../../providers/active-company/useActiveCompany';
import type { Schemas } from '../../../shared/api/schemas';

/** Returns the company of a screen's route, and leaves the screen when the user no longer has that company. */
export function useRouteCompany(companyId: string): Schemas['Company'] | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const company = useCompanySelection().companies.find(({ id }) => id === companyId);
  const isMissing = company === undefined;

  useEffect(() => {
    if (isMissing && isFocused && navigation.canGoBack()) navigation.goBack();
  }, [isMissing, isFocused, navigation]);

  return company;
}
