import type { LocalizedText } from '../../../locales/language.js';
import { INVOICE_TYPE_TITLES, PDF_LABELS } from '../../../locales/pdf-labels.js';
import type { DocumentFields } from '../../ubl/document-fields.js';
import { formatLabel, joinValues, MISSING_VALUE } from '../format-values.js';
import type { PageFlow } from '../page-flow.js';
import { layoutText } from '../text-layout.js';
import { type Column, CONTENT_COLUMN, SECTION_GAP, STYLES } from '../theme.js';

const TITLE_COLUMN: Column = { x: CONTENT_COLUMN.x, width: 290 };
const NUMBER_COLUMN: Column = { x: CONTENT_COLUMN.x + 300, width: CONTENT_COLUMN.width - 300, align: 'right' };

export function getDocumentTitle({ documentType, isSelfBilled, typeCode }: DocumentFields): LocalizedText {
  if (documentType === 'credit_note') return isSelfBilled ? PDF_LABELS.selfBilledCreditNote : PDF_LABELS.creditNote;
  if (isSelfBilled) return PDF_LABELS.selfBilledInvoice;
  return INVOICE_TYPE_TITLES.get(typeCode ?? '') ?? PDF_LABELS.invoice;
}

export function addHeading(flow: PageFlow, document: DocumentFields): void {
  const title = getDocumentTitle(document);
  const subtitle = joinValues([title.en, document.isSelfBilled ? PDF_LABELS.selfBilledNotice.sk : null], ' · ');
  const numberStyle = { ...STYLES.amount, lineHeight: STYLES.title.lineHeight };
  flow.addRow({
    blocks: [
      [...layoutText(title.sk, STYLES.title, TITLE_COLUMN), ...layoutText(subtitle, STYLES.subtitle, TITLE_COLUMN)],
      [
        ...layoutText(document.number ?? MISSING_VALUE, numberStyle, NUMBER_COLUMN),
        ...layoutText(formatLabel(PDF_LABELS.number), STYLES.subtitle, NUMBER_COLUMN),
      ],
    ],
  });
  flow.addSpace(SECTION_GAP);
}
