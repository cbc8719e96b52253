import { loadConfig } from '../infrastructure/config/config.js';
import { runCli } from './run-cli.js';

await runCli(() => loadConfig(process.env));
