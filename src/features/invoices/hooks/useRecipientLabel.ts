import { useTranslation } from 'react-i18next';
import { useActiveCompany, useCompanySelection } from '../../../providers/active-company/useActiveCompany';

/** Names the receiving company for a user with several companies; otherwise returns null. */
export function useRecipientLabel(): string | null {
  const { t } = useTranslation('invoices');
  const { companies } = useCompanySelection();
  const { name } = useActiveCompany();
  return companies.length > 1 ? t('detail.recipient', { company: name }) : null;
}
