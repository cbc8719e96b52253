import type { XmlElement } from '../../../xml/xml-element.js';
import type { CodeList } from '../../code-lists/code-list.js';
import { PEPPOL_CREDIT_NOTE_TYPE_CODES } from '../../code-lists/document-codes.js';
import { requireAll, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findText, getNormalizedText } from '../../ubl-query.js';
import { normalizeSpace } from '../../values/text.js';
import { isDomestic } from '../party-countries.js';

const BILLING_SPECIFICATION = 'urn:cen.eu:en16931:2017#compliant#urn:fdc:peppol.eu:2017:poacc:billing:3.0';
const BILLING_PROFILES = [
  'urn:fdc:peppol.eu:2017:poacc:billing:01:1.0',
  'urn:peppol:france:billing:regulated',
  'urn:peppol:france:billing:non-regulated',
  'urn:peppol:bis:billing_with_response',
];

// Self-billing is a separate Peppol specification with the same content rules. The official billing rules reject
// its identifiers; these accept them, and leave its type codes to BR-CL-01.
const SELF_BILLING_SPECIFICATION = 'urn:cen.eu:en16931:2017#compliant#urn:fdc:peppol.eu:2017:poacc:selfbilling:3.0';
const SELF_BILLING_PROFILE = 'urn:fdc:peppol.eu:2017:poacc:selfbilling:01:1.0';

export const PROFILE_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'PEPPOL-EN16931-R001': requireAll('cbc:ProfileID'),
      'PEPPOL-EN16931-R004': hasKnownSpecification,
      'PEPPOL-EN16931-R007': (root) => hasBillingProfile(root) || getProfile(root) === SELF_BILLING_PROFILE,
    },
  },
  {
    appliesTo: (document) => !isSelfBilled(document),
    context: selectPaths('cbc:CreditNoteTypeCode'),
    fatal: { 'PEPPOL-EN16931-P0101': allowInBillingProfiles(PEPPOL_CREDIT_NOTE_TYPE_CODES) },
  },
];

interface InvoiceTypeOptions {
  readonly typeCodes: CodeList;
  /** The type codes that only a German seller may send, and only to a German buyer. */
  readonly germanTypeCodes: readonly string[];
  /** Lifts that restriction. */
  readonly isException?: (typeCode: string, document: UblDocument) => boolean;
}

export function createInvoiceTypeRules({ typeCodes, germanTypeCodes, isException }: InvoiceTypeOptions): RuleGroup {
  return {
    appliesTo: (document) => !isSelfBilled(document),
    context: selectPaths('cbc:InvoiceTypeCode'),
    fatal: {
      'PEPPOL-EN16931-P0100': allowInBillingProfiles(typeCodes),
      'PEPPOL-EN16931-P0112': ({ text }, document) => {
        const typeCode = normalizeSpace(text);
        return (
          !germanTypeCodes.includes(typeCode) ||
          isDomestic(document, 'DE') ||
          isException?.(typeCode, document) === true
        );
      },
    },
  };
}

function getProfile(root: XmlElement): string {
  return getNormalizedText(root, 'cbc:ProfileID');
}

function hasBillingProfile(root: XmlElement): boolean {
  return BILLING_PROFILES.includes(getProfile(root));
}

function hasKnownSpecification(root: XmlElement): boolean {
  const specification = getNormalizedText(root, 'cbc:CustomizationID');
  const isKnown =
    specification.startsWith(BILLING_SPECIFICATION) || specification.startsWith(SELF_BILLING_SPECIFICATION);
  return isKnown && !specification.includes('::');
}

function isSelfBilled({ root }: UblDocument): boolean {
  const specification = normalizeSpace(findText(root, 'cbc:CustomizationID') ?? '');
  return specification.startsWith(SELF_BILLING_SPECIFICATION) || getProfile(root) === SELF_BILLING_PROFILE;
}

function allowInBillingProfiles(typeCodes: CodeList): Test {
  return ({ text }, { root }) => !hasBillingProfile(root) || typeCodes.has(normalizeSpace(text));
}
