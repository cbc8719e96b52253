import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { injectRoundFaults, type FaultRecord } from './inject-faults.js';
import type { Round } from './plan.js';
import type { Stack } from './stack.js';
import { prepareTraffic, type Traffic } from './traffic.js';
import { waitForCondition } from './wait.js';

/** Longer than the release of an orphaned job and the next poll together. */
const MAX_STALL_MS = 3 * 60_000;
const POLL_INTERVAL_MS = 500;
/** Each crash blocks some companies for a minute. Without a bound, most documents would wait until the faults are over. */
const MAX_WAITING_DOCUMENT_COUNT = 500;

export interface Run {
  stack: Stack;
  traffic: Traffic;
  faults: FaultRecord;
}

async function countOutstandingWork({ accessPoint, dependencies }: Stack): Promise<number> {
  const documentCount = accessPoint.countWaitingDocuments();
  const isPushJob = sql`task_identifier in ('send_push', 'retry_push')`;
  return documentCount + (await dependencies.db.$count(sql`graphile_worker.jobs`, isPushJob));
}

/** Also resolves when the work stops decreasing, so that the checks can name what is missing. */
async function waitForOutstandingWork(stack: Stack): Promise<void> {
  let lowestCount = Infinity;
  let lastProgressMs = performance.now();
  while (lowestCount > 0 && performance.now() - lastProgressMs < MAX_STALL_MS) {
    await sleep(POLL_INTERVAL_MS);
    const count = await countOutstandingWork(stack);
    if (count < lowestCount) [lowestCount, lastProgressMs] = [count, performance.now()];
  }
}

export async function runPlan(stack: Stack, plan: Round[], reportProgress: (text: string) => void): Promise<Run> {
  const traffic = await prepareTraffic(stack, plan);
  const faults: FaultRecord = { occurredTypes: [], orphanedJobCount: 0, resumeDurationsMs: [] };

  for (const [index, round] of plan.entries()) {
    const hasCaughtUp = (): boolean => stack.accessPoint.countWaitingDocuments() <= MAX_WAITING_DOCUMENT_COUNT;
    await waitForCondition('the waiting documents to decrease', hasCaughtUp);
    const faultNames = round.serviceFaults.map(({ type }) => type).join(', ');
    const waitingCount = stack.accessPoint.countWaitingDocuments();
    reportProgress(`Round ${index + 1} of ${plan.length}: ${faultNames} (${waitingCount} documents waiting)`);
    const faultsEnd = new AbortController();
    await Promise.all([
      injectRoundFaults(stack, round, faults).finally(() => faultsEnd.abort()),
      traffic.sendRound(round).then(() => traffic.redeliverUntilAborted(faultsEnd.signal)),
    ]);
  }
  reportProgress('Waiting for the remaining documents, pushes and orphaned jobs');
  await Promise.all([waitForOutstandingWork(stack), ...faults.resumeDurationsMs]);
  return { stack, traffic, faults };
}
