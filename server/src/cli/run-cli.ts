import { Command } from 'commander';
import { destination } from 'pino';
import type { Dependencies } from '../dependencies.js';
import type { Config } from '../infrastructure/config/config.js';
import { createLogger, describeError } from '../infrastructure/logger.js';
import { registerCommands } from './program.js';

/** Runs the command in process.argv. `getConfig` is called only for a command that needs the database. */
export async function runCli(getConfig: () => Config): Promise<void> {
  // npm runs a script in the package's directory, while file arguments are relative to the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');

  let dependencies: Dependencies | undefined;
  const program = registerCommands(new Command('cli').description('Administrator commands of the Prijato server'), {
    async getDependencies() {
      const { createDependencies } = await import('../create-dependencies.js');
      dependencies ??= createDependencies(getConfig(), {
        logger: createLogger('warn', destination(process.stderr.fd)),
      });
      return dependencies;
    },
    print: (value) => console.log(JSON.stringify(value)),
  });

  try {
    await program.parseAsync();
  } catch (error) {
    const { message, cause } = describeError(error);
    console.error(cause ? `${message}: ${cause.message}` : message);
    process.exitCode = 1;
  } finally {
    await dependencies?.close();
  }
}
