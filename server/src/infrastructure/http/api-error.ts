import type { ErrorCode } from '../../locales/errors/error-texts.js';

interface ApiErrorDetails {
  /** The request field under which the app shows the message. */
  field?: string;
  retryAfterSeconds?: number;
  /** The technical cause, for a caller that is a program and not a user. */
  detail?: string;
}

/** A refusal. The error handler sends the text of `code` in the caller's language; `message` goes to the log. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also the answer for another company's resource, so that its existence stays unknown. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, resourceId: string) {
    super(404, 'not_found', `${resourceName} ${resourceId} does not exist or is not visible to the caller`);
  }
}
