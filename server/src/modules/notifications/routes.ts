import { z } from 'zod';
import { PUSH_PLATFORMS } from '../../adapters/push/push-sender.js';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { noContentSchema } from '../../infrastructure/http/schemas.js';
import { deleteDevice, registerDevice } from './devices.js';

const newDeviceSchema = z.object({
  pushToken: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(PUSH_PLATFORMS),
});

const deviceSchema = z.object({ id: z.uuid() }).meta({ id: 'Device' });

export function registerDeviceRoutes(app: App, { db, clock }: Dependencies): void {
  app.put(
    '/devices',
    { schema: { body: newDeviceSchema, response: { 200: deviceSchema } } },
    ({ userId, sessionId, body }) => registerDevice(db, clock, { userId, sessionId, ...body }),
  );

  app.delete(
    '/devices/:deviceId',
    { schema: { params: z.object({ deviceId: z.uuid() }), response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await deleteDevice(db, userId, params.deviceId);
      return reply.status(204).send();
    },
  );
}
