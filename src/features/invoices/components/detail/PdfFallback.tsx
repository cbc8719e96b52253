import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../shared/ui/Banner';
import { InvoiceFieldsView } from '../fields/InvoiceFieldsView';

export function PdfFallback({ invoiceId, onRetry }: { invoiceId: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);

  return (
    <>
      <Banner
        tone="neutral"
        icon="document-text-outline"
        message={t('pdf.unavailable')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
      <InvoiceFieldsView invoiceId={invoiceId} />
    </>
  );
}
