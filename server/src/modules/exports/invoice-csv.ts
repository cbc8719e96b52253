import { countBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { getLocalDate } from '../../infrastructure/time.js';
import type { ExportTexts } from '../../locales/export-texts.js';
import type { VatSubtotal } from '../../peppol/ubl/document-fields.js';
import { BYTE_ORDER_MARK, formatCsvLine, formatDate, formatIdentifier, type CsvCell } from './csv.js';
import type { ExportedInvoice, ExportNote } from './exported-invoices.js';

/** Suppliers choose the rates, so the rarest ones share a pair of columns. */
const MAX_RATE_COUNT = 20;

/** One line, except for the VAT columns, which are known only once every invoice has been read. */
export interface InvoiceCsvRecord {
  leadingCells: CsvCell[];
  vatSubtotals: VatSubtotal[];
  trailingCells: CsvCell[];
}

export function createInvoiceCsvRecord(
  invoice: ExportedInvoice,
  xmlFileName: string | null,
  notes: ExportNote[],
  texts: ExportTexts,
): InvoiceCsvRecord {
  return {
    leadingCells: [
      texts.documentTypes[invoice.documentType],
      invoice.supplierName ?? formatIdentifier(invoice.senderPeppolId),
      formatIdentifier(invoice.supplierIco),
      formatIdentifier(invoice.supplierVat),
      formatIdentifier(invoice.number),
      formatDate(invoice.issueDate),
      formatDate(invoice.dueDate),
      formatDate(getLocalDate(invoice.receivedAt)),
    ],
    vatSubtotals: invoice.vatSubtotals,
    trailingCells: [
      invoice.totalCents,
      invoice.payableCents,
      invoice.currency,
      formatIdentifier(invoice.variableSymbol),
      formatDate(invoice.paidAt && getLocalDate(invoice.paidAt)),
      xmlFileName,
      notes.map((note) => texts.notes[note]).join(', '),
    ],
  };
}

/** Returns the rates that get their own columns, highest first, followed by null if any other subtotal exists. */
function selectRateColumns(records: InvoiceCsvRecord[]): (string | null)[] {
  const allRates = records.flatMap(({ vatSubtotals }) => vatSubtotals.map(({ vatRate }) => vatRate));
  const countsByRate = countBy(
    allRates.filter((rate) => rate !== null),
    String,
  );
  const rates = Object.entries(countsByRate)
    .toSorted(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_RATE_COUNT)
    .map(([rate]) => rate)
    .toSorted((first, second) => Number(second) - Number(first));
  return allRates.every((rate) => rate !== null && rates.includes(rate)) ? rates : [...rates, null];
}

function sumKnownCents(amounts: (number | null)[]): number | null {
  const knownAmounts = amounts.filter((amount) => amount !== null);
  return knownAmounts.length === 0 ? null : sum(knownAmounts);
}

function createVatCells(vatSubtotals: VatSubtotal[], rates: (string | null)[]): CsvCell[] {
  return rates.flatMap((rate) => {
    const subtotals = vatSubtotals.filter(({ vatRate }) => (rates.includes(vatRate) ? vatRate : null) === rate);
    return [
      sumKnownCents(subtotals.map(({ taxableCents }) => taxableCents)),
      sumKnownCents(subtotals.map(({ vatCents }) => vatCents)),
    ];
  });
}

function createHeader(rates: (string | null)[], texts: ExportTexts): string[] {
  const rateLabels = rates.map((rate) => (rate === null ? texts.otherRates : `${rate.replace('.', ',')} %`));
  return [
    ...[texts.type, texts.supplier, texts.ico, texts.vatId, texts.number],
    ...[texts.issueDate, texts.dueDate, texts.receivedDate],
    ...rateLabels.flatMap((label) => [`${texts.vatBase} ${label}`, `${texts.vat} ${label}`]),
    ...[texts.total, texts.payable, texts.currency, texts.variableSymbol, texts.paidDate, texts.file, texts.note],
  ];
}

export function* generateInvoiceCsv(records: InvoiceCsvRecord[], texts: ExportTexts): Generator<string> {
  const rates = selectRateColumns(records);
  yield BYTE_ORDER_MARK + formatCsvLine(createHeader(rates, texts));
  for (const { leadingCells, vatSubtotals, trailingCells } of records) {
    yield formatCsvLine([...leadingCells, ...createVatCells(vatSubtotals, rates), ...trailingCells]);
  }
}
