import { setTimeout as sleep } from 'node:timers/promises';
import { sendBankCredit } from '../../dev/mock-bank.js';
import type { Database } from '../../src/infrastructure/database/database.js';
import type { ImportResult } from '../../src/modules/wallet/import-statement.js';
import type { TopUpRow } from '../../src/modules/wallet/tables.js';
import { createTopUp } from '../../src/modules/wallet/top-ups.js';
import { buildInvoiceXml } from '../../testing/build-invoice-xml.js';
import { waitForFreeWorkers } from './job-backlog.js';
import type { PlannedCredit, Round } from './plan.js';
import type { Stack } from './stack.js';
import { retryUntilResolved } from './wait.js';

export const SUPPLIER_NAME = 'Pekáreň Klások s.r.o.';
const ITEMS_PER_BACKLOG_CHECK = 10;
const REDELIVERY_INTERVAL_MS = 200;

interface SentDocument {
  companyId: string;
  receiver: string;
  documentId: string;
  body: string;
}

export interface Traffic {
  documents: SentDocument[];
  /** Each is paid with one bank entry, whose reference is the top-up's ID. */
  topUps: TopUpRow[];
  bankCounts: { failedWebhookCount: number; repeatedEntryCount: number };
  /** Resolves when the access point has every document of `round`, and every credit got a 2xx answer. */
  sendRound(round: Round): Promise<void>;
  /** Gives a fault that has not occurred yet more work to hit, without adding a document. */
  redeliverUntilAborted(signal: AbortSignal): Promise<void>;
}

/** Starts `send` for each item at even intervals, and pauses while the servers are overloaded. */
async function sendEvenly<Item>(
  db: Database,
  items: Item[],
  durationMs: number,
  send: (item: Item) => Promise<unknown>,
): Promise<void> {
  const pendingSends: Promise<unknown>[] = [];
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_BACKLOG_CHECK === 0) await waitForFreeWorkers(db);
    pendingSends.push(send(item));
    await sleep(durationMs / items.length);
  }
  await Promise.all(pendingSends);
}

/** Creates the top-ups of `plan` at once, because the test needs the database for that. */
export async function prepareTraffic(stack: Stack, plan: Round[]): Promise<Traffic> {
  const { accessPoint, companies, servers } = stack;
  const { db, clock } = stack.dependencies;
  const documents: SentDocument[] = [];
  const bankCounts = { failedWebhookCount: 0, repeatedEntryCount: 0 };
  const topUpsByCredit = new Map<PlannedCredit, TopUpRow>();
  for (const credit of plan.flatMap(({ credits }) => credits)) {
    const newTopUp = { companyId: companies[credit.companyIndex]!.id, amountCents: credit.amountCents };
    topUpsByCredit.set(credit, await createTopUp(db, clock, newTopUp));
  }

  function sendDocument(companyIndex: number): Promise<string> {
    const { id: companyId, peppolId: receiver } = companies[companyIndex]!;
    // Senders choose the documentId, so every company gets the same ones.
    const documentId = `document-${documents.filter((document) => document.receiver === receiver).length}`;
    const body = buildInvoiceXml({ number: `FV-${documents.length}`, supplier: { name: SUPPLIER_NAME } });
    documents.push({ companyId, receiver, documentId, body });
    return accessPoint.sendDocument({ receiver, documentId, body });
  }

  async function postBankWebhook({ id, variableSymbol, amountCents }: TopUpRow): Promise<void> {
    try {
      const result = await sendBankCredit(servers.getNextUrl(), { variableSymbol, amountCents, entryReference: id });
      bankCounts.repeatedEntryCount += (result as ImportResult).repeatedCount;
    } catch (error) {
      bankCounts.failedWebhookCount++;
      throw error;
    }
  }

  function sendCredit(credit: PlannedCredit): Promise<unknown> {
    const report = (): Promise<void> =>
      retryUntilResolved('a 2xx answer to the bank', () => postBankWebhook(topUpsByCredit.get(credit)!));
    return credit.isRepeated ? Promise.all([report(), report()]) : report();
  }

  let redeliveryCount = 0;
  return {
    documents,
    topUps: [...topUpsByCredit.values()],
    bankCounts,
    async sendRound({ receiverIndexes, credits, durationMs }) {
      await Promise.all([
        sendEvenly(db, receiverIndexes, durationMs, sendDocument),
        sendEvenly(db, credits, durationMs, sendCredit),
      ]);
    },
    async redeliverUntilAborted(signal) {
      while (!signal.aborted) {
        await waitForFreeWorkers(db);
        await accessPoint.sendDocument(documents[redeliveryCount++ % documents.length]!);
        await sleep(REDELIVERY_INTERVAL_MS);
      }
    },
  };
}
