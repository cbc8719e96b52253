import type { Dependencies } from './dependencies.js';
import type { App } from './infrastructure/http/app.js';
import { startJobRunner } from './infrastructure/jobs/job-runner.js';
import { createJobHandlers } from './job-handlers.js';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in flight, then closes the dependencies. */
  stop(): Promise<void>;
}

export async function startServer(app: App, dependencies: Dependencies): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const jobRunner =
    config.PROCESS_ROLE === 'api' ? null : startJobRunner(createJobHandlers(dependencies), config, logger);
  return {
    url,
    async stop() {
      await Promise.all([app.close(), jobRunner?.stop()]);
      await dependencies.close();
    },
  };
}
