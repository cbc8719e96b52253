import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { migrateDatabase } from '../src/infrastructure/database/migrate.js';
import { companies } from '../src/modules/companies/tables.js';
import { createConsoleServer } from './console/console-server.js';
import { createDatabaseIfMissing, DatabaseSetupError, getDatabaseUrl } from './database.js';
import { LOGINS } from './demo/scenario.js';
import { seedDemoData } from './demo/seed.js';
import { deleteDevData, startDevStack, type DevSettings, type DevStack } from './dev-stack.js';
import { createThrowawayDatabase } from './throwaway-database.js';

const { throwaway: isThrowaway } = parseArgs({ options: { throwaway: { type: 'boolean' } } }).values;

async function startSeededStack(settings: DevSettings): Promise<DevStack> {
  await createDatabaseIfMissing(settings.databaseUrl);
  await migrateDatabase(settings.databaseUrl);

  let markReady = (): void => {};
  const stack = await startDevStack(settings, new Promise<void>((resolve) => (markReady = resolve)));
  if ((await stack.dependencies.db.$count(companies)) === 0) {
    stack.accessPoint.reset();
    await seedDemoData(stack);
  }
  markReady();
  return stack;
}

function printAddresses({ port, mockServerPort }: DevSettings): void {
  console.log(`API      http://127.0.0.1:${port}`);
  console.log(`Console  http://127.0.0.1:${mockServerPort}  (sign-in codes, suppliers, bank, tax portal)`);
  for (const { email, description } of Object.values(LOGINS))
    console.log(`Login    ${email.padEnd(22)} ${description}`);
}

async function runDevServer(): Promise<void> {
  const settings: DevSettings = {
    databaseUrl: isThrowaway ? await createThrowawayDatabase() : getDatabaseUrl(),
    host: process.env.HOST || '127.0.0.1',
    port: Number(process.env.PORT || 4000),
    mockServerPort: Number(process.env.MOCK_SERVER_PORT || 4001),
  };
  let currentStack = startSeededStack(settings);

  function resetData(): Promise<DevStack> {
    currentStack = currentStack.then(async (stack) => {
      await stack.stop();
      await deleteDevData(settings.databaseUrl);
      return startSeededStack(settings);
    });
    return currentStack;
  }

  const consoleServer = createConsoleServer(() => currentStack, resetData);
  await Promise.all([currentStack, consoleServer.listen({ host: settings.host, port: settings.mockServerPort })]);
  printAddresses(settings);

  // Ctrl-C reaches this process twice, from the terminal and from its parent, and the second must not cut the first short.
  closeWithGrace({ delay: 10_000, onSecondSignal: () => {} }, async ({ err }) => {
    if (err) console.error(err);
    await consoleServer.close();
    await (await currentStack).stop();
    if (isThrowaway) await deleteDevData(settings.databaseUrl);
  });
}

await runDevServer().catch((error: unknown) => {
  console.error(error instanceof DatabaseSetupError ? error.message : error);
  process.exit(1);
});
