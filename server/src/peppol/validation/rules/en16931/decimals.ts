import type { XmlElement } from '../../../xml/xml-element.js';
import { selectInLines, selectLines, selectPaths } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getText, hasAncestor, hasElement, isAggregate } from '../../ubl-query.js';
import { isAllowance, isCharge } from '../charge-indicator.js';
import { VAT_BREAKDOWN } from '../paths.js';

const MAX_DECIMAL_PLACES = 2;

const isAmountInCents = requireCents('cbc:Amount');
const isBaseAmountInCents = requireCents('cbc:BaseAmount');

// BR-DEC-13 and BR-DEC-15 cannot fail: they look for the currency code inside the VAT total. UBL-DT-01 covers it.
export const DECIMAL_RULES: RuleGroup[] = [
  {
    context: selectPaths('/cac:AllowanceCharge'),
    where: isAllowance,
    fatal: { 'BR-DEC-01': isAmountInCents, 'BR-DEC-02': isBaseAmountInCents },
  },
  {
    context: selectPaths('/cac:AllowanceCharge'),
    where: isCharge,
    fatal: { 'BR-DEC-05': isAmountInCents, 'BR-DEC-06': isBaseAmountInCents },
  },
  {
    context: selectPaths('cac:LegalMonetaryTotal'),
    fatal: {
      'BR-DEC-09': requireCents('cbc:LineExtensionAmount'),
      'BR-DEC-10': requireCents('cbc:AllowanceTotalAmount'),
      'BR-DEC-11': requireCents('cbc:ChargeTotalAmount'),
      'BR-DEC-12': requireCents('cbc:TaxExclusiveAmount'),
      'BR-DEC-14': requireCents('cbc:TaxInclusiveAmount'),
      'BR-DEC-16': requireCents('cbc:PrepaidAmount'),
      'BR-DEC-17': requireCents('cbc:PayableRoundingAmount'),
      'BR-DEC-18': requireCents('cbc:PayableAmount'),
    },
  },
  {
    context: selectPaths(VAT_BREAKDOWN),
    fatal: { 'BR-DEC-19': requireCents('cbc:TaxableAmount'), 'BR-DEC-20': requireCents('cbc:TaxAmount') },
  },
  { context: selectLines, fatal: { 'BR-DEC-23': requireCents('cbc:LineExtensionAmount') } },
  {
    context: selectInLines('cac:AllowanceCharge'),
    where: isAllowance,
    fatal: { 'BR-DEC-24': isAmountInCents, 'BR-DEC-25': isBaseAmountInCents },
  },
  {
    context: selectInLines('cac:AllowanceCharge'),
    where: isCharge,
    fatal: { 'BR-DEC-27': isAmountInCents, 'BR-DEC-28': isBaseAmountInCents },
  },
  { context: selectAmountsExceptPrices, fatal: { 'UBL-DT-01': ({ text }) => isInCents(text) } },
];

/** Counts every character after the decimal point, trailing whitespace included, as the official rules do. */
function isInCents(text: string): boolean {
  const pointIndex = text.indexOf('.');
  return pointIndex === -1 || text.length - pointIndex - 1 <= MAX_DECIMAL_PLACES;
}

function requireCents(path: string): Test {
  return (element) => isInCents(getText(element, path));
}

function selectAmountsExceptPrices(document: UblDocument): XmlElement[] {
  return document
    .findByName((name) => name.endsWith('Amount') && !name.endsWith('PriceAmount'))
    .filter((amount) => !hasAncestor(amount, isDiscountedPrice));
}

function isDiscountedPrice(element: XmlElement): boolean {
  return isAggregate(element, 'Price') && hasElement(element, 'cac:AllowanceCharge');
}
