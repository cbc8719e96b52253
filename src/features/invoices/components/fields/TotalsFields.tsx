import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../../shared/format/money';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { formatDecimal, joinParts } from '../../invoiceText';
import type { InvoiceFields } from '../../invoiceTypes';
import { Amount } from './Amount';
import { FieldGroup } from './FieldGroup';

export function TotalsFields({ fields }: { fields: InvoiceFields }): ReactElement {
  const { t } = useTranslation('invoices');
  const { vatSubtotals, totals, currency } = fields;
  const formatAmount = (amountCents: number | null) =>
    amountCents === null ? null : formatMoney(amountCents, currency);
  const formatNonZeroAmount = (amountCents: number | null) => formatAmount(amountCents || null);

  return (
    <>
      {vatSubtotals.length > 0 && (
        <RowGroup label={t('fields.vatBreakdown')}>
          {vatSubtotals.map(({ vatRate, taxableCents, vatCents, exemptionReason }, index) => (
            <Row
              key={index}
              title={vatRate ? t('fields.vatRate', { rate: formatDecimal(vatRate) }) : t('fields.vat')}
              description={joinParts([
                taxableCents !== null && t('fields.taxBase', { amount: formatMoney(taxableCents, currency) }),
                exemptionReason,
              ])}
              trailing={<Amount amountCents={vatCents} currency={currency} />}
            />
          ))}
        </RowGroup>
      )}
      <FieldGroup
        label={t('fields.totals')}
        fields={[
          [t('fields.allowances'), formatNonZeroAmount(totals.allowanceCents)],
          [t('fields.charges'), formatNonZeroAmount(totals.chargeCents)],
          [t('fields.net'), formatAmount(totals.netCents)],
          [t('fields.vat'), formatAmount(totals.vatCents)],
          [t('fields.gross'), formatAmount(totals.totalCents)],
          [t('fields.prepaid'), formatNonZeroAmount(totals.prepaidCents)],
          [t('fields.rounding'), formatNonZeroAmount(totals.roundingCents)],
          [
            t(fields.documentType === 'credit_note' ? 'detail.credited' : 'detail.amountToPay'),
            formatAmount(totals.payableCents),
          ],
        ]}
      />
    </>
  );
}
