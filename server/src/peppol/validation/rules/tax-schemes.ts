// The official rules recognize the VAT scheme in three ways, which differ on " VAT" and "vat".
import type { XmlElement } from '../../xml/xml-element.js';
import { findAll, getNormalizedText, hasValue } from '../ubl-query.js';

/** EN 16931 ignores whitespace and letter case. `element` is a tax category or a party's tax scheme. */
export function hasVatScheme(element: XmlElement): boolean {
  return findAll(element, 'cac:TaxScheme').some(
    (scheme) => getNormalizedText(scheme, 'cbc:ID').toUpperCase() === 'VAT',
  );
}

/** Most Peppol rules ignore whitespace only. */
export function getTaxSchemeId(partyTaxScheme: XmlElement | undefined): string {
  return getNormalizedText(partyTaxScheme, 'cac:TaxScheme/cbc:ID');
}

export function findTaxSchemes(party: XmlElement, schemeId: string): XmlElement[] {
  return findAll(party, 'cac:PartyTaxScheme').filter((scheme) => getTaxSchemeId(scheme) === schemeId);
}

/** The Peppol rules that determine a party's country ignore neither. */
export function findExactVatSchemes(party: XmlElement): XmlElement[] {
  return findAll(party, 'cac:PartyTaxScheme').filter((scheme) => hasValue(scheme, 'cac:TaxScheme/cbc:ID', 'VAT'));
}

export function findCompanyIds(partyTaxSchemes: readonly XmlElement[]): XmlElement[] {
  return partyTaxSchemes.flatMap((scheme) => findAll(scheme, 'cbc:CompanyID'));
}

export function hasVatIdentifier(party: XmlElement): boolean {
  return findCompanyIds(findAll(party, 'cac:PartyTaxScheme').filter(hasVatScheme)).length > 0;
}
