import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../shared/ui/Banner';
import { useXmlPrefetch } from '../../hooks/useXmlPrefetch';
import { isReadable } from '../../invoiceStatus';
import type { InvoiceDetail } from '../../invoiceTypes';
import { getDocumentWarnings } from '../../paymentWarnings';
import { AmountCard } from './AmountCard';
import { Attachments } from './Attachments';
import { PaymentCard } from './PaymentCard';
import { PdfCard } from './PdfCard';
import { RelatedDocuments } from './RelatedDocuments';
import { UnreadableDocument } from './UnreadableDocument';

interface InvoiceDetailContentProps {
  invoice: InvoiceDetail;
  /** Absent for a member who may not pay. */
  onShowQrCode?: () => void;
}

export function InvoiceDetailContent({ invoice, onShowQrCode }: InvoiceDetailContentProps): ReactElement {
  const { t } = useTranslation('invoices');
  useXmlPrefetch(invoice);
  if (!isReadable(invoice)) return <UnreadableDocument invoice={invoice} />;

  return (
    <>
      {getDocumentWarnings(t, invoice).map(({ kind, ...warning }) => (
        <Banner key={kind} {...warning} />
      ))}
      <AmountCard invoice={invoice} />
      {invoice.isPaymentTracked && <PaymentCard invoice={invoice} onShowQrCode={onShowQrCode} />}
      <RelatedDocuments invoice={invoice} />
      <PdfCard invoice={invoice} />
      <Attachments invoice={invoice} />
    </>
  );
}
