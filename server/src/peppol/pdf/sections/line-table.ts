import { PDF_LABELS } from '../../../locales/pdf-labels.js';
import type { AllowanceCharge, DocumentFields, Line } from '../../ubl/document-fields.js';
import { drawRule } from '../draw-lines.js';
import { layoutColumnHeading } from '../fields.js';
import {
  formatAmount,
  formatLabel,
  formatPercent,
  formatPeriod,
  formatPrice,
  formatQuantity,
  formatVatRate,
  joinValues,
  MISSING_VALUE,
} from '../format-values.js';
import type { PageFlow, Row } from '../page-flow.js';
import { layoutText, type TextLine } from '../text-layout.js';
import { CARD, COLORS, type Column, CONTENT_COLUMN, SECTION_GAP, STYLES } from '../theme.js';

const LEFT = CONTENT_COLUMN.x + CARD.padding;
const COLUMNS = {
  id: { x: LEFT, width: 24 },
  item: { x: LEFT + 27, width: 190 },
  quantity: { x: LEFT + 221, width: 66, align: 'right' },
  unitPrice: { x: LEFT + 291, width: 72, align: 'right' },
  vat: { x: LEFT + 367, width: 40, align: 'right' },
  net: { x: LEFT + 411, width: 80.28, align: 'right' },
} satisfies Record<string, Column>;

const ROW_PADDING = 4.5;
const FIRST_ROW_RESERVED_HEIGHT = 60;

export function addLineTable(flow: PageFlow, document: DocumentFields): void {
  function createBodyRow(blocks: TextLine[][]): Row {
    return {
      blocks,
      padding: ROW_PADDING,
      drawBackground: (top, height) => drawRule(flow.pdf, CONTENT_COLUMN, top + height),
    };
  }

  const headerRow = createHeaderRow(flow.pdf, document.currency);
  flow.addRow(headerRow);
  flow.headerRow = headerRow;
  flow.addRows(document.lines, (line) => createBodyRow(layoutLine(line)));
  flow.addRows(document.allowanceCharges, (allowanceCharge) => createBodyRow(layoutAllowanceCharge(allowanceCharge)));
  flow.headerRow = undefined;
  flow.addSpace(SECTION_GAP);
}

function createHeaderRow(pdf: PDFKit.PDFDocument, currency: string | null): Row {
  const netLabel = { ...PDF_LABELS.lineNet, en: joinValues([PDF_LABELS.lineNet.en, currency], ', ') };
  return {
    blocks: [
      layoutText('#', STYLES.overline, COLUMNS.id),
      layoutColumnHeading(PDF_LABELS.item, COLUMNS.item),
      layoutColumnHeading(PDF_LABELS.quantity, COLUMNS.quantity),
      layoutColumnHeading(PDF_LABELS.unitPrice, COLUMNS.unitPrice),
      layoutColumnHeading(PDF_LABELS.vat, COLUMNS.vat),
      layoutColumnHeading(netLabel, COLUMNS.net),
    ],
    padding: 5,
    reservedHeight: FIRST_ROW_RESERVED_HEIGHT,
    drawBackground: (top, height) =>
      pdf.roundedRect(CONTENT_COLUMN.x, top, CONTENT_COLUMN.width, height, 6).fill(COLORS.muted),
  };
}

function layoutLine(line: Line): TextLine[][] {
  const hasBaseQuantity = line.baseQuantity !== null && line.baseQuantity !== '1';
  const priceBase = hasBaseQuantity ? `/ ${formatQuantity(line.baseQuantity, line.unitCode)}` : null;
  return [
    layoutText(line.id, STYLES.label, COLUMNS.id),
    [
      ...layoutText(line.name ?? MISSING_VALUE, STYLES.body, COLUMNS.item),
      ...layoutText(formatLineDetails(line), STYLES.detail, COLUMNS.item),
    ],
    layoutText(formatQuantity(line.quantity, line.unitCode), STYLES.figure, COLUMNS.quantity),
    [
      ...layoutText(formatPrice(line.unitPrice), STYLES.figure, COLUMNS.unitPrice),
      ...layoutText(priceBase, STYLES.detail, COLUMNS.unitPrice),
    ],
    layoutText(formatVatRate(line), STYLES.figure, COLUMNS.vat),
    layoutText(formatAmount(line.netCents), STYLES.figure, COLUMNS.net),
  ];
}

function formatLineDetails(line: Line): string {
  const details = [
    line.description === line.name ? null : line.description,
    line.note,
    line.itemCode && `${formatLabel(PDF_LABELS.itemCode)}: ${line.itemCode}`,
    line.period && `${formatLabel(PDF_LABELS.period)}: ${formatPeriod(line.period)}`,
    ...line.properties.map(({ name, value }) => joinValues([name, value], ': ')),
    ...line.allowanceCharges.map((item) => `${formatAllowanceCharge(item)}: ${formatAmount(getSignedCents(item))}`),
  ];
  return joinValues(details, '\n');
}

function layoutAllowanceCharge(allowanceCharge: AllowanceCharge): TextLine[][] {
  return [
    layoutText(formatAllowanceCharge(allowanceCharge), STYLES.body, COLUMNS.item),
    layoutText(formatVatRate(allowanceCharge), STYLES.figure, COLUMNS.vat),
    layoutText(formatAmount(getSignedCents(allowanceCharge)), STYLES.figure, COLUMNS.net),
  ];
}

function formatAllowanceCharge({ isCharge, percent, reason }: AllowanceCharge): string {
  const label = formatLabel(isCharge ? PDF_LABELS.charge : PDF_LABELS.allowance);
  return joinValues([label, percent && formatPercent(percent), reason && `(${reason})`], ' ');
}

function getSignedCents({ isCharge, amountCents }: AllowanceCharge): number | null {
  return amountCents && (isCharge ? amountCents : -amountCents);
}
