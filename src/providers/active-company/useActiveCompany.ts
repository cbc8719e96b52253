import { createContext } from 'react';
import type { Schemas } from '../../shared/api/schemas';
import { useRequiredContext } from '../useRequiredContext';

export interface CompanySelection {
  companies: Schemas['Company'][];
  activeCompany: Schemas['Company'] | null;
  /** Takes effect at once, also offline. companyId must be in the companies query. */
  selectCompany: (companyId: string) => void;
}

export const CompanySelectionContext = createContext<CompanySelection | null>(null);

export function useCompanySelection(): CompanySelection {
  return useRequiredContext(CompanySelectionContext, 'CompanySelectionContext');
}

/** For the screens that the navigator mounts only while a company is active. */
export function useActiveCompany(): Schemas['Company'] {
  const { activeCompany } = useCompanySelection();
  if (!activeCompany) throw new Error('useActiveCompany was called while activeCompany is null');
  return activeCompany;
}
