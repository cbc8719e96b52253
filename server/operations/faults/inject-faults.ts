import { setTimeout as sleep } from 'node:timers/promises';
import type { Fault } from '../../dev/access-point/faults.js';
import { listInvoiceIds } from './apns-requests.js';
import type { Round, ServiceFault } from './plan.js';
import type { ShutdownMode } from './postgres-cluster.js';
import type { Stack } from './stack.js';
import { listLockedJobs, measureResumeMs } from './orphaned-jobs.js';
import { waitForCondition } from './wait.js';

const MAX_KILL_COUNT_PER_ROUND = 10;
const LOCK_POLL_INTERVAL_MS = 10;

export interface FaultRecord {
  /** A fault is added only after its effect was observed. */
  occurredTypes: (ServiceFault | Fault)['type'][];
  orphanedJobCount: number;
  /** One for each kill that orphaned a job. */
  resumeDurationsMs: Promise<number>[];
}

/** Resolves once a server process has logged `text` after the first `startIndex` lines. */
function waitForLogText({ servers }: Stack, startIndex: number, text: string): Promise<void> {
  return waitForCondition(`"${text}" in the server log`, () =>
    servers.logLines.slice(startIndex).some((line) => line.includes(text)),
  );
}

/** Kills the older process while it holds a job. The job can finish just before the signal, and then it kills again. */
async function killProcess(stack: Stack, durationMs: number, record: FaultRecord): Promise<void> {
  const { servers, environment, dependencies } = stack;
  const { db } = dependencies;
  for (let killCount = 0; killCount < MAX_KILL_COUNT_PER_ROUND; killCount++) {
    const member = servers.members[0]!;
    const isHoldingJob = async (): Promise<boolean> => (await listLockedJobs(db, member.poolId)).length > 0;
    await waitForCondition('a server process to hold a job', isHoldingJob, LOCK_POLL_INTERVAL_MS);
    const killedAt = new Date();
    await servers.killMember(member);
    await sleep(durationMs);

    const orphanedJobs = await listLockedJobs(db, member.poolId);
    record.orphanedJobCount += orphanedJobs.length;
    if (orphanedJobs.length > 0)
      record.resumeDurationsMs.push(measureResumeMs(db, member.poolId!, orphanedJobs, killedAt));
    await servers.startMember(environment);
    if (orphanedJobs.length > 0) return;
  }
  throw new Error(`${MAX_KILL_COUNT_PER_ROUND} kills in a row orphaned no job`);
}

async function restartPostgres(stack: Stack, durationMs: number, mode: ShutdownMode): Promise<void> {
  const startIndex = stack.servers.logLines.length;
  await stack.postgres.stop(mode);
  await waitForLogText(stack, startIndex, 'database connection lost');
  await sleep(durationMs);
  await stack.postgres.start();
}

async function interruptFileStore(stack: Stack, durationMs: number): Promise<void> {
  const startIndex = stack.servers.logLines.length;
  await stack.fileVolume.setAvailable(false);
  await waitForLogText(stack, startIndex, 'ENOTDIR');
  await sleep(durationMs);
  await stack.fileVolume.setAvailable(true);
}

/** Pushes about the wallet do not end it, because the checks are about invoices. */
async function interruptPushPlatform(stack: Stack, durationMs: number): Promise<void> {
  const { apns, pushTokens } = stack;
  const startIndex = apns.requests.length;
  for (const [index, pushToken] of pushTokens.entries())
    apns.failuresByToken.set(pushToken, index % 2 ? 'connection_reset' : { status: 503, reason: 'ServiceUnavailable' });
  await waitForCondition('a refused invoice push', () => listInvoiceIds(apns.requests.slice(startIndex)).length > 0);
  await sleep(durationMs);
  apns.failuresByToken.clear();
}

const SERVICE_FAULT_INJECTORS: Record<ServiceFault['type'], typeof killProcess> = {
  process_kill: killProcess,
  postgres_crash: (stack, durationMs) => restartPostgres(stack, durationMs, 'immediate'),
  postgres_restart: (stack, durationMs) => restartPostgres(stack, durationMs, 'fast'),
  file_store_outage: interruptFileStore,
  push_outage: interruptPushPlatform,
};

/** Each fault lasts until the server has met it, so a slow machine takes longer and skips none. */
export async function injectRoundFaults(stack: Stack, round: Round, record: FaultRecord): Promise<void> {
  await Promise.all([
    ...round.serviceFaults.map(async ({ type, delayMs, durationMs }) => {
      await sleep(delayMs);
      await SERVICE_FAULT_INJECTORS[type](stack, durationMs, record);
      record.occurredTypes.push(type);
    }),
    ...round.accessPointFaults.map(async ({ delayMs, fault }) => {
      await sleep(delayMs);
      const activeFault = stack.accessPoint.addFault(fault);
      await waitForCondition(`the access point fault ${fault.type}`, () => activeFault.count === 0);
      record.occurredTypes.push(...Array<Fault['type']>(fault.count!).fill(fault.type));
    }),
  ]);
}
