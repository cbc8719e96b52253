import type { Schemas } from '../api/schemas';

/** Identifies an invoice in a sentence: by its number, or by its supplier when it has none. */
export function getInvoiceName({ number, supplierName, senderPeppolId }: Schemas['Invoice']): string {
  return number ?? supplierName ?? senderPeppolId;
}
