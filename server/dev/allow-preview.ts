import cors from '@fastify/cors';
import type { App } from '../src/infrastructure/http/app.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Lets the browser preview call `app`. The phone app needs no CORS, so production has none. */
export function allowPreviewOrigin(app: Pick<App, 'register'>): void {
  app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 600,
  });
}
