import type { XmlElement } from '../../xml/xml-element.js';
import { findAll } from '../ubl-query.js';
import { normalizeSpace } from '../values/text.js';

// EN 16931 reads the indicator as an xs:boolean. Any other text is neither, and fails PEPPOL-EN16931-R043 or R044.
export function isAllowance(allowanceCharge: XmlElement | undefined): boolean {
  return hasIndicator(allowanceCharge, ['false', '0']);
}

export function isCharge(allowanceCharge: XmlElement | undefined): boolean {
  return hasIndicator(allowanceCharge, ['true', '1']);
}

function hasIndicator(allowanceCharge: XmlElement | undefined, literals: string[]): boolean {
  return findAll(allowanceCharge, 'cbc:ChargeIndicator').some(({ text }) => literals.includes(normalizeSpace(text)));
}
