import { PDF_LABELS } from '../../../locales/pdf-labels.js';
import type { DocumentFields, Party } from '../../ubl/document-fields.js';
import { type Field, layoutFields, selectPresentFields } from '../fields.js';
import { formatAddress, joinValues } from '../format-values.js';
import type { PageFlow } from '../page-flow.js';
import { layoutText } from '../text-layout.js';
import { CARD, CONTENT_COLUMN, insetColumn, STYLES } from '../theme.js';

const SECTION = insetColumn(CONTENT_COLUMN, CARD.padding);
const LABEL_WIDTH = 150;

export function addAdditionalInformation(flow: PageFlow, document: DocumentFields): void {
  flow.addRows(selectPresentFields(getFields(document)), (field) => ({
    blocks: [layoutFields([field], SECTION, LABEL_WIDTH, STYLES.body)],
    padding: 2,
  }));
  if (flow.isTruncated || document.omittedLineCount > 0) {
    const { sk, en } = PDF_LABELS.truncated;
    const notice = [...layoutText(sk, STYLES.strong, SECTION), ...layoutText(en, STYLES.detail, SECTION)];
    flow.addRow({ blocks: [notice], padding: CARD.padding });
  }
}

function getFields({ notes, payment, delivery, taxRepresentative, references, attachments }: DocumentFields): Field[] {
  // Without an IBAN, the payment box shows the first account.
  const otherAccounts = payment.otherAccounts.slice(payment.iban === null ? 1 : 0);
  const documents = references.documents.map(({ id, description, uri }) => joinValues([id, description, uri], ', '));
  return [
    ...notes.map((note): Field => [PDF_LABELS.note, note]),
    [PDF_LABELS.paymentTerms, payment.terms],
    [PDF_LABELS.otherAccounts, otherAccounts.join('\n')],
    [PDF_LABELS.deliveryAddress, joinValues([delivery.name, formatAddress(delivery.address, ', ')], ', ')],
    [PDF_LABELS.taxRepresentative, taxRepresentative && formatTaxRepresentative(taxRepresentative)],
    [PDF_LABELS.relatedDocuments, joinValues(documents, '\n')],
    [PDF_LABELS.attachments, attachments.map(({ fileName }) => fileName).join('\n')],
  ];
}

function formatTaxRepresentative({ name, address, vatId }: Party): string {
  return joinValues([name, formatAddress(address, ', '), vatId], ', ');
}
