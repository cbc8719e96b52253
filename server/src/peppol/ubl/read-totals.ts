import type { XmlElement } from '../xml/xml-element.js';
import type { AllowanceCharge, Totals, VatSubtotal } from './document-fields.js';
import {
  findAll,
  findFirst,
  readAttributeCode,
  readCents,
  readCode,
  readCurrency,
  readDecimal,
  readIdentifier,
  readList,
  readName,
} from './read-values.js';

/** The totals are read as stated, never recomputed from the lines. */
export function readTotals(root: XmlElement, currency: string | null): Totals {
  const monetaryTotal = findFirst(root, 'cac:LegalMonetaryTotal');

  function readTotal(path: string): number | null {
    return isInCurrency(findFirst(monetaryTotal, path), currency) ? readCents(monetaryTotal, path) : null;
  }

  return {
    lineNetCents: readTotal('cbc:LineExtensionAmount'),
    allowanceCents: readTotal('cbc:AllowanceTotalAmount'),
    chargeCents: readTotal('cbc:ChargeTotalAmount'),
    netCents: readTotal('cbc:TaxExclusiveAmount'),
    vatCents: readCents(findTaxTotal(root, currency), 'cbc:TaxAmount'),
    totalCents: readTotal('cbc:TaxInclusiveAmount'),
    prepaidCents: readTotal('cbc:PrepaidAmount'),
    roundingCents: readTotal('cbc:PayableRoundingAmount'),
    payableCents: readTotal('cbc:PayableAmount'),
    accountingVat: readAccountingVat(root, currency),
  };
}

export function readVatSubtotals(root: XmlElement, currency: string | null): VatSubtotal[] {
  return readList(findTaxTotal(root, currency), 'cac:TaxSubtotal', (subtotal) => ({
    ...readVatCategory(findFirst(subtotal, 'cac:TaxCategory')),
    taxableCents: readCents(subtotal, 'cbc:TaxableAmount'),
    vatCents: readCents(subtotal, 'cbc:TaxAmount'),
    exemptionReason:
      readName(subtotal, 'cac:TaxCategory/cbc:TaxExemptionReason') ??
      readIdentifier(subtotal, 'cac:TaxCategory/cbc:TaxExemptionReasonCode'),
  }));
}

/** `parent` is the document root or a line. */
export function readAllowanceCharges(parent: XmlElement): AllowanceCharge[] {
  return readList(parent, 'cac:AllowanceCharge', (element) => ({
    isCharge: ['TRUE', '1'].includes(readCode(element, 'cbc:ChargeIndicator') ?? ''),
    reason: readName(element, 'cbc:AllowanceChargeReason') ?? readIdentifier(element, 'cbc:AllowanceChargeReasonCode'),
    percent: readDecimal(element, 'cbc:MultiplierFactorNumeric'),
    amountCents: readCents(element, 'cbc:Amount'),
    ...readVatCategory(findFirst(element, 'cac:TaxCategory')),
  }));
}

export function readVatCategory(category: XmlElement | undefined): Pick<VatSubtotal, 'vatCategory' | 'vatRate'> {
  return { vatCategory: readCode(category, 'cbc:ID'), vatRate: readDecimal(category, 'cbc:Percent') };
}

function readAccountingVat(root: XmlElement, documentCurrency: string | null): Totals['accountingVat'] {
  const currency = readCurrency(root, 'cbc:TaxCurrencyCode');
  if (currency === null || currency === documentCurrency) return null;
  return { currency, vatCents: readCents(findTaxTotal(root, currency), 'cbc:TaxAmount') };
}

/** A document has one TaxTotal per currency, in any order. */
function findTaxTotal(root: XmlElement, currency: string | null): XmlElement | undefined {
  const taxTotals = findAll(root, 'cac:TaxTotal').filter((taxTotal) =>
    isInCurrency(findFirst(taxTotal, 'cbc:TaxAmount'), currency),
  );
  return taxTotals.find((taxTotal) => findFirst(taxTotal, 'cac:TaxSubtotal')) ?? taxTotals[0];
}

/** An amount that names another currency would otherwise be shown, and paid, in `currency`. */
function isInCurrency(amount: XmlElement | undefined, currency: string | null): boolean {
  const amountCurrency = readAttributeCode(amount, 'currencyID');
  return currency === null || amountCurrency === null || amountCurrency === currency;
}
