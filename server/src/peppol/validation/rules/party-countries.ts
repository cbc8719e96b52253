// The national rule sets disagree on what makes a party Danish, Dutch or Greek, so each way has its function here.
import type { UblDocument } from '../ubl-document.js';
import { getSingle, getText } from '../ubl-query.js';
import { normalizeSpace } from '../values/text.js';
import { BUYER, COUNTRY_CODE, SELLER, TAX_REPRESENTATIVE } from './paths.js';
import { findExactVatSchemes } from './tax-schemes.js';

/** The country of the postal address, neither trimmed nor converted to upper case. */
export function getExactAddressCountry({ root }: UblDocument, partyPath: string): string {
  return getText(root, `${partyPath}/cac:PostalAddress/${COUNTRY_CODE}`);
}

export function getAddressCountry(document: UblDocument, partyPath: string): string {
  return normalizeCountry(getExactAddressCountry(document, partyPath));
}

/** Whether the postal addresses of both the seller and the buyer are in `country`. */
export function isDomestic(document: UblDocument, country: string): boolean {
  return getAddressCountry(document, SELLER) === country && getAddressCountry(document, BUYER) === country;
}

/** The prefix of the party's VAT identifier, or else the country of its postal address. */
export function getTaxCountry(document: UblDocument, partyPath: string): string {
  return getVatPrefix(document, partyPath) ?? getAddressCountry(document, partyPath);
}

/** Like `getTaxCountry`, but the tax representative's VAT identifier precedes the seller's address. */
export function getSellerTaxCountry(document: UblDocument): string {
  return (
    getVatPrefix(document, SELLER) ?? getVatPrefix(document, TAX_REPRESENTATIVE) ?? getAddressCountry(document, SELLER)
  );
}

function getVatPrefix(document: UblDocument, partyPath: string): string | undefined {
  const schemes = document.findAll(`/${partyPath}`).flatMap(findExactVatSchemes);
  const prefix = getText(document.usesFirstVatIdentifier ? schemes[0] : getSingle(schemes), 'cbc:CompanyID').slice(
    0,
    2,
  );
  return prefix === '' ? undefined : normalizeCountry(prefix);
}

function normalizeCountry(text: string): string {
  return normalizeSpace(text).toUpperCase();
}
