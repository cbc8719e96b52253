import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { createDependencies } from './create-dependencies.js';
import { ConfigError, loadConfig } from './infrastructure/config/config.js';
import { startServer } from './start-server.js';

const SHUTDOWN_TIMEOUT_MS = 60_000;

try {
  const dependencies = createDependencies(loadConfig(process.env));
  const server = await startServer(await createApp(dependencies), dependencies);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: dependencies.logger }, async ({ err, signal }) => {
    dependencies.logger[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    await server.stop();
  });
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
