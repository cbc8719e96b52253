import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { printCheckResults } from './check-results.js';
import { addCleanup, runCleanups } from './cleanup.js';
import { checkDocuments } from './document-checks.js';
import { printFigures } from './figures.js';
import { createPlan, FULL_SCALE, SHORT_SCALE } from './plan.js';
import { checkProcesses } from './process-checks.js';
import { runPlan } from './run-plan.js';
import { startStack } from './stack.js';
import { checkWallets } from './wallet-checks.js';

const LOG_PATH = resolve('faults.log');

const { values } = parseArgs({ options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } } });
const seed = z.coerce.number('--seed must be an integer').int().parse(values.seed);
let hasPassed = false;

// The mocks run in this process and end with it.
const cleanUpAndExit = once(() => void runCleanups().then(() => process.exit(hasPassed ? 0 : 1)));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, cleanUpAndExit);
process.on('uncaughtException', (error) => {
  console.error(error);
  cleanUpAndExit();
});

function reportProgress(text: string): void {
  console.log(`${process.uptime().toFixed().padStart(4)} s  ${text}`);
}

reportProgress(`Starting PostgreSQL and two server processes (seed ${seed})`);
const stack = await startStack();
addCleanup(async () => {
  await writeFile(LOG_PATH, stack.servers.logLines.join('\n'));
  reportProgress(`${hasPassed ? 'Passed' : 'Failed'}. The server log is in ${LOG_PATH}`);
});

const run = await runPlan(stack, createPlan(values.short ? SHORT_SCALE : FULL_SCALE, seed), reportProgress);
await printFigures(run);
hasPassed = printCheckResults({
  ...(await checkDocuments(run)),
  ...(await checkWallets(run)),
  ...(await checkProcesses(run)),
});
cleanUpAndExit();
