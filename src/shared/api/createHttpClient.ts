import axios, { type AxiosInstance, isAxiosError, isCancel } from 'axios';
import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

// A reverse proxy answers with these while the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export interface HttpClientOptions {
  apiUrl: string;
  getLanguage: () => string;
  onReachabilityChange: (isReachable: boolean) => void;
}

function convertError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (error.response) {
    return new ApiError('response', { status: error.response.status, body: error.response.data });
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}

function isServerUnreachable({ kind, status, code }: ApiError): boolean {
  return kind === 'network' || (code === null && GATEWAY_STATUSES.includes(status ?? 0));
}

/** Creates a client without credentials that rejects with ApiError. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', options.getLanguage());
    // axios would label an empty POST as a form, which the server refuses with 415.
    if (config.data === undefined) config.headers.setContentType(false);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      return response;
    },
    (cause: unknown) => {
      const error = convertError(cause);
      // A timeout may be one slow route, so it says nothing about the server as a whole.
      if (error instanceof ApiError && error.kind !== 'timeout') {
        options.onReachabilityChange(!isServerUnreachable(error));
      }
      throw error;
    },
  );

  return client;
}
