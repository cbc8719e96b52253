import { validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import type { XmlElement } from '../xml/xml-element.js';
import type { Payment } from './document-fields.js';
import { parsePaymentSymbols } from './payment-symbols.js';
import { readCode, readFreeText, readIdentifier, readList, readName } from './read-values.js';

type PaymentMethod = NonNullable<Payment['method']>;

/** UNCL 4461 codes. When a document lists several methods, the earliest one in this table applies. */
const METHOD_CODES: [PaymentMethod, string[]][] = [
  ['direct_debit', ['49', '59']],
  ['card', ['48', '54', '55']],
  ['cash', ['10']],
  ['credit_transfer', ['30', '31', '42', '58']],
];

interface PaymentMeans {
  method: PaymentMethod;
  /** Null unless the payer transfers money to this account. */
  account: string | null;
  iban: string | null;
  bic: string | null;
  paymentId: string | null;
}

export function readPayment(root: XmlElement, supplierName: string | null, invoiceNumber: string | null): Payment {
  const allMeans = readList(root, 'cac:PaymentMeans', readPaymentMeans);
  const selectedMeans = allMeans.find((means) => means.iban !== null);
  const iban = selectedMeans?.iban ?? null;
  const paymentId = selectedMeans?.paymentId ?? allMeans.find((means) => means.paymentId !== null)?.paymentId ?? null;
  const accounts = new Set(allMeans.map((means) => means.iban ?? means.account));

  return {
    method: selectMethod(allMeans),
    payeeName:
      readName(root, 'cac:PayeeParty/cac:PartyName/cbc:Name') ??
      readName(root, 'cac:PayeeParty/cac:PartyLegalEntity/cbc:RegistrationName') ??
      supplierName,
    iban,
    bic: selectedMeans?.bic ?? null,
    otherAccounts: [...accounts].filter((account): account is string => account !== null && account !== iban),
    ...parsePaymentSymbols(paymentId, invoiceNumber),
    mandateId: readIdentifier(root, 'cac:PaymentMeans/cac:PaymentMandate/cbc:ID'),
    terms: readFreeText(root, 'cac:PaymentTerms/cbc:Note'),
  };
}

function readPaymentMeans(element: XmlElement): PaymentMeans {
  const code = readCode(element, 'cbc:PaymentMeansCode') ?? '';
  const method = METHOD_CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'other';
  // Suppliers also list their account under codes such as 1, "not defined".
  const transferMeans = method === 'credit_transfer' || method === 'other' ? element : undefined;
  const compactAccount = readCode(transferMeans, 'cac:PayeeFinancialAccount/cbc:ID');
  return {
    method,
    account: readIdentifier(transferMeans, 'cac:PayeeFinancialAccount/cbc:ID'),
    iban: compactAccount !== null && isValidIban(compactAccount) ? compactAccount : null,
    bic: readCode(transferMeans, 'cac:PayeeFinancialAccount/cac:FinancialInstitutionBranch/cbc:ID'),
    paymentId: readIdentifier(element, 'cbc:PaymentID'),
  };
}

function selectMethod(allMeans: PaymentMeans[]): PaymentMethod | null {
  if (allMeans.length === 0) return null;
  return METHOD_CODES.find(([method]) => allMeans.some((means) => means.method === method))?.[0] ?? 'other';
}

/** Checks the country, format and check digits of ISO 13616. National account checksums are left to the bank. */
function isValidIban(account: string): boolean {
  const { errorCodes } = validateIBAN(account);
  return errorCodes.every((errorCode) => errorCode === ValidationErrorsIBAN.WrongAccountBankBranchChecksum);
}
