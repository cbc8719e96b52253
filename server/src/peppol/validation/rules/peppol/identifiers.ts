import type { XmlElement } from '../../../xml/xml-element.js';
import { memoize } from '../../memoize.js';
import { selectPaths } from '../../rule-builders.js';
import { type Flag, isSatisfied, type RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { isAggregate } from '../../ubl-query.js';
import { normalizeSpace } from '../../values/text.js';
import {
  hasGs1CheckDigit,
  hasLuhnCheckDigit,
  isAustralianBusinessNumber,
  isBelgianEnterpriseNumber,
  isNorwegianOrganizationNumber,
} from '../check-digits.js';
import { PARTY_ID } from '../paths.js';
import { getTaxSchemeId } from '../tax-schemes.js';

export interface IdentifierFormat {
  readonly id: string;
  readonly flag: Flag;
  readonly appliesTo: (identifier: XmlElement) => boolean;
  /** `value` is trimmed and `text` is not. */
  readonly isValid: (value: string, text: string) => boolean;
}

const DUTCH_VAT_PATTERN = /^NL\d{9}B\d{2}$/;
/** The official rule reads the year and the day as integers, which admits a sign or a space. */
const ITALIAN_PERSONAL_CODE_PATTERN = /^[A-Za-z]{6}(?:[\d +-]\d|\d )[A-Za-z](?:[\d +-]\d|\d ).{3}\d[A-Za-z]$/u;

/** In the official order: an identifier is checked against the first format that applies to it. */
export const IDENTIFIER_FORMATS: readonly IdentifierFormat[] = [
  createFormat('R040', 'fatal', matchScheme('0088'), hasGs1CheckDigit),
  createFormat('R041', 'fatal', matchScheme('0192'), isNorwegianOrganizationNumber),
  createFormat('R042', 'fatal', matchScheme('0184'), (_value, text) => /^(?:DK)?\d{8}$/.test(text)),
  createFormat('R052', 'fatal', matchScheme('0096'), (_value, text) => /^\d{10}$/.test(text)),
  createFormat('R053', 'fatal', matchScheme('0198'), (_value, text) => /^DK\d{8}$/.test(text)),
  createFormat('R043', 'fatal', matchScheme('0208'), isBelgianEnterpriseNumber),
  createFormat('R044', 'warning', matchScheme('0201'), (value) => /^[A-Za-z\d]{6}$/.test(value)),
  createFormat('R045', 'warning', matchScheme('0210'), isItalianTaxCode),
  createFormat(
    'R046',
    'warning',
    ({ name, attributes }) => name === 'EndpointID' && attributes.get('schemeID') === '9907',
    isItalianTaxCode,
  ),
  createFormat('R047', 'warning', matchScheme('0211'), isItalianVatNumberOrForeign),
  createFormat('R049', 'fatal', matchScheme('0007'), (value) => value.length === 10 && hasLuhnCheckDigit(value)),
  createFormat('R050', 'fatal', matchScheme('0151'), isAustralianBusinessNumber),
  createFormat('R054', 'warning', matchScheme('0106'), (value) => /^\d{8}$/.test(value)),
  createFormat('R055', 'warning', matchScheme('0190'), (value) => /^\d{20}$/.test(value)),
  createFormat('R056-1', 'warning', matchScheme('9944'), (value) => DUTCH_VAT_PATTERN.test(value)),
  createFormat('R056-2', 'warning', matchVatPrefix(/^NL/), (value) => DUTCH_VAT_PATTERN.test(value)),
  createFormat('R057', 'warning', matchScheme('0217'), (value) => /^\d{12}$/.test(value)),
];

const selectIdentifiers = selectPaths('cbc:EndpointID', PARTY_ID, 'cbc:CompanyID');

export function createIdentifierRules(formats: readonly IdentifierFormat[]): RuleGroup[] {
  const assignFormats = memoize((document: UblDocument) =>
    selectIdentifiers(document).map((element) => ({
      element,
      format: formats.find(({ appliesTo }) => isSatisfied(() => appliesTo(element))),
    })),
  );
  return formats.map((format) => ({
    context: (document) =>
      assignFormats(document)
        .filter((assignment) => assignment.format === format)
        .map(({ element }) => element),
    [format.flag]: { [format.id]: ({ text }: XmlElement) => format.isValid(normalizeSpace(text), text) },
  }));
}

export function createFormat(
  idSuffix: string,
  flag: Flag,
  appliesTo: IdentifierFormat['appliesTo'],
  isValid: IdentifierFormat['isValid'],
): IdentifierFormat {
  return { id: `PEPPOL-COMMON-${idSuffix}`, flag, appliesTo, isValid };
}

export function matchScheme(schemeId: string): IdentifierFormat['appliesTo'] {
  return ({ attributes }) => attributes.get('schemeID') === schemeId;
}

export function matchVatPrefix(prefixPattern: RegExp): IdentifierFormat['appliesTo'] {
  return ({ name, text, parent }) =>
    name === 'CompanyID' &&
    isAggregate(parent, 'PartyTaxScheme') &&
    getTaxSchemeId(parent) === 'VAT' &&
    prefixPattern.test(normalizeSpace(text));
}

/** A person's code has 16 characters and a company's 11 digits. */
function isItalianTaxCode(value: string): boolean {
  return ITALIAN_PERSONAL_CODE_PATTERN.test(value) || /^[\d+-]\d{10}$/.test(value);
}

function isItalianVatNumberOrForeign(value: string): boolean {
  return !/^(?:IT|it)/.test(value) || (value.length === 13 && hasLuhnCheckDigit(value.slice(2)));
}
