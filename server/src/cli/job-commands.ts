import type { Command } from 'commander';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { addRecordedCommand, runRecordedAction } from './administrator-action.js';
import type { CommandContext } from './command-context.js';

const failedJobs = sql`(select * from graphile_worker.jobs where last_error is not null and locked_at is null) as failed_jobs`;

const jobIdsSchema = z.array(z.string().regex(/^\d{1,18}$/));

export function registerJobCommands(program: Command, { getDependencies, print }: CommandContext): void {
  program
    .command('list-failed-jobs')
    .description('list the jobs whose last attempt failed; nextAttemptAt is null when no attempt is left')
    .action(async () => {
      const { db } = await getDependencies();
      const { rows } = await db.execute(sql`
        select id, task_identifier as name, attempts as "attemptCount", last_error as "lastError",
          case when attempts < max_attempts then run_at end as "nextAttemptAt"
        from ${failedJobs} order by id`);
      for (const job of rows) print(job);
    });

  addRecordedCommand(program, 'retry-jobs')
    .description('run failed jobs now, with a new set of attempts')
    .argument('[jobIds...]', 'all failed jobs by default')
    .action(async (jobIds: string[], _options: unknown, command: Command) => {
      if (!jobIdsSchema.safeParse(jobIds).success)
        throw new Error(`jobIds must be numbers, received ${jobIds.join(' ')}`);
      const isSelected = jobIds.length === 0 ? sql`true` : sql`id in ${jobIds}`;
      const { rowCount } = await runRecordedAction(await getDependencies(), command, (tx) =>
        tx.execute(sql`
          select from graphile_worker.reschedule_jobs(
            array(select id from ${failedJobs} where ${isSelected}), run_at => now(), attempts => 0)`),
      );
      print({ retriedCount: rowCount });
    });
}
