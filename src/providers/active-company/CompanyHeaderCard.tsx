import type { PropsWithChildren, ReactElement } from 'react';
import { CompanyPill } from '../../shared/ui/CompanyPill';
import { HeaderCard } from '../../shared/ui/HeaderCard';
import { useActiveCompany } from './useActiveCompany';
import { useCompanyPicker } from './useCompanyPicker';

/** The header card of a tab that belongs to the active company. */
export function CompanyHeaderCard({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { name } = useActiveCompany();
  const { openCompanyPicker } = useCompanyPicker();

  return (
    <HeaderCard title={title} accessory={<CompanyPill name={name} onPress={openCompanyPicker} />}>
      {children}
    </HeaderCard>
  );
}
