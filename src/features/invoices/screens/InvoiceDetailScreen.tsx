import type { ReactElement } from 'react';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { hasErrorCode } from '../../../shared/api/apiError';
import { useCompanyRefresh } from '../../../shared/api/useCompanyRefresh';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { DetailSkeleton } from '../components/detail/DetailSkeleton';
import { InvoiceDetailContent } from '../components/detail/InvoiceDetailContent';
import { InvoiceHeader } from '../components/detail/InvoiceHeader';
import { UnchargedInvoiceState } from '../components/detail/UnchargedInvoiceState';
import { PayBar } from '../components/pay/PayBar';
import { PaySheets } from '../components/pay/PaySheets';
import { useInvoice } from '../hooks/useInvoice';
import { usePayFlow } from '../hooks/usePayFlow';
import { isReadable } from '../invoiceStatus';

export function InvoiceDetailScreen({ route }: RootScreenProps<'InvoiceDetail'>): ReactElement {
  const { id: companyId, permissions } = useActiveCompany();
  const query = useInvoice(route.params.invoiceId);
  const payFlow = usePayFlow();
  const { data: invoice } = query;

  const payBar = invoice && isReadable(invoice) && permissions.canPay && (
    <PayBar invoice={invoice} isBusy={payFlow.isBusy} onPay={() => payFlow.startPayment(invoice, 'bankApp')} />
  );

  return (
    <Screen header={<InvoiceHeader invoice={invoice} />} footer={payBar} {...useCompanyRefresh(companyId)}>
      {hasErrorCode(query.error, 'invoice_uncharged') ? (
        <UnchargedInvoiceState />
      ) : (
        <QueryState query={query} skeleton={<DetailSkeleton />}>
          {(loadedInvoice) => (
            <InvoiceDetailContent
              invoice={loadedInvoice}
              onShowQrCode={permissions.canPay ? () => payFlow.startPayment(loadedInvoice, 'sheet') : undefined}
            />
          )}
        </QueryState>
      )}
      <PaySheets payFlow={payFlow} />
    </Screen>
  );
}
