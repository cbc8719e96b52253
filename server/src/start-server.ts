import type { Dependencies } from './dependencies.js';
import type { App } from './infrastructure/http/app.js';
import { startJobRunner } from './infrastructure/jobs/job-runner.js';
import { createJobHandlers } from './job-handlers.js';

const IDLE_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in flight, then closes the dependencies. */
  stop(): Promise<void>;
}

/** A keep-alive connection whose request was in flight would otherwise stay open until its client leaves. */
async function closeApp(app: App): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close().finally(() => clearInterval(timer));
}

export async function startServer(app: App, dependencies: Dependencies): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const jobRunner =
    config.PROCESS_ROLE === 'api' ? null : startJobRunner(createJobHandlers(dependencies), config, logger);
  return {
    url,
    async stop() {
      await Promise.all([closeApp(app), jobRunner?.stop()]);
      await dependencies.close();
    },
  };
}
