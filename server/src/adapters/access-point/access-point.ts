import type { IncomingHttpHeaders } from 'node:http';

export interface DocumentMetadata {
  /** Senders may choose it, so two different documents can have the same one. */
  documentId: string;
  senderPeppolId: string;
  createdAt: Date | null;
}

/** The document exchange of SAPI-SK, which every conforming provider offers. */
export interface DocumentSource {
  /** Yields the documents that are not acknowledged, oldest first, and requests each page only when it is needed. */
  listDocuments(peppolId: string): AsyncIterable<DocumentMetadata>;
  /** Resolves to the unparsed response, or rejects with ResponseTooLargeError. */
  fetchDocument(peppolId: string, documentId: string): Promise<Uint8Array>;
  acknowledgeDocument(peppolId: string, documentId: string): Promise<void>;
}

export interface Participant {
  peppolId: string;
  legalName: string | null;
  /** The address that the tax portal holds for the company, in lower case. */
  officialEmail: string | null;
  isReceiving: boolean;
}

export interface ParticipantPage {
  participants: Participant[];
  nextPageToken?: string;
}

export type WebhookEvent = { type: 'document_received'; peppolId: string } | { type: 'other' };

/** Registration and webhooks. SAPI-SK covers neither, so each provider needs its own implementation. */
export interface ParticipantRegistry {
  listParticipants(pageToken?: string): Promise<ParticipantPage>;
  /** The activation is complete once the participant is listed with isReceiving. */
  requestActivation(peppolId: string, idempotencyKey: string): Promise<void>;
  /** The SAPI-SK client loses access to every participant that `peppolIds` omits. */
  replaceParticipantAccess(peppolIds: string[]): Promise<void>;
  /** Resolves to the signing secret of the new webhook. */
  replaceWebhook(peppolId: string, url: string): Promise<string>;
  /** Returns null for a malformed body. The event is unauthenticated; its peppolId selects the secret. */
  parseWebhook(body: Buffer): WebhookEvent | null;
  isWebhookAuthentic(body: Buffer, headers: IncomingHttpHeaders, secret: string): boolean;
}

export class AccessPointError extends Error {
  constructor(
    message: string,
    readonly statusCode?: number,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The provider did not process the request, and accepts none for `retryAfterMs`. */
export class ThrottledError extends Error {
  constructor(readonly retryAfterMs: number) {
    super(`access point accepts no request for retryAfterMs ${retryAfterMs}`);
  }
}

export class ResponseTooLargeError extends Error {
  constructor(maxResponseBytes: number) {
    super(`access point response exceeds maxResponseBytes ${maxResponseBytes}`);
  }
}
