import formbody from '@fastify/formbody';
import { z } from 'zod';
import { APPLE_CALLBACK_PATH } from '../../adapters/identity/apple-token-client.js';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { handleAppleNotification } from './apple-sign-in.js';
import { appleCallbackSchema, appleNotificationSchema } from './schemas.js';

/** Android opens this as prijato://auth/apple?…, and only in `packageName`; any app could claim the scheme itself. */
function createAppIntentUrl(packageName: string, fields: Record<string, string>): string {
  return `intent://auth/apple?${new URLSearchParams(fields)}#Intent;scheme=prijato;package=${packageName};end`;
}

/** The routes that Apple calls: the end of the web flow on Android, and server-to-server notifications. */
export function registerAppleRoutes(app: App, dependencies: Dependencies): void {
  app.register(async (scope: App) => {
    await scope.register(formbody);
    const schema = {
      consumes: ['application/x-www-form-urlencoded'],
      body: appleCallbackSchema,
      response: { 303: z.undefined().describe('Redirect to the app') },
    };
    scope.post(APPLE_CALLBACK_PATH, { schema }, ({ body }, reply) =>
      reply.redirect(createAppIntentUrl(dependencies.config.APP_ID, body), 303),
    );
  });

  app.post(
    '/webhooks/apple',
    { schema: { body: appleNotificationSchema, response: { 200: z.object({}) } } },
    async ({ body }) => {
      await handleAppleNotification(dependencies, body.payload);
      return {};
    },
  );
}
