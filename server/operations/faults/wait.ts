import { setTimeout as sleep } from 'node:timers/promises';

/** Only a broken product reaches it, also on a slow machine: recovery takes at most 2 minutes. */
const TIMEOUT_MS = 4 * 60_000;
const POLL_INTERVAL_MS = 100;

/** Calls `attempt` until it resolves, as the bank does and as a query must while PostgreSQL restarts. */
export async function retryUntilResolved<Result>(
  description: string,
  attempt: () => Promise<Result>,
  intervalMs = POLL_INTERVAL_MS,
): Promise<Result> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (cause) {
      if (performance.now() > deadlineMs) throw new Error(`waited ${TIMEOUT_MS} ms for ${description}`, { cause });
      await sleep(intervalMs);
    }
  }
}

export function waitForCondition(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  intervalMs?: number,
): Promise<void> {
  return retryUntilResolved(
    description,
    async () => {
      if (!(await isMet())) throw new Error('condition is not met');
    },
    intervalMs,
  );
}
