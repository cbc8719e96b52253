import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createApp } from '../src/app.js';
import { createDependencies } from '../src/create-dependencies.js';
import type { Dependencies } from '../src/dependencies.js';
import { loadConfig, type Config, type Environment } from '../src/infrastructure/config/config.js';
import type { Clock } from '../src/infrastructure/time.js';
import { startServer } from '../src/start-server.js';
import { startMockAccessPoint, type MockAccessPoint } from './access-point/mock-access-point.js';
import { postToLoopback } from './access-point/webhooks.js';
import { allowPreviewOrigin } from './allow-preview.js';
import { dropDatabase, getDatabaseName } from './database.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { startMockIdentityProvider, type MockIdentityProvider } from './mock-identity-provider.js';
import { startMockSmtpServer, type MockSmtpServer } from './mock-smtp-server.js';
import { createRecordingPushSender, type RecordedPush } from './recording-push-sender.js';

export interface DevSettings {
  databaseUrl: string;
  host: string;
  port: number;
  mockServerPort: number;
}

/** The server with its real adapters, and the mock servers that they talk to. */
export interface DevStack {
  apiUrl: string;
  dependencies: Dependencies;
  /** The demo data sets offsetMs to deliver documents in the past. */
  clock: Clock & { offsetMs: number };
  accessPoint: MockAccessPoint;
  identityProvider: MockIdentityProvider;
  emails: MockSmtpServer['emails'];
  pushes: RecordedPush[];
  stop(): Promise<void>;
}

function getDataDirectory(databaseUrl: string): string {
  return join(fileURLToPath(new URL('../.data', import.meta.url)), encodeURIComponent(getDatabaseName(databaseUrl)));
}

export async function deleteDevData(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getDataDirectory(databaseUrl), { recursive: true, force: true });
}

/** DATABASE_URL skips validation, so that a development database on another host needs no TLS. */
export function loadDevConfig(databaseUrl: string, environment: Environment = {}): Config {
  const FILE_STORE_DIRECTORY = join(getDataDirectory(databaseUrl), 'files');
  const LOG_LEVEL = process.env.LOG_LEVEL ?? 'warn';
  return {
    ...loadConfig({ ...DEVELOPMENT_ENVIRONMENT, FILE_STORE_DIRECTORY, LOG_LEVEL, ...environment }),
    DATABASE_URL: databaseUrl,
  };
}

/** GET /health waits for `ready`, so that a script which polls it starts after the demo data. */
export async function startDevStack(
  { databaseUrl, host, port, mockServerPort }: DevSettings,
  ready: Promise<unknown>,
): Promise<DevStack> {
  const apiUrl = `http://127.0.0.1:${port}`;
  const clock: DevStack['clock'] = { offsetMs: 0, now: () => new Date(Date.now() + clock.offsetMs) };
  const pushSender = createRecordingPushSender();
  const smtpServer = await startMockSmtpServer();
  const identityProvider = await startMockIdentityProvider();
  const accessPoint = await startMockAccessPoint({
    clock,
    stateFilePath: join(getDataDirectory(databaseUrl), 'access-point.json'),
    // A webhook that an earlier run registered can name another port.
    postWebhook: (url, headers, body) =>
      postToLoopback(apiUrl + new URL(url).pathname + new URL(url).search, headers, body),
  });
  const config = loadDevConfig(databaseUrl, {
    ...accessPoint.environment,
    ...identityProvider.environment,
    HOST: host,
    PORT: String(port),
    PUBLIC_URL: apiUrl,
    SMTP_URL: smtpServer.url,
    TAX_PORTAL_URL: `http://127.0.0.1:${mockServerPort}/`,
  });

  const dependencies = createDependencies(config, { clock, pushSender });
  const app = await createApp(dependencies);
  allowPreviewOrigin(app);
  app.addHook('onRequest', async ({ url }) => {
    if (url === '/health') await ready;
  });
  const server = await startServer(app, dependencies);

  return {
    apiUrl,
    dependencies,
    clock,
    accessPoint,
    identityProvider,
    emails: smtpServer.emails,
    pushes: pushSender.pushes,
    async stop() {
      await server.stop();
      await Promise.all([accessPoint.stop(), identityProvider.close(), smtpServer.close()]);
    },
  };
}
