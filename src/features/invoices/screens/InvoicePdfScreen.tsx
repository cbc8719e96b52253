import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../providers/services/useServices';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { Spinner } from '../../../shared/ui/Spinner';
import { InvoiceHeader } from '../components/detail/InvoiceHeader';
import { PdfFallback } from '../components/detail/PdfFallback';
import { useInvoice } from '../hooks/useInvoice';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import type { InvoiceDetail } from '../invoiceTypes';

function PdfContent({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { PdfViewer } = useServices();
  const { file, hasFailed, reportViewerError, reloadPdf } = useInvoicePdf(invoice);

  return (
    <Screen header={<InvoiceHeader invoice={invoice} />} isScrollable={hasFailed}>
      {hasFailed ? (
        <PdfFallback invoiceId={invoice.id} onRetry={reloadPdf} />
      ) : (
        <View className="flex-1 justify-center bg-muted">
          {file ? (
            <PdfViewer uri={file.uri} mode="full" accessibilityLabel={file.fileName} onError={reportViewerError} />
          ) : (
            <Spinner />
          )}
        </View>
      )}
    </Screen>
  );
}

export function InvoicePdfScreen({ route }: RootScreenProps<'InvoicePdf'>): ReactElement {
  const query = useInvoice(route.params.invoiceId);
  if (query.data) return <PdfContent invoice={query.data} />;

  return (
    <Screen header={<InvoiceHeader invoice={undefined} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
