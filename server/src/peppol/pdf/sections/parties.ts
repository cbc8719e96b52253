import type { LocalizedText } from '../../../locales/language.js';
import { PDF_LABELS } from '../../../locales/pdf-labels.js';
import type { DocumentFields, Party } from '../../ubl/document-fields.js';
import { type Field, layoutFields } from '../fields.js';
import { formatAddress, formatLabel, joinValues, MISSING_VALUE } from '../format-values.js';
import type { PageFlow } from '../page-flow.js';
import { createSpacer, layoutText, type TextLine } from '../text-layout.js';
import { CARD, COLORS, type Column, CONTENT_COLUMN, getGridColumn, insetColumn, STYLES } from '../theme.js';

const SUPPLIER_CARD = getGridColumn(CONTENT_COLUMN, 0, 2, CARD.gap);
const BUYER_CARD = getGridColumn(CONTENT_COLUMN, 1, 2, CARD.gap);
const LABEL_WIDTH = 78;

export function addParties(flow: PageFlow, { supplier, buyer }: DocumentFields): void {
  flow.addRow({
    blocks: [
      layoutParty(PDF_LABELS.supplier, supplier, insetColumn(SUPPLIER_CARD, CARD.padding)),
      layoutParty(PDF_LABELS.buyer, buyer, insetColumn(BUYER_CARD, CARD.padding)),
    ],
    padding: CARD.padding,
    drawBackground(top, height) {
      for (const { x, width } of [SUPPLIER_CARD, BUYER_CARD]) {
        flow.pdf.roundedRect(x, top, width, height, CARD.radius).lineWidth(0.8).stroke(COLORS.border);
      }
    },
  });
}

function layoutParty(role: LocalizedText, party: Party, column: Column): TextLine[] {
  const identifiers: Field[] = [
    [PDF_LABELS.ico, party.ico],
    [PDF_LABELS.dic, party.dic],
    [PDF_LABELS.vatId, party.vatId],
    [PDF_LABELS.peppolId, party.peppolId],
  ];
  const contact = joinValues([party.contactName, party.phone, party.email], ' · ');
  const details = layoutText(joinValues([party.legalForm, contact], '\n'), STYLES.detail, column);
  return [
    ...layoutText(formatLabel(role), STYLES.overline, column),
    createSpacer(3),
    ...layoutText(party.name ?? MISSING_VALUE, STYLES.heading, column),
    ...layoutText(party.tradingName, STYLES.body, column),
    ...layoutText(formatAddress(party.address, '\n'), STYLES.body, column),
    createSpacer(5),
    ...layoutFields(identifiers, column, LABEL_WIDTH, STYLES.body),
    createSpacer(details.length > 0 ? 5 : 0),
    ...details,
  ];
}
