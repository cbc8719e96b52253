import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { omitBy } from 'es-toolkit/object';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Config } from '../config/config.js';
import type { Metrics } from '../metrics.js';
import { ApiError } from './api-error.js';
import type { App } from './app.js';
import { errorResponseSchema, handleError } from './error-handler.js';
import { compileSerializer } from './serializer.js';
import { rejectUnstorableText } from './text-guard.js';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

async function describeApi(app: App): Promise<void> {
  app.addHook('onRoute', (route) => {
    route.schema = {
      ...route.schema,
      response: { ...(route.schema?.response as object), default: errorResponseSchema },
    };
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Prijato API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}

/** Logs the route pattern and not the URL, whose query string can hold search text. */
function recordRequests(app: App, metrics: Metrics): void {
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    metrics.requestDurationSeconds.observe(labels, reply.elapsedTime / 1000);
    request.log.info({ ...labels, durationMs: Math.round(reply.elapsedTime) }, 'request completed');
    done();
  });
}

/** Many HTTP clients send the JSON content type on every request, also on one without a body. */
function acceptEmptyJsonBodies(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Many HTTP clients send an unset parameter as `name=`. */
function ignoreEmptyQueryValues(app: App): void {
  app.addHook('preValidation', (request, _reply, done) => {
    request.query = omitBy(request.query as Record<string, unknown>, (value) => value === '');
    done();
  });
}

/** Returns a server without routes. */
export async function createHttpServer(config: Config, logger: FastifyBaseLogger, metrics: Metrics): Promise<App> {
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method }) => {
    throw new ApiError(404, 'not_found', `no route matches the ${method} request`);
  });
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
  acceptEmptyJsonBodies(app);
  ignoreEmptyQueryValues(app);
  app.addHook('preValidation', rejectUnstorableText);
  recordRequests(app, metrics);
  await app.register(helmet);
  await describeApi(app);
  return app;
}
