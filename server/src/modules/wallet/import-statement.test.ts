import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCamtEntry, buildCamtMessage, createSignedHeaders } from '../../../dev/mock-bank.js';
import { createCompany } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import {
  createTopUp,
  getWalletBalanceCents,
  postBankCredit,
  postStatement,
} from '../../../testing/wallet-factories.js';
import { companies } from '../companies/tables.js';
import { listOpenClaims } from './administration.js';
import { claims } from './tables.js';

const server = await startTestServer();
let company;
let credit;

beforeEach(async () => {
  await server.db.delete(claims);
  company = await createCompany(server);
  const { variableSymbol } = await createTopUp(server, company, 2000);
  credit = { variableSymbol, amountCents: 2000, entryReference: randomUUID() };
});

async function getOutcome() {
  const claimReasons = (await listOpenClaims(server.db)).map(({ reason }) => reason);
  return { balanceCents: await getWalletBalanceCents(server, company), claimReasons };
}

async function attachOpenClaim() {
  const [claim] = await listOpenClaims(server.db);
  return server.runCommand('resolve-claim', claim.id, '--company', company.id, '--reason', 'checked at the bank');
}

describe('one payment credits once', () => {
  it('when it is reported 10 times concurrently', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postBankCredit(server, credit)));

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: [] });
  });

  it.each([
    ['camt.054', 'camt.053'],
    ['camt.053', 'camt.054'],
  ])('when %s and then %s report it under one reference', async (firstType, secondType) => {
    await postBankCredit(server, credit, firstType);

    await postBankCredit(server, credit, secondType);

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: [] });
  });

  it('when another feed reports it under another reference', async () => {
    await postBankCredit(server, credit);

    await postBankCredit(server, { ...credit, entryReference: randomUUID() }, 'camt.053');

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: ['not_in_crediting_feed'] });
  });

  it("when an administrator tries to attach the other feed's report", async () => {
    await postBankCredit(server, credit);
    await postBankCredit(server, { ...credit, entryReference: randomUUID() }, 'camt.053');

    await expect(attachOpenClaim()).rejects.toThrow('may repeat the credited entry');
  });

  it('when the crediting feed reports it after an administrator attached it', async () => {
    await postBankCredit(server, { ...credit, entryReference: randomUUID() }, 'camt.053');
    await attachOpenClaim();

    await postBankCredit(server, credit);

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: ['possible_duplicate'] });
  });

  it('when a statement without references is repeated after its claim was attached', async () => {
    const statement = buildCamtMessage([buildCamtEntry({ ...credit, entryReference: null })]);
    await postStatement(server, statement);
    await attachOpenClaim();

    await postStatement(server, statement);

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: [] });
  });
});

it('credits a second payment with the same symbol', async () => {
  await postBankCredit(server, credit);

  await postBankCredit(server, { ...credit, entryReference: randomUUID() });

  expect(await getOutcome()).toEqual({ balanceCents: 4000, claimReasons: [] });
});

it('credits a payment that another feed reported first without its symbol', async () => {
  await postBankCredit(server, { ...credit, variableSymbol: '' }, 'camt.053');

  await postBankCredit(server, credit);

  expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: [] });
});

describe('a reference that the bank reuses for another amount', () => {
  beforeEach(async () => {
    await postBankCredit(server, credit);
    await postBankCredit(server, { ...credit, amountCents: 3000 });
  });

  it('opens one claim, also when it is reported again', async () => {
    await postBankCredit(server, { ...credit, amountCents: 3000 });

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: ['possible_duplicate'] });
  });

  it('is credited when an administrator attaches its claim', async () => {
    await attachOpenClaim();

    expect(await getOutcome()).toEqual({ balanceCents: 5000, claimReasons: [] });
  });
});

describe('opens a claim instead of crediting', () => {
  it.each([
    ['no_matching_symbol', { variableSymbol: '123' }],
    ['no_reference', { entryReference: null }],
    ['reversal', { isReversal: true }],
  ])('for %s', async (reason, changes) => {
    await postBankCredit(server, { ...credit, ...changes });

    expect(await getOutcome()).toEqual({ balanceCents: 0, claimReasons: [reason] });
  });

  it('for a reversal that has the reference of its payment', async () => {
    await postBankCredit(server, credit);

    await postBankCredit(server, { ...credit, isReversal: true });

    expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: ['reversal'] });
  });

  it('for a closed company', async () => {
    await server.request(company.owner, 'DELETE', `/companies/${company.id}`);

    await postBankCredit(server, credit);

    expect(await getOutcome()).toEqual({ balanceCents: 0, claimReasons: ['company_closed'] });
  });
});

it('credits a suspended company', async () => {
  await server.db.update(companies).set({ status: 'suspended' }).where(eq(companies.id, company.id));

  await postBankCredit(server, credit);

  expect(await getOutcome()).toEqual({ balanceCents: 2000, claimReasons: [] });
});

describe('a refused request changes nothing', () => {
  async function expectRefusal(statement, headers, statusCode, cause) {
    const response = await server.request(null, 'POST', '/webhooks/bank', statement, headers);

    expect([response.statusCode, response.body]).toEqual([statusCode, expect.stringContaining(cause)]);
    expect(await getOutcome()).toEqual({ balanceCents: 0, claimReasons: [] });
  }

  it('with the signature of another body', async () => {
    await expectRefusal(
      buildCamtMessage([buildCamtEntry(credit)]),
      createSignedHeaders('other'),
      401,
      'No matching signature',
    );
  });

  it('with a signature that is an hour old', async () => {
    const statement = buildCamtMessage([buildCamtEntry(credit)]);

    await expectRefusal(statement, createSignedHeaders(statement, new Date(Date.now() - 3_600_000)), 401, 'too old');
  });

  it('with a malformed entry after a valid one', async () => {
    const statement = buildCamtMessage([buildCamtEntry(credit), '<Ntry><Amt Ccy="EUR">abc</Amt></Ntry>']);

    await expectRefusal(statement, createSignedHeaders(statement), 400, 'Amt must be a decimal');
  });

  it('with more than 20 MB', async () => {
    await expectRefusal(
      Buffer.alloc(20 * 1024 * 1024 + 1),
      { 'content-type': 'application/xml' },
      413,
      'payload_too_large',
    );
  });
});
