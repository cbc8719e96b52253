import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createDevice } from '../../../testing/account-factories.js';
import { addMember, createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { fundWallet, getWalletBalanceCents } from '../../../testing/wallet-factories.js';
import { chargePendingFees } from './fees.js';
import { walletTransactions } from './tables.js';

const server = await startTestServer();

async function receiveInvoices(company, count) {
  const invoices = [];
  for (let index = 0; index < count; index++) {
    invoices.push(await createInvoice(server, company, { feeCharged: false }));
    await server.db.transaction((tx) => chargePendingFees(tx, server.clock, company.id));
  }
  return invoices;
}

async function getJson(company, path) {
  return (await server.request(company.owner, 'GET', `/companies/${company.id}/${path}`)).json();
}

it('charges the oldest uncharged invoices that a credit covers', async () => {
  const company = await createCompany(server, { feeCents: 10 });
  const [first, second] = await receiveInvoices(company, 3);

  await fundWallet(server, company, 25);

  expect((await getJson(company, 'wallet/transactions')).items).toMatchObject([
    { type: 'fee', amountCents: -10, invoiceId: second.id, supplierName: second.supplierName },
    { type: 'fee', amountCents: -10, invoiceId: first.id },
    { type: 'topup', amountCents: 25 },
  ]);
});

it('reports the balance, coveredInvoiceCount and unchargedCount', async () => {
  const company = await createCompany(server, { feeCents: 10 });
  await fundWallet(server, company, 25);

  await receiveInvoices(company, 3);

  expect(await getJson(company, 'wallet')).toEqual({
    balanceCents: 5,
    feeCents: 10,
    isBalanceLow: true,
    coveredInvoiceCount: 0,
    unchargedCount: 1,
  });
});

it('charges every invoice when the fee is zero', async () => {
  const company = await createCompany(server, { feeCents: 0 });

  await receiveInvoices(company, 2);

  expect(await getJson(company, 'wallet')).toMatchObject({ unchargedCount: 0, coveredInvoiceCount: null });
});

it('pages transactions of one millisecond without a gap or a repeat', async () => {
  const company = await createCompany(server, { feeCents: 10 });
  await receiveInvoices(company, 4);
  await fundWallet(server, company, 100);

  const firstPage = await getJson(company, 'wallet/transactions?limit=3');
  const secondPage = await getJson(company, `wallet/transactions?limit=3&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items]).toEqual((await getJson(company, 'wallet/transactions')).items);
  expect(secondPage.nextCursor).toBeNull();
});

it('refuses to change or delete a transaction', async () => {
  const company = await createCompany(server);
  await fundWallet(server, company, 100);
  const isOfCompany = eq(walletTransactions.companyId, company.id);
  const refusal = { cause: { message: expect.stringContaining('append-only') } };

  await expect(server.db.update(walletTransactions).set({ amountCents: 1 }).where(isOfCompany)).rejects.toMatchObject(
    refusal,
  );
  await expect(server.db.delete(walletTransactions).where(isOfCompany)).rejects.toMatchObject(refusal);
  expect(await getWalletBalanceCents(server, company)).toBe(100);
});

describe('pushes', () => {
  it('notifies owners and operators, and no processor, of a credit', async () => {
    const company = await createCompany(server);
    const members = [
      company.owner,
      await addMember(server, company, 'operator'),
      await addMember(server, company, 'processor'),
    ];
    const [ownerDevice, operatorDevice] = await Promise.all(members.map((member) => createDevice(server, member)));

    await fundWallet(server, company, 2000);
    await server.runJobs();

    expect(server.pushes.map(({ pushToken, payload }) => [pushToken, payload.type]).toSorted()).toEqual(
      [ownerDevice, operatorDevice].map(({ pushToken }) => [pushToken, 'top_up_credited']).toSorted(),
    );
  });

  it.each([
    [1, 0],
    [2, 1],
    [8, 1],
  ])('after %i invoices on a balance of 6 fees, has sent %i low-balance pushes', async (invoiceCount, pushCount) => {
    const company = await createCompany(server, { feeCents: 10 });
    await createDevice(server, company.owner);
    await fundWallet(server, company, 60);

    await receiveInvoices(company, invoiceCount);
    await server.runJobs();

    expect(server.pushes.filter(({ payload }) => payload.type === 'low_balance')).toHaveLength(pushCount);
  });
});
