import type { ServerModule } from './server-module.js';

export const SERVER_MODULES: ServerModule[] = [];
