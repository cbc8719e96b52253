import type { PushPayload } from '../../src/modules/notifications/push.js';

/** Returns the invoiceId of each request that announces an invoice. */
export function listInvoiceIds(requests: { body: unknown }[]): string[] {
  const payloads = requests.map(({ body }) => (body as { body: PushPayload }).body);
  return payloads.flatMap((payload) => (payload.type === 'invoice' ? [payload.invoiceId] : []));
}
