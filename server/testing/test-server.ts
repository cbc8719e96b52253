import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { Logger, runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { startMockAccessPoint } from '../dev/access-point/mock-access-point.js';
import { dropDatabase } from '../dev/database.js';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';
import { createRecordingPushSender } from '../dev/recording-push-sender.js';
import { createThrowawayDatabase } from '../dev/throwaway-database.js';
import { createWorkerDocumentProcessor } from '../src/adapters/document-processor/worker-document-processor.js';
import type { Email } from '../src/adapters/mail/mail-sender.js';
import { createApp } from '../src/app.js';
import { registerCommands } from '../src/cli/program.js';
import { createDependencies } from '../src/create-dependencies.js';
import type { Dependencies } from '../src/dependencies.js';
import { loadConfig, type Environment } from '../src/infrastructure/config/config.js';
import { createTaskList } from '../src/infrastructure/jobs/task-list.js';
import { createLogger } from '../src/infrastructure/logger.js';
import { createJobHandlers } from '../src/job-handlers.js';
import { createTestClock } from './test-clock.js';

/** The test files of a process share its threads, which take seconds to start and end with the process. */
const sharedDocumentProcessor = createWorkerDocumentProcessor();

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the whole server on a throwaway database, for one test file: `const server = await startTestServer()`.
 * Before each test, the clock, the recorded messages, the rate limits and the waiting jobs are reset; other rows stay.
 */
export async function startTestServer(
  options: { environment?: Environment; overrides?: Partial<Dependencies>; databaseUrl?: string } = {},
) {
  const databaseUrl = options.databaseUrl ?? (await createThrowawayDatabase(inject('templateDatabaseName')));
  const fileDirectory = await mkdtemp(join(tmpdir(), 'prijato-files-'));
  const clock = createTestClock();
  const accessPoint = await startMockAccessPoint({
    clock,
    postWebhook: async (url, headers, body): Promise<number> =>
      (await app.inject({ method: 'POST', url, headers, body })).statusCode,
  });
  const config = {
    ...loadConfig({
      ...DEVELOPMENT_ENVIRONMENT,
      ...accessPoint.environment,
      FILE_STORE_DIRECTORY: fileDirectory,
      ...options.environment,
    }),
    DATABASE_URL: databaseUrl,
  };
  const emails: Email[] = [];
  const pushSender = createRecordingPushSender();
  const logLines: string[] = [];
  const dependencies = createDependencies(config, {
    clock,
    logger: createLogger('info', { write: (line) => void logLines.push(line) }),
    mailSender: { send: async (email) => void emails.push(email) },
    pushSender,
    documentProcessor: { ...sharedDocumentProcessor, close: async () => {} },
    ...options.overrides,
  });
  const { db } = dependencies;
  const app = await createApp(dependencies);
  const taskList = createTaskList(createJobHandlers(dependencies), dependencies.logger);

  beforeEach(async ({ onTestFailed }) => {
    clock.reset();
    accessPoint.clearFaults();
    emails.length = 0;
    pushSender.pushes.length = 0;
    logLines.length = 0;
    await db.execute(sql`delete from rate_limit_counters; delete from graphile_worker._private_jobs`);
    onTestFailed(() => console.error(logLines.filter((line) => JSON.parse(line).level >= 40).join('')));
  });
  afterAll(async () => {
    await app.close();
    await dependencies.close();
    await accessPoint.stop();
    await Promise.all([dropDatabase(databaseUrl), rm(fileDirectory, { recursive: true })]);
  });

  return {
    app,
    db,
    dependencies,
    accessPoint,
    clock,
    emails,
    pushes: pushSender.pushes,
    logLines,

    /** Calls the API as `user`, or anonymously for null. The access token is valid whatever the clock says. */
    async request(
      user: { id: string; sessionId: string } | null,
      method: InjectOptions['method'],
      url: string,
      payload?: InjectOptions['payload'],
      headers: InjectOptions['headers'] = {},
    ) {
      const accessToken =
        user && (await dependencies.accessTokens.sign({ userId: user.id, sessionId: user.sessionId }));
      const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
      return app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    },

    /** Runs every due job, and those that they enqueue. `includeDelayed` first makes delayed jobs and retries due. */
    async runJobs({ includeDelayed = false } = {}) {
      if (includeDelayed) await db.execute(sql`update graphile_worker._private_jobs set run_at = now()`);
      // A run can end while the queue of its last job is still locked, which hides that queue's next job.
      const countDueJobs = () =>
        db.$count(
          sql`graphile_worker.jobs`,
          sql`run_at <= now() and attempts < max_attempts and locked_at is null and task_identifier in ${Object.keys(taskList)}`,
        );
      const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
      do {
        await runOnce({
          pgPool: db.$client,
          taskList,
          preset,
          noHandleSignals: true,
          logger: new Logger(() => () => {}),
        });
      } while ((await countDueJobs()) > 0);
    },

    /** Runs the job of scheduleJob(`name`) once, then the jobs that it enqueues. */
    async runScheduledJob(name: string) {
      if (!taskList[name]) throw new Error(`no job has the name ${name}`);
      await db.execute(sql`select graphile_worker.add_job(${name})`);
      await this.runJobs();
    },

    /** Runs an administrator command and returns what it printed. */
    async runCommand(...commandArguments: string[]) {
      const printedValues: unknown[] = [];
      const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
      const context = {
        getDependencies: async () => dependencies,
        print: (value: unknown) => printedValues.push(value),
      };
      await registerCommands(program, context).parseAsync(commandArguments, { from: 'user' });
      return printedValues;
    },
  };
}
