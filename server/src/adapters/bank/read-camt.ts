import type { CamtMessageType } from '../../infrastructure/config/bank-settings.js';
import { parseXml } from '../../peppol/xml/parse-xml.js';
import type { XmlElement } from '../../peppol/xml/xml-element.js';
import { XmlError } from '../../peppol/xml/xml-error.js';
import { createXmlQuery } from '../../peppol/xml/xml-query.js';
import { MalformedStatementError, type BankStatement } from './bank-statement.js';
import { readEntryPayments } from './camt-entry.js';

const NAMESPACE_PATTERN = /^urn:iso:std:iso:20022:tech:xsd:(camt\.05[234])\.001\.\d\d$/;

const ACCOUNT_REPORT_PATHS: Record<CamtMessageType, string> = {
  'camt.052': 'BkToCstmrAcctRpt/Rpt',
  'camt.053': 'BkToCstmrStmt/Stmt',
  'camt.054': 'BkToCstmrDbtCdtNtfctn/Ntfctn',
};

function parseRoot(bytes: Uint8Array): XmlElement {
  try {
    return parseXml(bytes);
  } catch (error) {
    throw error instanceof XmlError ? new MalformedStatementError(error.message, { cause: error }) : error;
  }
}

/** Reads the payments to `accountIban` from a camt.052, .053 or .054 message, or throws MalformedStatementError. */
export function readCamt(bytes: Uint8Array, accountIban: string): BankStatement {
  const root = parseRoot(bytes);
  const messageType = NAMESPACE_PATTERN.exec(root.namespaceUri)?.[1] as CamtMessageType | undefined;
  if (!messageType) {
    throw new MalformedStatementError(
      `namespace must be of camt.052, .053 or .054, received "${root.namespaceUri.slice(0, 100)}"`,
    );
  }

  const query = createXmlQuery({ '': root.namespaceUri });
  const reports = query.findAll(root, ACCOUNT_REPORT_PATHS[messageType]);
  if (reports.length === 0)
    throw new MalformedStatementError(`${messageType} must contain ${ACCOUNT_REPORT_PATHS[messageType]}`);

  const paymentsByEntry = reports.flatMap((report) => {
    const iban = query.findText(report, 'Acct/Id/IBAN')?.replaceAll(/\s/g, '').toUpperCase();
    if (!iban) throw new MalformedStatementError(`${report.name} must contain Acct/Id/IBAN`);
    return query.findAll(report, 'Ntry').map((entry) => (iban === accountIban ? readEntryPayments(query, entry) : []));
  });
  return {
    messageType,
    payments: paymentsByEntry.flat(),
    ignoredEntryCount: paymentsByEntry.filter((payments) => payments.length === 0).length,
  };
}
