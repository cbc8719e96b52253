import type { XmlElement } from '../xml/xml-element.js';
import type { Address, Party } from './document-fields.js';
import { findAll, findFirst, readAttributeCode, readCode, readIdentifier, readName } from './read-values.js';

// ISO 6523 identifier schemes.
const ICO_SCHEME = '0158';
const DIC_SCHEME = '0245';

const STREET_LINE_PATHS = ['cbc:AdditionalStreetName', 'cac:AddressLine/cbc:Line'];

export function readParty(party: XmlElement | undefined): Party {
  const registrationName = readName(party, 'cac:PartyLegalEntity/cbc:RegistrationName');
  const partyName = readName(party, 'cac:PartyName/cbc:Name');
  const name = registrationName ?? partyName;
  const endpointId = readIdentifier(party, 'cbc:EndpointID');
  const endpointScheme = readAttributeCode(findFirst(party, 'cbc:EndpointID'), 'schemeID');
  const taxSchemes = findAll(party, 'cac:PartyTaxScheme');
  const otherTaxScheme = taxSchemes.find((taxScheme) => !isVatScheme(taxScheme));

  return {
    name,
    tradingName: partyName === name ? null : partyName,
    peppolId: endpointId !== null && endpointScheme !== null ? `${endpointScheme}:${endpointId}` : endpointId,
    ico: readIco(party),
    dic: (endpointScheme === DIC_SCHEME ? endpointId : null) ?? readIdentifier(otherTaxScheme, 'cbc:CompanyID'),
    vatId: readCode(taxSchemes.find(isVatScheme), 'cbc:CompanyID'),
    legalForm: readName(party, 'cac:PartyLegalEntity/cbc:CompanyLegalForm'),
    address: readAddress(findFirst(party, 'cac:PostalAddress')),
    contactName: readName(party, 'cac:Contact/cbc:Name'),
    phone: readIdentifier(party, 'cac:Contact/cbc:Telephone'),
    email: readIdentifier(party, 'cac:Contact/cbc:ElectronicMail'),
  };
}

export function readAddress(address: XmlElement | undefined): Address | null {
  if (!address) return null;
  const street = [readName(address, 'cbc:StreetName'), readIdentifier(address, 'cbc:BuildingNumber')];
  const streetLines = [street.filter(Boolean).join(' '), ...STREET_LINE_PATHS.map((path) => readName(address, path))];
  return {
    streetLines: streetLines.filter((line): line is string => Boolean(line)),
    postalCode: readIdentifier(address, 'cbc:PostalZone'),
    city: readName(address, 'cbc:CityName'),
    region: readName(address, 'cbc:CountrySubentity'),
    countryCode: readCode(address, 'cac:Country/cbc:IdentificationCode'),
  };
}

function isVatScheme(taxScheme: XmlElement): boolean {
  return readCode(taxScheme, 'cac:TaxScheme/cbc:ID') === 'VAT';
}

/** For a foreign party, this is the number in its own business register. */
function readIco(party: XmlElement | undefined): string | null {
  const identification = findAll(party, 'cac:PartyIdentification').find(
    (element) => readAttributeCode(findFirst(element, 'cbc:ID'), 'schemeID') === ICO_SCHEME,
  );
  const ico = readIdentifier(party, 'cac:PartyLegalEntity/cbc:CompanyID') ?? readIdentifier(identification, 'cbc:ID');
  return ico !== null && /^[\d ]+$/.test(ico) ? ico.replaceAll(' ', '') : ico;
}
