import { decode } from 'bysquare/pay';
import { describe, expect, it } from 'vitest';
import { BANK_IBAN } from '../../../dev/environment.js';
import { createCompany } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createTopUp, getWalletBalanceCents, postBankCredit } from '../../../testing/wallet-factories.js';

const DAY_MS = 86_400_000;
const server = await startTestServer();

function postTopUp(company, amountCents, headers = {}) {
  return server.request(company.owner, 'POST', '/topups', { companyId: company.id, amountCents }, headers);
}

async function getTopUp(company, topUp) {
  return (await server.request(company.owner, 'GET', `/topups/${topUp.id}`)).json();
}

describe('creation', () => {
  it('gives an awaiting top-up with a 10-digit symbol that does not start with 0', async () => {
    const topUp = await createTopUp(server, await createCompany(server));

    expect(topUp).toMatchObject({ status: 'awaiting', variableSymbol: expect.stringMatching(/^[1-9]\d{9}$/) });
  });

  it('encodes our IBAN, the amount and the symbol in the PAY by square code', async () => {
    const { payBySquare, variableSymbol } = await createTopUp(server, await createCompany(server), 2000);

    expect(decode(payBySquare).payments).toMatchObject([
      { amount: 20, variableSymbol, bankAccounts: [{ iban: BANK_IBAN }] },
    ]);
  });

  it.each([1000, 100_000])('accepts %i cents', async (amountCents) => {
    expect((await postTopUp(await createCompany(server), amountCents)).statusCode).toBe(201);
  });

  it.each([900, 100_100, 2050, -2000, 2000.5, '2000'])('refuses %j cents with the rule', async (amountCents) => {
    const response = await postTopUp(await createCompany(server), amountCents);

    expect(response.json().error.fieldErrors).toEqual({
      amountCents: 'Enter a whole number of euros from 10 to 1000.',
    });
  });

  it('creates one top-up for concurrent requests with one Idempotency-Key', async () => {
    const company = await createCompany(server);

    await Promise.all([1, 2, 3, 4].map(() => postTopUp(company, 2000, { 'idempotency-key': 'key-1' })));

    expect((await server.request(company.owner, 'GET', `/companies/${company.id}/topups`)).json().items).toHaveLength(
      1,
    );
  });

  it('leaves no awaiting top-up on a company that is closed concurrently', async () => {
    const company = await createCompany(server);

    await Promise.all([
      server.request(company.owner, 'DELETE', `/companies/${company.id}`),
      ...[1000, 2000, 3000].map((amountCents) => postTopUp(company, amountCents)),
    ]);

    const { items } = (await server.request(company.owner, 'GET', `/companies/${company.id}/topups`)).json();
    expect(items.map(({ status }) => status)).not.toContain('awaiting');
  });

  it('refuses an Idempotency-Key that belongs to another amount', async () => {
    const company = await createCompany(server);
    await postTopUp(company, 2000, { 'idempotency-key': 'key-1' });

    expect((await postTopUp(company, 5000, { 'idempotency-key': 'key-1' })).statusCode).toBe(409);
  });

  it("does not return another company's top-up for the same Idempotency-Key", async () => {
    const [company, otherCompany] = [await createCompany(server), await createCompany(server)];
    await postTopUp(otherCompany, 2000, { 'idempotency-key': 'key-1' });

    expect((await postTopUp(company, 2000, { 'idempotency-key': 'key-1' })).json().companyId).toBe(company.id);
  });
});

describe('status', () => {
  it.each([
    [7 * DAY_MS - 1, 'awaiting'],
    [7 * DAY_MS, 'expired'],
  ])('after %i ms is %s', async (ageMs, status) => {
    const company = await createCompany(server);
    const topUp = await createTopUp(server, company);

    server.clock.advance(ageMs);
    await server.runScheduledJob('expire_top_ups');

    expect(await getTopUp(company, topUp)).toMatchObject({ status });
  });

  it('becomes credited, with the amount that arrived, after a cancellation', async () => {
    const company = await createCompany(server);
    const topUp = await createTopUp(server, company, 2000);
    await server.request(company.owner, 'POST', `/topups/${topUp.id}/cancel`);

    await postBankCredit(server, { variableSymbol: topUp.variableSymbol, amountCents: 1950 });

    expect(await getTopUp(company, topUp)).toMatchObject({ status: 'credited', creditedCents: 1950 });
  });

  it('becomes credited after its expiry', async () => {
    const company = await createCompany(server);
    const topUp = await createTopUp(server, company);
    server.clock.advance(8 * DAY_MS);
    await server.runScheduledJob('expire_top_ups');

    await postBankCredit(server, topUp);

    expect(await getTopUp(company, topUp)).toMatchObject({ status: 'credited' });
  });

  it('cannot be cancelled once credited', async () => {
    const company = await createCompany(server);
    const topUp = await createTopUp(server, company);
    await postBankCredit(server, topUp);

    const response = await server.request(company.owner, 'POST', `/topups/${topUp.id}/cancel`);

    expect(response.json().error.code).toBe('top_up_already_credited');
  });
});

describe("a user's claim", () => {
  async function createClaim(values = {}) {
    const company = await createCompany(server);
    const topUp = await createTopUp(server, company, 2000);
    const postClaim = (changes) =>
      server.request(company.owner, 'POST', '/claims', {
        topUpId: topUp.id,
        paidOn: '2027-01-15',
        amountCents: 2000,
        ...changes,
      });
    return { company, topUp, postClaim, response: await postClaim(values) };
  }

  it('credits nothing', async () => {
    const { company, response } = await createClaim();

    expect([response.json().status, await getWalletBalanceCents(server, company)]).toEqual(['open', 0]);
  });

  it('is corrected by a second report', async () => {
    const { company, topUp, postClaim, response } = await createClaim();

    await postClaim({ amountCents: 2500 });

    expect((await getTopUp(company, topUp)).claim).toMatchObject({ id: response.json().id, amountCents: 2500 });
  });

  it('resolves when the credit arrives', async () => {
    const { company, topUp } = await createClaim();

    await postBankCredit(server, topUp);

    expect((await getTopUp(company, topUp)).claim.status).toBe('resolved');
  });

  it('is resolved at once when that amount was already credited', async () => {
    const { topUp, postClaim } = await createClaim();
    await postBankCredit(server, topUp);

    expect((await postClaim({})).json().status).toBe('resolved');
  });

  it.each(['2027-01-16', '2027-02-30', '0000-01-01'])('refuses the date %s', async (paidOn) => {
    const { response } = await createClaim({ paidOn });

    expect(response.json().error.fieldErrors.paidOn).toMatch(/^Enter the date/);
  });
});
