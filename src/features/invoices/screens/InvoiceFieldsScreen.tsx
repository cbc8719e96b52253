import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { InvoiceHeader } from '../components/detail/InvoiceHeader';
import { InvoiceFieldsView } from '../components/fields/InvoiceFieldsView';
import { useInvoice } from '../hooks/useInvoice';

export function InvoiceFieldsScreen({ route }: RootScreenProps<'InvoiceFields'>): ReactElement {
  const { invoiceId } = route.params;
  const { data: invoice } = useInvoice(invoiceId);

  return (
    <Screen header={<InvoiceHeader invoice={invoice} />}>
      <InvoiceFieldsView invoiceId={invoiceId} />
    </Screen>
  );
}
