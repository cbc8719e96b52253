import type { MockDocument } from './state.js';

const UNKNOWN_SENDER = '0245:0000000000';
const DECLARED_ENCODING = /^<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;
const ENVELOPE_SENDER = /<(?:[\w.-]+:)?Sender\b[^>]*>\s*<(?:[\w.-]+:)?Identifier\b[^>]*>\s*([^<\s]{1,200})\s*</;
const SUPPLIER_PARTY = /<(?:[\w.-]+:)?AccountingSupplierParty\b[\s\S]*?AccountingSupplierParty>/;
const ENDPOINT_ID = /EndpointID\b[^>]*schemeID=["'](\w{1,10})["'][^>]*>\s*([^<\s]{1,200})\s*</;

function getEncoding(bytes: Uint8Array): string {
  const start = Buffer.from(bytes.subarray(0, 200)).toString('latin1');
  if (start.startsWith('\xFF\xFE') || start.startsWith('<\0')) return 'utf-16le';
  if (start.startsWith('\xFE\xFF') || start.startsWith('\0<')) return 'utf-16be';
  const declaredEncoding = DECLARED_ENCODING.exec(start)?.[1] ?? 'utf-8';
  // The declaration was readable as single bytes, so it cannot truly be UTF-16.
  return /^utf/i.test(declaredEncoding) ? 'utf-8' : declaredEncoding;
}

/** SAPI-SK carries the XML as a JSON string, so a provider decodes it and leaves its declaration as it is. */
export function decodePayload(body: Uint8Array | string): string {
  if (typeof body === 'string') return body;
  const encoding = getEncoding(body);
  return new TextDecoder(encoding, { ignoreBOM: encoding === 'utf-8' }).decode(body);
}

/** Uses patterns and not a parser, because malformed documents need a sender too. */
export function findSender(payload: string): string {
  const envelopeSender = ENVELOPE_SENDER.exec(payload)?.[1];
  if (envelopeSender) return envelopeSender;
  const [, scheme, identifier] = ENDPOINT_ID.exec(SUPPLIER_PARTY.exec(payload)?.[0] ?? '') ?? [];
  return identifier ? `${scheme}:${identifier}` : UNKNOWN_SENDER;
}

export function toMetadata({ documentId, sender, receiver, createdAt }: MockDocument): Record<string, string> {
  return {
    documentId,
    documentTypeId:
      'urn:oasis:names:specification:ubl:schema:xsd:Invoice-2::Invoice##urn:cen.eu:en16931:2017#compliant#urn:fdc:peppol.eu:2017:poacc:billing:3.0::2.1',
    processId: 'urn:fdc:peppol.eu:2017:poacc:billing:01:1.0',
    senderParticipantId: sender,
    receiverParticipantId: receiver,
    creationDateTime: createdAt,
  };
}
