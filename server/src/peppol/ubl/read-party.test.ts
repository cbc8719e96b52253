import { describe, expect, it } from 'vitest';
import { parseInvoiceContent } from '../../../testing/parse-root.js';
import { readParty } from './read-party.js';

function buildTaxScheme(scheme, companyId) {
  return `<cac:PartyTaxScheme>
    <cbc:CompanyID>${companyId}</cbc:CompanyID><cac:TaxScheme><cbc:ID>${scheme}</cbc:ID></cac:TaxScheme>
  </cac:PartyTaxScheme>`;
}

function readPartyContent(content) {
  return readParty(parseInvoiceContent(content));
}

describe('readParty', () => {
  it('selects the VAT ID by its scheme, not by its position', () => {
    const party = readPartyContent(buildTaxScheme('TAX', '2120000102') + buildTaxScheme(' vat ', 'sk 7120000999'));

    expect(party).toMatchObject({ dic: '2120000102', vatId: 'SK7120000999' });
  });

  it('takes the DIČ from a Slovak endpoint', () => {
    const party = readPartyContent('<cbc:EndpointID schemeID="0245">2120000102</cbc:EndpointID>');

    expect(party).toMatchObject({ dic: '2120000102', peppolId: '0245:2120000102', vatId: null });
  });

  it('takes no DIČ from a foreign endpoint', () => {
    expect(readPartyContent('<cbc:EndpointID schemeID="0088">7300010000001</cbc:EndpointID>').dic).toBeNull();
  });

  it('reads an IČO that is written in groups', () => {
    const party = readPartyContent(
      '<cac:PartyLegalEntity><cbc:CompanyID>00 684 881</cbc:CompanyID></cac:PartyLegalEntity>',
    );

    expect(party.ico).toBe('00684881');
  });

  it('falls back to a party identification in the IČO scheme', () => {
    const party = readPartyContent(
      '<cac:PartyIdentification><cbc:ID schemeID="0158">99000105</cbc:ID></cac:PartyIdentification>',
    );

    expect(party.ico).toBe('99000105');
  });

  it('falls back to the trading name when the registration name is blank', () => {
    const party = readPartyContent(`
      <cac:PartyName><cbc:Name>Tri Zrnká</cbc:Name></cac:PartyName>
      <cac:PartyLegalEntity><cbc:RegistrationName> </cbc:RegistrationName></cac:PartyLegalEntity>`);

    expect(party).toMatchObject({ name: 'Tri Zrnká', tradingName: null });
  });
});
