import type { ServerModule } from '../../server-module.js';
import { createEmailJobHandler } from './email.js';
import { createPushJobHandlers } from './push-delivery.js';
import { registerDeviceRoutes } from './routes.js';

export const notificationsModule: ServerModule = {
  registerRoutes: registerDeviceRoutes,
  createJobHandlers: (dependencies) => [...createPushJobHandlers(dependencies), createEmailJobHandler(dependencies)],
};
