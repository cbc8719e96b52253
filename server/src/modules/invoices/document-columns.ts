import { createHash } from 'node:crypto';
import type { InspectedDocument } from '../../adapters/document-processor/document-processor.js';
import type { Inspection, PaymentDisabledReason } from '../../peppol/ubl/inspection.js';
import { createSearchText } from './search-text.js';

const UNTRACKED_REASONS: (PaymentDisabledReason | null)[] = [
  'unreadable',
  'self_billing',
  'credit_note',
  'amount_not_positive',
];

/** UNTDID 1001: debit note and corrected invoice. */
const CORRECTION_TYPE_CODES: (string | null)[] = ['383', '384'];

export interface DocumentColumns extends Inspection {
  contentSha256: string;
  duplicateKey: string;
  searchText: string;
  isCorrection: boolean;
  isPaymentTracked: boolean;
}

export function createKey(...parts: (string | null)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** An ordinary invoice that refers to another one settles an advance, and corrects nothing. */
function isCorrection({ referencedInvoices, documentType, typeCode, totalCents }: Inspection): boolean {
  if (referencedInvoices.length === 0) return false;
  return documentType === 'credit_note' || CORRECTION_TYPE_CODES.includes(typeCode) || (totalCents ?? 0) < 0;
}

/** Returns the columns that follow from the content of a document. */
export function createDocumentColumns(
  { inspection, contentSha256 }: InspectedDocument,
  senderPeppolId: string,
): DocumentColumns {
  const { documentType, number, issueDate } = inspection;
  return {
    ...inspection,
    contentSha256,
    // Without a number, only an identical copy is a duplicate.
    duplicateKey: createKey(senderPeppolId, documentType, number ?? contentSha256, issueDate),
    searchText: createSearchText(inspection, senderPeppolId),
    isCorrection: isCorrection(inspection),
    isPaymentTracked: !UNTRACKED_REASONS.includes(inspection.paymentDisabledReason),
  };
}
