import { ACCESS_POINT_FAULT_TYPES, CRASH_TYPES, OUTAGE_TYPES } from './plan.js';
import type { CheckResults } from './check-results.js';
import type { Run } from './run-plan.js';
import { SUPPLIER_NAME } from './traffic.js';

const MAX_RESUME_MS = 2 * 60_000;

function listConfidentialValues({ stack }: Run): string[] {
  const { config } = stack.dependencies;
  return [
    SUPPLIER_NAME,
    new URL(config.DATABASE_URL).password,
    config.ACCESS_POINT_CLIENT_SECRET,
    config.ACCESS_POINT_INTEGRATOR_TOKEN,
    ...stack.pushTokens,
    ...stack.companies.map(({ owner }) => owner.email),
    ...stack.accessPoint.state.webhooks.map(({ signingSecret }) => signingSecret),
  ];
}

export async function checkProcesses(run: Run): Promise<CheckResults> {
  const { faults, traffic } = run;
  const { logLines, unexpectedExits } = run.stack.servers;
  const log = logLines.join('\n');

  return {
    'work held by a killed process resumed within 2 minutes': (await Promise.all(faults.resumeDurationsMs))
      .filter((durationMs) => durationMs > MAX_RESUME_MS)
      .map((durationMs) => `resumed after ${durationMs} ms`),
    'no process exited by itself': unexpectedExits,
    'the logs hold no secret, push token, email address or supplier name': listConfidentialValues(run).filter((value) =>
      log.includes(value),
    ),
    'every kind of fault occurred': [
      ...[...CRASH_TYPES, ...OUTAGE_TYPES, ...ACCESS_POINT_FAULT_TYPES].filter(
        (type) => !faults.occurredTypes.includes(type),
      ),
      ...(traffic.bankCounts.repeatedEntryCount === 0 ? ['repeated bank entry'] : []),
    ],
  };
}
