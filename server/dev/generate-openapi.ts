import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.js';
import { createDependencies } from '../src/create-dependencies.js';
import { loadConfig } from '../src/infrastructure/config/config.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';

const dependencies = createDependencies(loadConfig(DEVELOPMENT_ENVIRONMENT));
const app = await createApp(dependencies);
await app.ready();
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(app.swagger(), null, 2)}\n`);
await dependencies.close();
