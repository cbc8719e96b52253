import { decode } from 'bysquare/pay';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { addMember, createCompany } from '../../../testing/factories.js';
import { createInvoice, createInvoiceFromXml, SUPPLIER_IBAN } from '../../../testing/invoice-factories.js';
import { getInvoiceDetail, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';
import { getRuleExplanation } from '../../locales/rule-explanations/get-rule-explanation.js';
import { users } from '../users/tables.js';

const server = await startTestServer();

async function createDetail(values, headers) {
  const company = await createCompany(server);
  return getInvoiceDetail(server, company, await createInvoice(server, company, values), headers);
}

it('encodes the payable amount, not the total, in the PAY by square code', async () => {
  const { payBySquare } = await createDetail({ totalCents: 50_000, payableCents: 28_462, dueDate: '2027-01-15' });

  expect(decode(payBySquare).payments).toMatchObject([
    {
      amount: 284.62,
      bankAccounts: [{ iban: SUPPLIER_IBAN }],
      variableSymbol: '7700120001',
      paymentDueDate: '20270115',
    },
  ]);
});

it('leaves a past due date out of the PAY by square code', async () => {
  const { payBySquare } = await createDetail({ dueDate: '2027-01-14' });

  expect(decode(payBySquare).payments[0].paymentDueDate).toBeUndefined();
});

it('has no PAY by square code when Pay is disabled', async () => {
  const detail = await createDetail({ currency: 'CZK', paymentDisabledReason: 'currency_not_eur' });

  expect(detail.payBySquare).toBeNull();
});

it.each(['sk', 'en'])('explains each finding in the language %s', async (language) => {
  const values = { validation: 'invalid', findings: [{ id: 'BR-CO-16', flag: 'fatal' }] };

  expect(await createDetail(values, { 'accept-language': language })).toMatchObject({
    validationMessages: ['BR-CO-16'],
    findings: [{ id: 'BR-CO-16', flag: 'fatal', explanation: getRuleExplanation('BR-CO-16', language) }],
  });
});

it('says why a document is unparseable, and offers only its XML', async () => {
  const company = await createCompany(server);
  const invoice = await createInvoiceFromXml(server, company, '<Invoice');

  expect(await getInvoiceDetail(server, company, invoice)).toMatchObject({
    documentType: 'unparseable',
    unparseableReason: 'The file is damaged or is not XML.',
    hasPdf: false,
    hasXml: true,
  });
});

it('contains no storage key or internal column', async () => {
  const fieldNames = Object.keys(await createDetail({}));

  expect(fieldNames.filter((name) => /Path$|Key$|Sha256$|^searchText$/.test(name))).toEqual([]);
});

it('stays paid after the user who marked it is deleted', async () => {
  const company = await createCompany(server);
  const operator = await addMember(server, company, 'operator');
  const invoice = await createInvoice(server, company);
  await markInvoice(server, operator, invoice, 'paid');

  await server.db.delete(users).where(eq(users.id, operator.id));

  expect(await getInvoiceDetail(server, company, invoice)).toMatchObject({
    paymentStatus: 'paid',
    paidBy: null,
    paidByEmail: null,
  });
});
