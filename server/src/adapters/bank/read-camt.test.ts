import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BANK_IBAN } from '../../../dev/environment.js';
import { buildCamtEntry, buildCamtMessage } from '../../../dev/mock-bank.js';
import { MalformedStatementError } from './bank-statement.js';
import { readCamt } from './read-camt.js';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

function buildEntry({
  amount = '20.00',
  currency = 'EUR',
  direction = 'CRDT',
  status = 'BOOK',
  extra = '<AcctSvcrRef>R1</AcctSvcrRef>',
  details = [],
} = {}) {
  return `<Ntry><NtryRef>1</NtryRef><Amt Ccy="${currency}">${amount}</Amt><CdtDbtInd>${direction}</CdtDbtInd><Sts>${status}</Sts>
    <BookgDt><Dt>2027-01-08</Dt></BookgDt>${extra}<NtryDtls>${details.map((detail) => `<TxDtls>${detail}</TxDtls>`).join('')}</NtryDtls></Ntry>`;
}

function buildDetail(variableSymbol, amount = undefined) {
  const amountXml = amount ? `<AmtDtls><TxAmt><Amt Ccy="EUR">${amount}</Amt></TxAmt></AmtDtls>` : '';
  return `<Refs><EndToEndId>/VS${variableSymbol}/SS/KS</EndToEndId></Refs>${amountXml}`;
}

function readXml(xml) {
  return readCamt(Buffer.from(xml), BANK_IBAN);
}

function readPayments(entryOptions) {
  return readXml(buildCamtMessage([buildEntry(entryOptions)])).payments;
}

describe('entries', () => {
  it.each(['0000-01-01', '2027-02-30'])('reads the booking date %s as null', (date) => {
    const xml = buildCamtMessage([buildEntry().replace('2027-01-08', date)]);

    expect(readXml(xml).payments).toMatchObject([{ amountCents: 2000, bookedOn: null }]);
  });

  it.each(['camt.052', 'camt.053', 'camt.054'])('reads a booked credit from %s', (messageType) => {
    const xml = buildCamtMessage([buildEntry({ details: [buildDetail('4820193756')] })], messageType);

    expect(readXml(xml)).toEqual({
      messageType,
      ignoredEntryCount: 0,
      payments: [
        {
          reference: 'R1#0',
          amountCents: 2000,
          variableSymbol: '4820193756',
          bookedOn: '2027-01-08',
          isReversal: false,
        },
      ],
    });
  });

  it.each([
    ['a debit', { direction: 'DBIT' }],
    ['a pending credit', { status: 'PDNG' }],
    ['a credit in another currency', { currency: 'CZK' }],
    ['a zero credit', { amount: '0.00' }],
  ])('ignores %s', (_title, entryOptions) => {
    expect(readXml(buildCamtMessage([buildEntry(entryOptions)]))).toMatchObject({ payments: [], ignoredEntryCount: 1 });
  });

  it('ignores a credit to another account', () => {
    expect(readXml(buildCamtMessage([buildEntry()], 'camt.054', 'SK6999990000002710000004')).payments).toEqual([]);
  });

  it('reads the status from Sts/Cd', () => {
    expect(readPayments({ status: '\n <Cd>BOOK</Cd>\n' })).toHaveLength(1);
  });

  it.each(['CRDT', 'DBIT'])('reports a reversal with the direction %s', (direction) => {
    expect(readPayments({ direction, extra: '<RvslInd>true</RvslInd>' })).toMatchObject([{ isReversal: true }]);
  });

  it('takes the reference from the detail when the entry has none', () => {
    expect(readPayments({ extra: '', details: ['<Refs><AcctSvcrRef>D1</AcctSvcrRef></Refs>'] })).toMatchObject([
      { reference: 'D1#0' },
    ]);
  });

  it.each(['', '<AcctSvcrRef>NOTPROVIDED</AcctSvcrRef>'])('gives no reference for "%s"', (extra) => {
    expect(readPayments({ extra })).toMatchObject([{ reference: null }]);
  });

  it('reads any amount exactly', () => {
    const property = fc.property(fc.integer({ min: 1, max: 99_999_999_999 }), (amountCents) => {
      const xml = buildCamtMessage([buildCamtEntry({ variableSymbol: '1', amountCents })]);
      expect(readXml(xml).payments[0].amountCents).toBe(amountCents);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('variable symbol', () => {
  it.each([
    ['<Refs><EndToEndId>/VS0000000101/SS0000000000/KS0308</EndToEndId></Refs>', '101'],
    ['<RmtInf><Strd><CdtrRefInf><Ref>VS4820193756</Ref></CdtrRefInf></Strd></RmtInf>', '4820193756'],
    ['<RmtInf><Strd><CdtrRefInf><Ref> 4820193756 </Ref></CdtrRefInf></Strd></RmtInf>', '4820193756'],
    [
      '<Refs><EndToEndId>NOTPROVIDED</EndToEndId></Refs><RmtInf><Ustrd>dobitie, vs: 4820193756</Ustrd></RmtInf>',
      '4820193756',
    ],
    ['<RmtInf><Ustrd>Prijato 4820193756</Ustrd></RmtInf>', '4820193756'],
    [`${buildDetail('4820193756')}<RmtInf><Ustrd>DIC 2120000014</Ustrd></RmtInf>`, '4820193756'],
    [`${buildDetail('4820193756')}<RmtInf><Ustrd>VS 1111111111</Ustrd></RmtInf>`, null],
    [buildDetail('48201937561'), null],
    [buildDetail('0000000000'), null],
    ['<RmtInf><Ustrd>FA20260003</Ustrd></RmtInf>', null],
  ])('reads %s as %s', (detail, variableSymbol) => {
    expect(readPayments({ details: [detail] })).toMatchObject([{ variableSymbol }]);
  });

  it('does not search AddtlNtryInf', () => {
    expect(readPayments({ extra: '<AddtlNtryInf>/VS4820193756/</AddtlNtryInf>' })).toMatchObject([
      { variableSymbol: null },
    ]);
  });
});

describe('batches', () => {
  it('splits details whose amounts sum to the entry', () => {
    expect(
      readPayments({ amount: '50.00', details: [buildDetail('11', '20.00'), buildDetail('22', '30.00')] }),
    ).toMatchObject([
      { reference: 'R1#0', variableSymbol: '11', amountCents: 2000 },
      { reference: 'R1#1', variableSymbol: '22', amountCents: 3000 },
    ]);
  });

  it('keeps details with another sum as one payment without a symbol', () => {
    expect(
      readPayments({ amount: '45.00', details: [buildDetail('11', '20.00'), buildDetail('22', '30.00')] }),
    ).toMatchObject([{ variableSymbol: null, amountCents: 4500 }]);
  });

  it('reports the booked amount when a single detail states another', () => {
    expect(readPayments({ amount: '19.50', details: [buildDetail('11', '20.00')] })).toMatchObject([
      { variableSymbol: '11', amountCents: 1950 },
    ]);
  });
});

describe('malformed statements', () => {
  it.each([
    ['<Document', /libxml2 rejected/],
    ['<Invoice/>', /namespace must be/],
    ['<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.054.001.02"/>', /must contain BkToCstmrDbtCdtNtfctn/],
    [buildCamtMessage([buildEntry()], 'camt.054', ''), /Acct\/Id\/IBAN/],
    [buildCamtMessage([buildEntry({ amount: '20,00' })]), /received "20,00"/],
    [buildCamtMessage([buildEntry({ amount: '20.005' })]), /received "20.005"/],
    [buildCamtMessage([buildEntry({ amount: '-20.00' })]), /received "-20.00"/],
    [buildCamtMessage([buildEntry({ direction: 'IN' })]), /CdtDbtInd must be one of/],
    [buildCamtMessage([buildEntry({ status: '' })]), /Sts must be one of/],
  ])('names the cause of refusal %#', (xml, cause) => {
    expect(() => readXml(xml)).toThrow(cause);
  });

  it('refuses every truncated statement', () => {
    const xml = buildCamtMessage([buildEntry({ details: [buildDetail('11')] })]);
    const property = fc.property(fc.integer({ min: 0, max: xml.length - 1 }), (length) => {
      expect(() => readXml(xml.slice(0, length))).toThrow(MalformedStatementError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
