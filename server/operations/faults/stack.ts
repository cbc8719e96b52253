import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { and, eq } from 'drizzle-orm';
import { activateCompanies } from '../../bench/support/activate-companies.js';
import { startMockAccessPoint, type MockAccessPoint } from '../../dev/access-point/mock-access-point.js';
import type { AcknowledgedDocument } from '../../dev/access-point/state.js';
import { postToLoopback } from '../../dev/access-point/webhooks.js';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { startMockSmtpServer } from '../../dev/mock-smtp-server.js';
import { createDependencies } from '../../src/create-dependencies.js';
import type { Dependencies } from '../../src/dependencies.js';
import { loadConfig, type Environment } from '../../src/infrastructure/config/config.js';
import type { Database } from '../../src/infrastructure/database/database.js';
import { migrateDatabase } from '../../src/infrastructure/database/migrate.js';
import { systemClock } from '../../src/infrastructure/time.js';
import { companies } from '../../src/modules/companies/tables.js';
import { invoices } from '../../src/modules/invoices/tables.js';
import { devices } from '../../src/modules/notifications/tables.js';
import type { TestCompany } from '../../testing/factories.js';
import { startMockApnsServer } from '../../testing/mock-apns-server.js';
import { addCleanup } from './cleanup.js';
import { createFileVolume, type FileVolume } from './file-volume.js';
import { COMPANY_COUNT, FEE_CENTS } from './plan.js';
import { startPostgresCluster, type PostgresCluster } from './postgres-cluster.js';
import { createServerGroup, type ServerGroup } from './server-group.js';
import { retryUntilResolved } from './wait.js';

const ACCESS_POINT_TIMEOUT_MS = '3000';

export interface Stack {
  environment: Environment;
  /** The test's own access to the database and the file store. */
  dependencies: Dependencies;
  postgres: PostgresCluster;
  servers: ServerGroup;
  fileVolume: FileVolume;
  accessPoint: MockAccessPoint;
  apns: Awaited<ReturnType<typeof startMockApnsServer>>;
  companies: TestCompany[];
  pushTokens: string[];
  /** For each acknowledgement, whether another connection saw the invoice before the access point answered. */
  acknowledgements: Promise<AcknowledgedDocument & { isCommitted: boolean }>[];
}

async function isInvoiceCommitted(db: Database, { receiver, documentId }: AcknowledgedDocument): Promise<boolean> {
  const rows = await retryUntilResolved('the invoice query', () =>
    db
      .select({ id: invoices.id })
      .from(invoices)
      .innerJoin(companies, eq(companies.id, invoices.companyId))
      .where(and(eq(companies.peppolId, receiver), eq(invoices.peppolMessageId, documentId))),
  );
  return rows.length > 0;
}

/** Starts two server processes with everything that they talk to, all on loopback, and activates the companies. */
export async function startStack(): Promise<Stack> {
  const directory = await mkdtemp(join(tmpdir(), 'prijato-faults-'));
  // After an interruption, a scheduled fault can still switch the file volume during the removal.
  addCleanup(() => rm(directory, { recursive: true, maxRetries: 5 }));
  const postgres = await startPostgresCluster();
  await migrateDatabase(postgres.databaseUrl);
  const servers = await createServerGroup(directory);
  const fileVolume = await createFileVolume(directory);

  const apns = await startMockApnsServer(systemClock);
  const smtp = await startMockSmtpServer();
  const acknowledgements: Stack['acknowledgements'] = [];
  const accessPoint = await startMockAccessPoint({
    postWebhook: async (url, headers, body) =>
      postToLoopback(servers.getNextUrl() + new URL(url).pathname, headers, body),
    async onAcknowledge(document): Promise<void> {
      const check = isInvoiceCommitted(dependencies.db, document).then((isCommitted) => ({ ...document, isCommitted }));
      acknowledgements.push(check);
      await check;
    },
  });

  const environment = {
    ...DEVELOPMENT_ENVIRONMENT,
    ...accessPoint.environment,
    ...apns.environment,
    ACCESS_POINT_TIMEOUT_MS,
    DATABASE_URL: postgres.databaseUrl,
    FILE_STORE_DIRECTORY: fileVolume.path,
    SMTP_URL: smtp.url,
  };
  const dependencies = createDependencies(loadConfig({ ...environment, LOG_LEVEL: 'silent' }));
  await Promise.all([servers.startMember(environment), servers.startMember(environment)]);

  const activeCompanies = await activateCompanies(dependencies, accessPoint, COMPANY_COUNT, { feeCents: FEE_CENTS });
  const pushTokens = (await dependencies.db.select().from(devices)).map(({ pushToken }) => pushToken);
  const services = { postgres, servers, fileVolume, accessPoint, apns };
  return { environment, dependencies, ...services, companies: activeCompanies, pushTokens, acknowledgements };
}
