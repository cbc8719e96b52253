import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../testing/test-server.js';
import { enqueueEmail } from '../modules/notifications/email.js';

const send = vi.fn();
const server = await startTestServer({ overrides: { mailSender: { send } } });
const content = { subject: 'Subject', heading: 'Heading', paragraphs: [] };

beforeEach(async () => {
  send.mockReset().mockRejectedValueOnce(new Error('550 podpora@prijato.example is unavailable'));
  await enqueueEmail(server.db, { recipient: 'support', content: { sk: content, en: content } });
  await server.runJobs();
  await server.db.execute(sql`update graphile_worker._private_jobs set attempts = max_attempts`);
});

it('lists a job without attempts left, with its redacted error', async () => {
  expect(await server.runCommand('list-failed-jobs')).toMatchObject([
    { lastError: '550 [email] is unavailable', nextAttemptAt: null },
  ]);
});

it('runs a retried job again', async () => {
  const [{ id }] = await server.runCommand('list-failed-jobs');

  await server.runCommand('retry-jobs', id, '--reason', 'mail server repaired');
  await server.runJobs();

  expect(send).toHaveBeenCalledTimes(2);
});

it('counts the failed job in the metrics', async () => {
  expect(await server.dependencies.metrics.registry.metrics()).toMatch(/^prijato_failed_jobs 1$/m);
});
