import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../../shared/format/dates';
import { CopyRow } from '../../../../shared/ui/CopyRow';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { ValueRow } from '../../../../shared/ui/ValueRow';
import { getInvoiceStatus, STATUS_STYLES } from '../../invoiceStatus';
import { joinParts } from '../../invoiceText';
import type { InvoiceDetail } from '../../invoiceTypes';

export function UnreadableDocument({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices');
  const isOversized = invoice.documentType === 'oversized';
  const description = isOversized
    ? t('detail.oversizedMessage')
    : joinParts([invoice.unparseableReason, t('detail.unparseableHint')], ' ');

  return (
    <>
      <EmptyState
        icon={STATUS_STYLES[getInvoiceStatus(invoice)].icon}
        tone="neutral"
        title={t(isOversized ? 'detail.oversizedTitle' : 'detail.unparseableTitle')}
        description={description}
      />
      <RowGroup>
        <CopyRow label={t('detail.sender')} value={invoice.senderPeppolId} />
        <ValueRow label={t('detail.receivedAt')} value={formatDateTime(invoice.receivedAt)} />
      </RowGroup>
    </>
  );
}
