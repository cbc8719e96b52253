import type { XmlElement } from '../../../xml/xml-element.js';
import { selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getAttributes, getNormalizedText, getSingle, getText, hasElement, hasValue } from '../../ubl-query.js';
import { parseDouble } from '../../values/double.js';
import { countCharacters, normalizeSpace } from '../../values/text.js';
import { getExactAddressCountry } from '../party-countries.js';
import {
  BUYER,
  ITEM_CLASSIFICATION,
  LEGAL_ID,
  PAYEE_ACCOUNT_ID,
  PAYEE_BANK_ID,
  PAYER_ACCOUNT_ID,
  SELLER,
} from '../paths.js';

const CVR_SCHEME = '0184';
const JOINED_PAYMENT_MEANS_CODES = ' 1 10 31 42 48 49 50 58 59 93 97 ';
const UNSPSC_VERSIONS = ['19.05.01', '19.0501', '26.08.01', '26.0801'];

export const DANISH_RULES: RuleGroup[] = [
  {
    appliesTo: hasDanishSeller,
    context: selectRoot,
    fatal: {
      'DK-R-002': (root) => hasText(root, `${SELLER}/${LEGAL_ID}`),
      'DK-R-014': (root) => isCvrNumberOrAbsent(root, `${SELLER}/${LEGAL_ID}`),
      'DK-R-016': (root, document) => !(document.isCreditNote && isDanishTrade(document) && hasNegativeTotal(root)),
    },
  },
  {
    appliesTo: isDanishTrade,
    context: selectPaths(`/${SELLER}/cac:PartyIdentification`, `/${BUYER}/cac:PartyIdentification`),
    fatal: {
      'DK-R-013': (identification) =>
        !hasElement(identification, 'cbc:ID') || getScheme(identification, 'cbc:ID') !== '',
    },
  },
  {
    appliesTo: isDanishTrade,
    context: selectPaths(`/${BUYER}`),
    fatal: { 'DK-R-017': (buyer) => isCvrNumberOrAbsent(buyer, LEGAL_ID) },
  },
  {
    appliesTo: isDanishTrade,
    context: (document) => document.findAll(`/${document.linePath}`),
    fatal: { 'DK-R-003': hasKnownUnspscVersion },
  },
  {
    appliesTo: isDanishTrade,
    context: selectPaths('cac:AllowanceCharge'),
    where: (allowanceCharge) => hasValue(allowanceCharge, 'cbc:AllowanceChargeReasonCode', 'ZZZ'),
    fatal: {
      'DK-R-004': (allowanceCharge) => isNonVatTaxReason(getText(allowanceCharge, 'cbc:AllowanceChargeReason')),
    },
  },
  {
    appliesTo: (document) => !document.isCreditNote && isDanishTrade(document),
    context: selectPaths('/cac:PaymentMeans'),
    fatal: {
      'DK-R-005': (means) => JOINED_PAYMENT_MEANS_CODES.includes(` ${getText(means, 'cbc:PaymentMeansCode')} `),
      'DK-R-006': requireForMeans(
        ['31', '42'],
        (means) => hasText(means, PAYEE_ACCOUNT_ID) && hasText(means, PAYEE_BANK_ID),
      ),
      'DK-R-007': requireForMeans(
        ['49'],
        (means) => hasText(means, 'cac:PaymentMandate/cbc:ID') && hasText(means, PAYER_ACCOUNT_ID),
      ),
      // Giro (50) and FIK (93) payment references start with the type of the payment slip.
      'DK-R-008': requireForMeans(
        ['50'],
        (means) => hasSlipType(means, ['01', '04', '15']) && /^\d{7,8}$/.test(getText(means, PAYEE_ACCOUNT_ID)),
      ),
      'DK-R-009': requireForMeans(
        ['50'],
        (means) => !hasSlipType(means, ['04', '15']) || hasLength(means, 'cbc:PaymentID', [19]),
      ),
      'DK-R-010': requireForMeans(
        ['93'],
        (means) => hasSlipType(means, ['71', '73', '75']) && hasLength(means, PAYEE_ACCOUNT_ID, [8]),
      ),
      'DK-R-011': requireForMeans(
        ['93'],
        (means) => !hasSlipType(means, ['71', '75']) || hasLength(means, 'cbc:PaymentID', [18, 19]),
      ),
    },
  },
];

function hasDanishSeller(document: UblDocument): boolean {
  return getExactAddressCountry(document, SELLER) === 'DK';
}

function isDanishTrade(document: UblDocument): boolean {
  return hasDanishSeller(document) && getExactAddressCountry(document, BUYER) === 'DK';
}

function hasText(element: XmlElement, path: string): boolean {
  return getNormalizedText(element, path) !== '';
}

function hasLength(element: XmlElement, path: string, lengths: number[]): boolean {
  return lengths.includes(countCharacters(getText(element, path)));
}

function getScheme(element: XmlElement, idPath: string): string {
  return normalizeSpace(getSingle(getAttributes(element, idPath, 'schemeID')) ?? '');
}

function isCvrNumberOrAbsent(element: XmlElement, idPath: string): boolean {
  return !hasElement(element, idPath) || getScheme(element, idPath) === CVR_SCHEME;
}

function hasNegativeTotal(root: XmlElement): boolean {
  return parseDouble(getText(root, 'cac:LegalMonetaryTotal/cbc:PayableAmount')) < 0;
}

function hasKnownUnspscVersion(line: XmlElement): boolean {
  if (!getAttributes(line, ITEM_CLASSIFICATION, 'listID').includes('TST')) return true;
  return getAttributes(line, ITEM_CLASSIFICATION, 'listVersionID').some((version) => UNSPSC_VERSIONS.includes(version));
}

/** `reason` is a four-digit tax category, or a category and a name joined by `#`. */
function isNonVatTaxReason(reason: string): boolean {
  const category = parseDouble(reason);
  if (normalizeSpace(reason).length === 4 && category >= 0 && category <= 9999) return true;
  return reason.includes('#') && !reason.startsWith('#') && !reason.endsWith('#');
}

function requireForMeans(codes: string[], requirement: (means: XmlElement) => boolean): Test {
  return (means) => !codes.some((code) => hasValue(means, 'cbc:PaymentMeansCode', code)) || requirement(means);
}

function hasSlipType(means: XmlElement, slipTypes: string[]): boolean {
  return slipTypes.some((slipType) => getText(means, 'cbc:PaymentID').startsWith(`${slipType}#`));
}
