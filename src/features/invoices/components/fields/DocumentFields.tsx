import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../../shared/format/dates';
import { joinParts } from '../../invoiceText';
import type { InvoiceFields } from '../../invoiceTypes';
import { FieldGroup } from './FieldGroup';

export function DocumentFields({ fields }: { fields: InvoiceFields }): ReactElement {
  const { t } = useTranslation('invoices');
  const { period, references } = fields;
  const formatOptionalDate = (date: string | null) => date && formatDate(date);

  return (
    <FieldGroup
      label={t(fields.documentType === 'credit_note' ? 'status.creditNote' : 'detail.title')}
      fields={[
        [t('fields.number'), fields.number],
        [t('fields.issueDate'), formatOptionalDate(fields.issueDate)],
        [t('fields.deliveryDate'), formatOptionalDate(fields.delivery.date)],
        [t('fields.taxPointDate'), formatOptionalDate(fields.taxPointDate)],
        [t('payment.dueDate'), formatOptionalDate(fields.dueDate)],
        [t('fields.period'), period && joinParts([period.startDate, period.endDate].map(formatOptionalDate), ' – ')],
        [t('fields.orderNumber'), references.orderNumber],
        [t('fields.contractNumber'), references.contractNumber],
        [t('fields.buyerReference'), references.buyerReference],
        [t('fields.referencedInvoices'), references.invoices.map(({ number }) => number).join(', ')],
        [t('fields.paymentTerms'), fields.payment.terms],
      ]}
    />
  );
}
