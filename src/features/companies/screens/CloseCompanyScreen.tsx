import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { ClosedCompany } from '../components/ClosedCompany';
import { CompanyClosure } from '../components/CompanyClosure';
import { useRouteCompany } from '../hooks/useRouteCompany';

export function CloseCompanyScreen({ route }: RootScreenProps<'CloseCompany'>): ReactElement | null {
  const company = useRouteCompany(route.params.companyId);
  if (!company) return null;

  return company.status === 'closed' ? <ClosedCompany company={company} /> : <CompanyClosure company={company} />;
}
