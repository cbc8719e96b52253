import { PDF_LABELS, VAT_CATEGORY_LABELS } from '../../../locales/pdf-labels.js';
import type { DocumentFields, VatSubtotal } from '../../ubl/document-fields.js';
import { type Field, layoutColumnHeading, layoutFields } from '../fields.js';
import { formatAmount, formatLabel, formatVatRate, joinValues } from '../format-values.js';
import type { PageFlow } from '../page-flow.js';
import { createRule, createSpacer, layoutText, mergeLines, type TextLine } from '../text-layout.js';
import { CARD, type Column, CONTENT_COLUMN, getGridColumn, insetColumn, SECTION_GAP, STYLES } from '../theme.js';
import { getPayableLabel } from './payment-box.js';

const SECTION = insetColumn(CONTENT_COLUMN, CARD.padding);
const COLUMN_GAP = 2 * CARD.padding + CARD.gap;
const VAT_TABLE = getGridColumn(SECTION, 0, 2, COLUMN_GAP);
const TOTALS_COLUMN: Column = { ...getGridColumn(SECTION, 1, 2, COLUMN_GAP), align: 'right' };
const RATE_COLUMN: Column = { x: VAT_TABLE.x, width: 52 };
const TAXABLE_COLUMN: Column = { x: VAT_TABLE.x + 54, width: 88, align: 'right' };
const VAT_COLUMN: Column = { x: VAT_TABLE.x + 146, width: VAT_TABLE.width - 146, align: 'right' };
const LABEL_WIDTH = 132;
const TOTAL_STYLE = { ...STYLES.figure, lineHeight: 15 };
const PAYABLE_STYLE = { ...STYLES.heading, hasTabularFigures: true };

export function addTotals(flow: PageFlow, document: DocumentFields): void {
  flow.addRow({ blocks: [layoutVatSummary(document.vatSubtotals), layoutTotals(document)] });
  flow.addSpace(SECTION_GAP);
}

function layoutVatSummary(subtotals: VatSubtotal[]): TextLine[] {
  if (subtotals.length === 0) return [];
  const header = mergeLines(
    layoutColumnHeading(PDF_LABELS.vatRate, RATE_COLUMN),
    layoutColumnHeading(PDF_LABELS.taxable, TAXABLE_COLUMN),
    layoutColumnHeading(PDF_LABELS.vat, VAT_COLUMN),
  );
  return [createSpacer(3), ...header, createRule(7, VAT_TABLE), ...subtotals.flatMap(layoutVatSubtotal)];
}

function layoutVatSubtotal(subtotal: VatSubtotal): TextLine[] {
  const categoryLabel = VAT_CATEGORY_LABELS.get(subtotal.vatCategory ?? '');
  const exemptionReason = subtotal.exemptionReason === categoryLabel?.sk ? null : subtotal.exemptionReason;
  const explanation = joinValues([categoryLabel && formatLabel(categoryLabel), exemptionReason], '\n');
  return [
    ...mergeLines(
      layoutText(formatVatRate(subtotal), TOTAL_STYLE, RATE_COLUMN),
      layoutText(formatAmount(subtotal.taxableCents), TOTAL_STYLE, TAXABLE_COLUMN),
      layoutText(formatAmount(subtotal.vatCents), TOTAL_STYLE, VAT_COLUMN),
    ),
    ...layoutText(explanation, STYLES.detail, VAT_TABLE),
  ];
}

function layoutTotals(document: DocumentFields): TextLine[] {
  const { totals, currency } = document;
  const payable: Field = [getPayableLabel(document), formatAmount(totals.payableCents, currency)];
  const { accountingVat } = totals;
  const accountingVatFields: Field[] = accountingVat
    ? [[PDF_LABELS.accountingVat, formatAmount(accountingVat.vatCents, accountingVat.currency)]]
    : [];
  return [
    ...layoutFields(getTotalFields(document), TOTALS_COLUMN, LABEL_WIDTH, TOTAL_STYLE),
    createRule(9, TOTALS_COLUMN),
    ...layoutFields([payable], TOTALS_COLUMN, LABEL_WIDTH, PAYABLE_STYLE),
    ...layoutFields(accountingVatFields, TOTALS_COLUMN, LABEL_WIDTH, TOTAL_STYLE),
  ];
}

function getTotalFields({ totals, currency }: DocumentFields): Field[] {
  function formatAdjustment(cents: number | null, sign: 1 | -1): string | null {
    return cents ? formatAmount(sign * cents, currency) : null;
  }

  const hasAllowanceCharges = Boolean(totals.allowanceCents || totals.chargeCents);
  return [
    [PDF_LABELS.lineTotal, hasAllowanceCharges ? formatAmount(totals.lineNetCents, currency) : null],
    [PDF_LABELS.allowanceTotal, formatAdjustment(totals.allowanceCents, -1)],
    [PDF_LABELS.chargeTotal, formatAdjustment(totals.chargeCents, 1)],
    [PDF_LABELS.net, formatAmount(totals.netCents, currency)],
    [PDF_LABELS.vat, formatAmount(totals.vatCents, currency)],
    [PDF_LABELS.total, formatAmount(totals.totalCents, currency)],
    [PDF_LABELS.prepaid, formatAdjustment(totals.prepaidCents, -1)],
    [PDF_LABELS.rounding, formatAdjustment(totals.roundingCents, 1)],
  ];
}
