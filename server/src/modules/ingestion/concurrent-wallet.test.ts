import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createReceivingCompany, listStoredInvoices, sendDocument } from '../../../testing/company-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createTopUp, getWalletBalanceCents, postBankCredit } from '../../../testing/wallet-factories.js';
import { auditWallets } from '../wallet/audit.js';
import { expireTopUps } from '../wallet/top-ups.js';
import { ingestDocument } from './ingest-document.js';

const FEE_CENTS = 10;
const server = await startTestServer();
const laterClock = { now: () => new Date('2027-02-01') };

// The ranges are small, so that documents and bank references repeat. A credit's amount follows from its number.
const operationsArbitrary = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: fc.record({ type: fc.constant('deliver'), number: fc.nat(11) }) },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('credit'), number: fc.nat(4) }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('cancel', 'expire'), number: fc.nat(4) }) },
  ),
  { minLength: 10, maxLength: 40 },
);

const getCreditCents = (number) => 7 + number * 9;

function getDistinctNumbers(operations, type) {
  return [...new Set(operations.filter((operation) => operation.type === type).map(({ number }) => number))];
}

async function runConcurrently(company, operations) {
  const topUps = [await createTopUp(server, company), await createTopUp(server, company)];
  const runId = randomUUID();
  const sender = '0245:2120000102';
  const runners = {
    // This calls past the participant's job queue, which would otherwise serialize the deliveries.
    async deliver(number) {
      const documentId = await sendDocument(server, company, { documentId: `${runId}-${number}`, sender });
      await ingestDocument(server.dependencies, {
        companyId: company.id,
        peppolId: company.peppolId,
        documentId,
        senderPeppolId: sender,
      });
    },
    credit: (number) =>
      postBankCredit(server, {
        ...topUps[number % 2],
        amountCents: getCreditCents(number),
        entryReference: `${runId}-${number}`,
      }),
    cancel: (number) => server.request(company.owner, 'POST', `/topups/${topUps[number % 2].id}/cancel`),
    expire: () => expireTopUps(server.db, laterClock),
  };
  await Promise.all(operations.map(({ type, number }) => runners[type](number)));
}

it('loses and doubles no invoice and no cent under concurrent deliveries, credits, cancellations and expiries', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const company = await createReceivingCompany(server, { feeCents: FEE_CENTS });
    const invoiceCount = getDistinctNumbers(operations, 'deliver').length;
    const creditedCents = getDistinctNumbers(operations, 'credit').reduce(
      (sum, number) => sum + getCreditCents(number),
      0,
    );
    const chargedCount = Math.min(invoiceCount, Math.floor(creditedCents / FEE_CENTS));

    await runConcurrently(company, operations);

    const expectedFeeCharged = Array.from({ length: invoiceCount }, (_, index) => index < chargedCount);
    expect((await listStoredInvoices(server, company)).map(({ feeCharged }) => feeCharged)).toEqual(expectedFeeCharged);
    expect(await getWalletBalanceCents(server, company)).toBe(creditedCents - chargedCount * FEE_CENTS);
    expect(await auditWallets(server.db)).toEqual([]);
  });

  await fc.assert(property, { seed: 20270110, numRuns: 10 });
}, 90_000);
