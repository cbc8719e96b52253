import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney, parseAmountCents } from '../../../../shared/format/money';
import { Button } from '../../../../shared/ui/Button';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Text } from '../../../../shared/ui/Text';
import { formatDecimal, joinParts } from '../../invoiceText';
import type { InvoiceFields, InvoicesTranslator } from '../../invoiceTypes';
import { Amount } from './Amount';

// A document can have thousands of lines, and this view is not virtualized because it also sits inside the detail.
const LINE_BATCH_SIZE = 50;

type Line = InvoiceFields['lines'][number];

/** A unit price may have more than two decimals, and then keeps them all. */
function formatUnitPrice(unitPrice: string, currency: string | null): string {
  const priceCents = parseAmountCents(unitPrice);
  return priceCents === null ? joinParts([formatDecimal(unitPrice), currency], ' ') : formatMoney(priceCents, currency);
}

function describeLine(t: InvoicesTranslator, line: Line, currency: string | null): string {
  const { quantity, unitPrice, baseQuantity, vatRate } = line;
  const price =
    unitPrice && joinParts([formatUnitPrice(unitPrice, currency), baseQuantity !== '1' && baseQuantity], ' / ');
  return joinParts([
    joinParts([quantity && formatDecimal(quantity), price], ' × '),
    vatRate && t('fields.vatRate', { rate: formatDecimal(vatRate) }),
  ]);
}

export function LineItems({ fields }: { fields: InvoiceFields }): ReactElement | null {
  const { lines, currency, omittedLineCount } = fields;
  const { t } = useTranslation('invoices');
  const [shownCount, setShownCount] = useState(LINE_BATCH_SIZE);
  if (lines.length === 0) return null;

  return (
    <RowGroup label={t('fields.lines')}>
      {lines.slice(0, shownCount).map((line, index) => (
        <Row
          key={index}
          title={line.name ?? line.description ?? String(index + 1)}
          titleLineCount={6}
          description={describeLine(t, line, currency)}
          trailing={<Amount amountCents={line.netCents} currency={currency} />}
        />
      ))}
      {shownCount < lines.length && (
        <Button
          variant="link"
          label={t('fields.showMoreLines', { count: lines.length - shownCount })}
          onPress={() => setShownCount(shownCount + LINE_BATCH_SIZE)}
        />
      )}
      {shownCount >= lines.length && omittedLineCount > 0 && (
        <Text variant="caption" className="p-4">
          {t('fields.omittedLines', { count: omittedLineCount })}
        </Text>
      )}
    </RowGroup>
  );
}
