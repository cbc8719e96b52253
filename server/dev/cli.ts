import { runCli } from '../src/cli/run-cli.js';
import { getDatabaseUrl } from './database.js';
import { loadDevConfig } from './dev-stack.js';

await runCli(() => loadDevConfig(getDatabaseUrl()));
