import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { CamtMessageType } from '../src/infrastructure/config/bank-settings.js';
import { BANK_IBAN, BANK_WEBHOOK_SECRET } from './environment.js';

export interface BankCredit {
  variableSymbol: string;
  amountCents: number;
  /** Random by default; null omits it. Repeating one reports the same payment again. */
  entryReference?: string | null;
  isReversal?: boolean;
}

const ELEMENT_NAMES: Record<CamtMessageType, [message: string, report: string]> = {
  'camt.052': ['BkToCstmrAcctRpt', 'Rpt'],
  'camt.053': ['BkToCstmrStmt', 'Stmt'],
  'camt.054': ['BkToCstmrDbtCdtNtfctn', 'Ntfctn'],
};

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function buildCamtEntry({
  variableSymbol,
  amountCents,
  entryReference = randomUUID(),
  isReversal = false,
}: BankCredit): string {
  return `<Ntry>
    <Amt Ccy="EUR">${(amountCents / 100).toFixed(2)}</Amt><CdtDbtInd>CRDT</CdtDbtInd><RvslInd>${isReversal}</RvslInd><Sts>BOOK</Sts>
    ${entryReference === null ? '' : `<AcctSvcrRef>${escapeXml(entryReference)}</AcctSvcrRef>`}
    <NtryDtls><TxDtls><Refs><EndToEndId>/VS${escapeXml(variableSymbol)}/SS/KS</EndToEndId></Refs></TxDtls></NtryDtls>
  </Ntry>`;
}

export function buildCamtMessage(
  entries: string[],
  messageType: CamtMessageType = 'camt.054',
  iban = BANK_IBAN,
): string {
  const [messageName, reportName] = ELEMENT_NAMES[messageType];
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:${messageType}.001.02"><${messageName}>
  <GrpHdr><MsgId>${randomUUID()}</MsgId></GrpHdr>
  <${reportName}><Acct><Id><IBAN>${iban}</IBAN></Id></Acct>${entries.join('')}</${reportName}>
</${messageName}></Document>`;
}

export function createSignedHeaders(body: string | Buffer, sentAt = new Date()): Record<string, string> {
  const messageId = randomUUID();
  return {
    'content-type': 'application/xml',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(BANK_WEBHOOK_SECRET).sign(messageId, sentAt, body),
  };
}

/** Reports `credit` to the server at `apiUrl` as the bank does, and returns the server's answer. */
export async function sendBankCredit(apiUrl: string, credit: BankCredit): Promise<unknown> {
  const body = buildCamtMessage([buildCamtEntry(credit)]);
  const response = await fetch(`${apiUrl}/webhooks/bank`, { method: 'POST', headers: createSignedHeaders(body), body });
  if (!response.ok) throw new Error(`bank webhook answered ${response.status}: ${await response.text()}`);
  return response.json();
}
