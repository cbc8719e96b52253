import { PAYMENT_METHOD_LABELS, PDF_LABELS } from '../../../locales/pdf-labels.js';
import type { DocumentFields, ReferencedInvoice } from '../../ubl/document-fields.js';
import { type Field, selectPresentFields } from '../fields.js';
import { formatDate, formatLabel, formatPeriod } from '../format-values.js';
import type { PageFlow } from '../page-flow.js';
import { layoutText, type TextLine } from '../text-layout.js';
import { CARD, CONTENT_COLUMN, getGridColumn, insetColumn, STYLES } from '../theme.js';

const GRID = insetColumn(CONTENT_COLUMN, CARD.padding);
const COLUMN_COUNT = 4;
const COLUMN_GAP = 6;
const ROW_PADDING = 4;

export function addDatesAndReferences(flow: PageFlow, document: DocumentFields): void {
  const fields = selectPresentFields(getFields(document));
  flow.addSpace(CARD.gap - ROW_PADDING);
  for (let start = 0; start < fields.length; start += COLUMN_COUNT) {
    flow.addRow({ blocks: fields.slice(start, start + COLUMN_COUNT).map(layoutGridField), padding: ROW_PADDING });
  }
  flow.addSpace(CARD.gap - ROW_PADDING);
}

function getFields({
  issueDate,
  dueDate,
  taxPointDate,
  period,
  delivery,
  payment,
  references,
}: DocumentFields): Field[] {
  return [
    [PDF_LABELS.issueDate, formatDate(issueDate)],
    [PDF_LABELS.deliveryDate, formatDate(delivery.date)],
    [PDF_LABELS.taxPointDate, formatDate(taxPointDate)],
    [PDF_LABELS.dueDate, formatDate(dueDate)],
    [PDF_LABELS.paymentMethod, payment.method && formatLabel(PAYMENT_METHOD_LABELS[payment.method])],
    [PDF_LABELS.period, formatPeriod(period)],
    ...references.invoices.map((invoice): Field => [PDF_LABELS.referencedInvoice, formatReferencedInvoice(invoice)]),
    [PDF_LABELS.orderNumber, references.orderNumber],
    [PDF_LABELS.salesOrderNumber, references.salesOrderNumber],
    [PDF_LABELS.contractNumber, references.contractNumber],
    [PDF_LABELS.despatchNumber, references.despatchNumber],
    [PDF_LABELS.projectNumber, references.projectNumber],
    [PDF_LABELS.buyerReference, references.buyerReference],
  ];
}

function formatReferencedInvoice({ number, issueDate }: ReferencedInvoice): string {
  return issueDate === null ? number : `${number} (${formatDate(issueDate)})`;
}

function layoutGridField([label, value]: Field, index: number): TextLine[] {
  const column = getGridColumn(GRID, index, COLUMN_COUNT, COLUMN_GAP);
  return [...layoutText(formatLabel(label), STYLES.detail, column), ...layoutText(value, STYLES.strong, column)];
}
