import type { ServerModule } from '../../server-module.js';
import { registerExportRoutes } from './routes.js';

export const exportsModule: ServerModule = { registerRoutes: registerExportRoutes };
