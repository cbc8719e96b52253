import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { readListeningUrl } from '../bench/support/server-process.js';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';
import { buildInvoiceXml } from '../testing/build-invoice-xml.js';
import { createCompany } from '../testing/factories.js';
import { createInvoiceFromXml } from '../testing/invoice-factories.js';
import { startTestServer } from '../testing/test-server.js';

const runProgram = promisify(execFile);

// The release holds what docs/deployment.md lists, and so nothing of dev/.
const releaseDirectory = await mkdtemp(join(tmpdir(), 'prijato-release-'));
afterAll(() => rm(releaseDirectory, { recursive: true }));
await runProgram('npm', ['run', 'build', '--', '--outDir', join(releaseDirectory, 'dist')]);
for (const name of ['package.json', 'package-lock.json', 'migrations'])
  await cp(name, join(releaseDirectory, name), { recursive: true });
await runProgram('npm', ['ci', '--omit=dev', '--prefer-offline'], { cwd: releaseDirectory });

const server = await startTestServer();
const { DATABASE_URL, FILE_STORE_DIRECTORY } = server.dependencies.config;
const env = {
  ...DEVELOPMENT_ENVIRONMENT,
  ...server.accessPoint.environment,
  DATABASE_URL,
  FILE_STORE_DIRECTORY,
  PORT: '0',
  PATH: process.env.PATH,
};

async function startRelease(settings = {}) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: releaseDirectory,
    env: { ...env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => void (child.kill('SIGKILL'), await exit));
  const url = await readListeningUrl(child.stdout);
  child.stdout.resume();
  return { child, exit, url };
}

async function preparePdfRequest() {
  server.clock.set(new Date().toISOString());
  const { owner, ...company } = await createCompany(server);
  const invoice = await createInvoiceFromXml(server, company, buildInvoiceXml());
  const accessToken = await server.dependencies.accessTokens.sign({ userId: owner.id, sessionId: owner.sessionId });
  return (url) => fetch(`${url}/invoices/${invoice.id}/pdf`, { headers: { authorization: `Bearer ${accessToken}` } });
}

it('migrates with DATABASE_URL alone', async () => {
  const migration = runProgram('npm', ['run', '--silent', 'migrate'], {
    cwd: releaseDirectory,
    env: { DATABASE_URL, PATH: env.PATH },
  });

  await expect(migration).resolves.toMatchObject({ stderr: '' });
});

it('refuses to start with a weak secret, and names the setting', async () => {
  const start = runProgram('npm', ['start'], { cwd: releaseDirectory, env: { ...env, SESSION_SECRET: 'secret' } });

  await expect(start).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('SESSION_SECRET: must be') });
});

it('finishes a PDF request in flight on SIGTERM', async () => {
  const requestPdf = await preparePdfRequest();
  const { child, exit, url } = await startRelease();
  const pendingResponse = requestPdf(url);
  // The rate limit counts a request as soon as it has arrived.
  await expect
    .poll(async () => (await server.db.execute('select from rate_limit_counters')).rowCount, {
      interval: 5,
      timeout: 10_000,
    })
    .toBeGreaterThan(0);

  child.kill('SIGTERM');

  expect((await (await pendingResponse).text()).slice(0, 5)).toBe('%PDF-');
  expect(await exit).toEqual([0, null]);
});

it('serves only the monitoring routes with PROCESS_ROLE=jobs', async () => {
  const { url } = await startRelease({ PROCESS_ROLE: 'jobs' });

  expect([(await fetch(`${url}/health`)).status, (await fetch(`${url}/service-info`)).status]).toEqual([200, 404]);
});
