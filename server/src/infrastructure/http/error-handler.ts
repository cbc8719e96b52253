import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getErrorText, isErrorCode, type ErrorCode } from '../../locales/errors/error-texts.js';
import { ApiError } from './api-error.js';
import { getRequestLanguage } from './language.js';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fieldErrors: z.record(z.string(), z.string()).optional(),
      retryAfterSeconds: z.int().optional(),
      detail: z.string().optional(),
      requestId: z.string(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

interface Failure {
  statusCode: number;
  code: ErrorCode;
  /** The text of this code is the message; it is more specific than `code` when one field is invalid. */
  messageCode?: ErrorCode;
  fieldErrorCodes?: [field: string, code: ErrorCode][];
  retryAfterSeconds?: number;
  detail?: string;
}

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

function classifyError(error: FastifyError | ApiError): Failure {
  if (error instanceof ApiError) {
    const { field, ...details } = error.details;
    const fieldErrorCodes: Failure['fieldErrorCodes'] = field ? [[field, error.code]] : undefined;
    return { statusCode: error.statusCode, code: error.code, fieldErrorCodes, ...details };
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    // A schema selects its own text by using an error code as the zod message.
    const fieldErrorCodes = error.validation.map(({ instancePath, message = '' }): [string, ErrorCode] => [
      instancePath.slice(1) || 'body',
      isErrorCode(message) ? message : 'invalid_field',
    ]);
    const messageCode = fieldErrorCodes.find(([, code]) => code !== 'invalid_field')?.[1];
    return { statusCode: 400, code: 'invalid_request', messageCode, fieldErrorCodes: fieldErrorCodes.toReversed() };
  }
  // Only Fastify's own errors are the caller's fault; an outside service's error can carry a statusCode too.
  if (error.code?.startsWith?.('FST_') && error.statusCode && error.statusCode < 500) {
    return { statusCode: error.statusCode, code: ERROR_CODES_BY_STATUS[error.statusCode] ?? 'invalid_request' };
  }
  return { statusCode: 500, code: 'internal_error' };
}

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, messageCode = code, fieldErrorCodes, retryAfterSeconds, detail } = classifyError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  else request.log.info({ code, reason: error instanceof ApiError ? error.message : error.code }, 'request refused');

  const language = getRequestLanguage(request);
  const message = getErrorText(messageCode, language);
  const fieldErrors =
    fieldErrorCodes &&
    Object.fromEntries(fieldErrorCodes.map(([field, fieldCode]) => [field, getErrorText(fieldCode, language)]));
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply
    .status(statusCode)
    .removeHeader('content-disposition')
    .type('application/json')
    .send({ error: { code, message, fieldErrors, retryAfterSeconds, detail, requestId: request.id } });
}
