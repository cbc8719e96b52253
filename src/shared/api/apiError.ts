import { z } from 'zod/v3';

const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});

/** `network` and `timeout` mean that no response arrived. */
type ApiErrorKind = 'network' | 'timeout' | 'response';

/** The rejection of every API call that was not cancelled. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  /** The server's message for the user, in the app's language. */
  readonly userMessage: string | null;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, response?: { status: number; body: unknown }) {
    const details = errorBodySchema.safeParse(response?.body).data?.error;
    super(`API request failed: kind=${kind} status=${response?.status} code=${details?.code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response?.status ?? null;
    this.code = details?.code ?? null;
    this.userMessage = details?.message ?? null;
    this.fieldErrors = details?.fieldErrors ?? {};
    this.retryAfterSeconds = details?.retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
