import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { Banner } from '../../../../shared/ui/Banner';
import { Button } from '../../../../shared/ui/Button';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { useRequestTopUp } from '../../hooks/useRequestTopUp';

/** Shown when a push opens an invoice whose fee the wallet could not cover. */
export function UnchargedInvoiceState(): ReactElement {
  const { t } = useTranslation('invoices');
  const { name, permissions } = useActiveCompany();
  const requestTopUp = useRequestTopUp();

  return (
    <EmptyState icon="lock-closed-outline" title={t('uncharged.title')} description={t('uncharged.description')}>
      {permissions.canTopUp ? (
        <Button size="large" icon="add" label={t('inbox.topUp')} onPress={requestTopUp} />
      ) : (
        <Banner tone="info" icon="people" message={t('uncharged.askColleague', { company: name })} />
      )}
    </EmptyState>
  );
}
