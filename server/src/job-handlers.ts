import type { Dependencies } from './dependencies.js';
import { deleteExpiredRateLimitCounters } from './infrastructure/http/rate-limit-counters.js';
import { scheduleJob, type JobHandler } from './infrastructure/jobs/job.js';
import { deleteEmptyQueues } from './infrastructure/jobs/named-queues.js';
import { SERVER_MODULES } from './server-modules.js';

export function createJobHandlers(dependencies: Dependencies): JobHandler[] {
  const { db, clock } = dependencies;
  return [
    scheduleJob('delete_expired_rate_limit_counters', '*/10 * * * *', () => deleteExpiredRateLimitCounters(db, clock)),
    scheduleJob('delete_empty_queues', '*/5 * * * *', () => deleteEmptyQueues(db)),
    ...SERVER_MODULES.flatMap((module) => module.createJobHandlers?.(dependencies) ?? []),
  ];
}
