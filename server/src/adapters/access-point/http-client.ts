import { clamp } from 'es-toolkit';
import { Agent, errors } from 'undici';
import type { z } from 'zod';
import type { Clock } from '../../infrastructure/time.js';
import { AccessPointError, ResponseTooLargeError, ThrottledError } from './access-point.js';
import { MAX_RESPONSE_BYTES, readBody } from './read-body.js';
import type { RequestLimiter } from './request-limiter.js';

const DOWNLOAD_TIMEOUT_FACTOR = 8;
const DEFAULT_RETRY_AFTER_MS = 10_000;
const MIN_RETRY_AFTER_MS = 1_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  baseUrl: string;
  /** Already percent-encoded. It is sent as it is, so a documentId of ".." cannot select another resource. */
  path: string;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  /** Allows a longer total time, while data keeps arriving. */
  isDownload?: boolean;
}

/** Resolves to the body of a 2xx response. */
export type SendRequest = (request: HttpRequest) => Promise<Uint8Array>;

export function parseResponse<Value>(schema: z.ZodType<Value>, body: Uint8Array): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    // The cause is dropped because its message can quote a token or a secret.
    throw new AccessPointError('access point response does not match the documented schema');
  }
}

/** Retry-After is a number of seconds or an HTTP date. */
function getRetryAfterMs(retryAfter: string, now: Date): number {
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now.getTime();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_AFTER_MS : clamp(delayMs, MIN_RETRY_AFTER_MS, MAX_RETRY_AFTER_MS);
}

export function createHttpClient(limiter: RequestLimiter, clock: Clock, timeoutMs: number): SendRequest {
  const agent = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES, headersTimeout: timeoutMs, bodyTimeout: timeoutMs });

  async function exchange({ method, baseUrl, path, query = {}, headers, body, isDownload }: HttpRequest) {
    const { origin, pathname } = new URL(baseUrl);
    try {
      const response = await agent.request({
        origin,
        method,
        path: pathname.replace(/\/$/, '') + path,
        query: Object.fromEntries(Object.entries(query).filter(([, value]) => value !== undefined)),
        headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(isDownload ? timeoutMs * DOWNLOAD_TIMEOUT_FACTOR : timeoutMs),
      });
      const { statusCode } = response;
      if (statusCode < 300) return { statusCode, body: await readBody(response) };
      await response.body.dump();
      return { statusCode, retryAfter: response.headers['retry-after'] };
    } catch (error) {
      if (error instanceof errors.ResponseExceededMaxSizeError) throw new ResponseTooLargeError(MAX_RESPONSE_BYTES);
      throw new AccessPointError(`access point ${method} request got no complete response`, undefined, {
        cause: error,
      });
    }
  }

  return async (request) => {
    await limiter.acquire();
    const { statusCode, body, retryAfter } = await exchange(request);
    if (body) return body;

    if (statusCode === 429 || (statusCode === 503 && retryAfter)) {
      const retryAfterMs = getRetryAfterMs(String(retryAfter), clock.now());
      await limiter.pause(retryAfterMs);
      throw new ThrottledError(retryAfterMs);
    }
    throw new AccessPointError(
      `access point answered a ${request.method} request with status ${statusCode}`,
      statusCode,
    );
  };
}
