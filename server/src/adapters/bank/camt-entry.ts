import Big from 'big.js';
import { parseDate } from '../../peppol/ubl/parse-values.js';
import type { XmlElement } from '../../peppol/xml/xml-element.js';
import type { XmlQuery } from '../../peppol/xml/xml-query.js';
import { MalformedStatementError, type BankPayment } from './bank-statement.js';
import { getOnlyValue, readVariableSymbol } from './variable-symbol.js';

const AMOUNT_PATTERN = /^\d{1,12}(\.\d{0,2}0*)?$/;
export const MAX_REFERENCE_LENGTH = 255;

interface PaymentDetail {
  reference: string | undefined;
  /** Null unless the detail states a credit in euros. */
  amountCents: number | null;
  variableSymbol: string | null;
}

function parseAmountCents(amount: XmlElement | undefined): number {
  const text = amount?.text.trim() ?? '';
  if (!AMOUNT_PATTERN.test(text)) {
    throw new MalformedStatementError(
      `Amt must be a decimal with at most 2 fraction digits, received "${text.slice(0, 30)}"`,
    );
  }
  return new Big(text).times(100).toNumber();
}

function isInEuros(amount: XmlElement | undefined): boolean {
  return amount?.attributes.get('Ccy')?.trim() === 'EUR';
}

function readCode({ findText }: XmlQuery, parent: XmlElement, paths: string[], allowedCodes?: string[]): string {
  const code = paths.map((path) => findText(parent, path)?.trim()).find(Boolean) ?? '';
  if (allowedCodes && !allowedCodes.includes(code)) {
    throw new MalformedStatementError(
      `${paths[0]} must be one of [${allowedCodes.join(', ')}], received "${code.slice(0, 30)}"`,
    );
  }
  return code;
}

function readReference(query: XmlQuery, parent: XmlElement, path: string): string | undefined {
  const reference = readCode(query, parent, [path]);
  if (reference.length > MAX_REFERENCE_LENGTH) {
    throw new MalformedStatementError(`AcctSvcrRef must have at most ${MAX_REFERENCE_LENGTH} characters`);
  }
  return ['', 'NOTPROVIDED', 'NONREF'].includes(reference.toUpperCase()) ? undefined : reference;
}

function readDetail(query: XmlQuery, detail: XmlElement): PaymentDetail {
  const { findAll, findFirst, findText } = query;
  const findTexts = (path: string): string[] => findAll(detail, path).map(({ text }) => text);
  const amount = findFirst(detail, 'Amt') ?? findFirst(detail, 'AmtDtls/TxAmt/Amt');
  const isCredit = readCode(query, detail, ['CdtDbtInd']) !== 'DBIT';
  return {
    reference: readReference(query, detail, 'Refs/AcctSvcrRef'),
    amountCents: isCredit && isInEuros(amount) ? parseAmountCents(amount) : null,
    variableSymbol: readVariableSymbol({
      endToEndId: findText(detail, 'Refs/EndToEndId') ?? '',
      structuredReferences: findTexts('RmtInf/Strd/CdtrRefInf/Ref'),
      remittanceText: findTexts('RmtInf/Ustrd').join(' '),
    }),
  };
}

/** Several details are separate payments only if their amounts sum to the entry's. Otherwise they describe one. */
function splitIntoPayments(
  details: PaymentDetail[],
  entryAmountCents: number,
): (PaymentDetail & { amountCents: number })[] {
  const detailsWithAmount = details.flatMap(({ amountCents, ...detail }) =>
    amountCents ? [{ ...detail, amountCents }] : [],
  );
  const sumCents = detailsWithAmount.reduce((sum, { amountCents }) => sum + amountCents, 0);
  if (detailsWithAmount.length === details.length && sumCents === entryAmountCents) return detailsWithAmount;

  const variableSymbol = getOnlyValue(details.map((detail) => detail.variableSymbol));
  return [{ reference: details[0]?.reference, amountCents: entryAmountCents, variableSymbol }];
}

/** Returns the payments of one Ntry element: none, unless it is a booked credit or reversal in euros. */
export function readEntryPayments(query: XmlQuery, entry: XmlElement): BankPayment[] {
  const amount = query.findFirst(entry, 'Amt');
  if (!amount?.attributes.has('Ccy')) throw new MalformedStatementError('Ntry must have an Amt with a Ccy attribute');
  if (!isInEuros(amount)) return [];

  const entryAmountCents = parseAmountCents(amount);
  const isBooked = readCode(query, entry, ['Sts', 'Sts/Cd'], ['BOOK', 'PDNG', 'INFO', 'FUTR']) === 'BOOK';
  const isCredit = readCode(query, entry, ['CdtDbtInd'], ['CRDT', 'DBIT']) === 'CRDT';
  // Banks disagree on the sign of a reversal, so both signs count.
  const isReversal = ['true', '1'].includes(readCode(query, entry, ['RvslInd'], ['', 'true', 'false', '1', '0']));
  if (!isBooked || entryAmountCents === 0 || !(isCredit || isReversal)) return [];

  const bookingDate = readCode(query, entry, ['BookgDt/Dt', 'BookgDt/DtTm']).slice(0, 10);
  const bookedOn = parseDate(bookingDate);
  const entryReference = readReference(query, entry, 'AcctSvcrRef');
  const details = query.findAll(entry, 'NtryDtls/TxDtls').map((detail) => readDetail(query, detail));
  const paymentCountsByReference = new Map<string | undefined, number>();

  return splitIntoPayments(details, entryAmountCents).map(({ reference: detailReference, ...payment }) => {
    const bankReference = entryReference ?? detailReference;
    const index = paymentCountsByReference.get(bankReference) ?? 0;
    paymentCountsByReference.set(bankReference, index + 1);
    return { ...payment, reference: bankReference ? `${bankReference}#${index}` : null, bookedOn, isReversal };
  });
}
