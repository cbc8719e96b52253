import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import type { WebhookEvent } from './access-point.js';
import { participantIdSchema } from './participant-id.js';

export const DOCUMENT_RECEIVED_EVENT = 'inbox_document.received';

const TIMESTAMP_TOLERANCE_SECONDS = 300;
const SIGNATURE_PATTERN = /^t=(\d{1,12}), ?v1=([\da-f]{64})$/i;

const envelopeSchema = z.object({ event: z.string(), data: z.unknown().optional() });
const documentDataSchema = z.object({ receiverParticipantId: participantIdSchema });

export function parseWebhook(body: Buffer): WebhookEvent | null {
  try {
    const { event, data } = envelopeSchema.parse(JSON.parse(body.toString()));
    if (event !== DOCUMENT_RECEIVED_EVENT) return { type: 'other' };
    return { type: 'document_received', peppolId: documentDataSchema.parse(data).receiverParticipantId };
  } catch {
    return null;
  }
}

/** The signature is the HMAC-SHA256 of "{t}.{webhook ID}.{body}", keyed with the whole secret, "whsec_" included. */
export function isWebhookAuthentic(body: Buffer, headers: IncomingHttpHeaders, secret: string, now: Date): boolean {
  const [, timestamp, signature] = SIGNATURE_PATTERN.exec(String(headers['x-sapi-webhook-signature'])) ?? [];
  if (!signature || Math.abs(now.getTime() / 1000 - Number(timestamp)) > TIMESTAMP_TOLERANCE_SECONDS) return false;

  const hmac = createHmac('sha256', secret).update(`${timestamp}.${headers['x-sapi-webhook-id']}.`).update(body);
  return timingSafeEqual(hmac.digest(), Buffer.from(signature, 'hex'));
}
