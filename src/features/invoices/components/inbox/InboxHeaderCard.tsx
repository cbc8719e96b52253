import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { useCompanyPicker } from '../../../../providers/active-company/useCompanyPicker';
import { CompanyPill } from '../../../../shared/ui/CompanyPill';
import { HeaderCard } from '../../../../shared/ui/HeaderCard';

export function InboxHeaderCard({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('invoices');
  const { name } = useActiveCompany();
  const { openCompanyPicker } = useCompanyPicker();

  return (
    <HeaderCard title={t('inbox.title')} accessory={<CompanyPill name={name} onPress={openCompanyPicker} />}>
      {children}
    </HeaderCard>
  );
}
