import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody, type ErrorCode } from '@fleet/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApplicationError } from '../application-error.ts';
import { isDatabaseUnavailable } from './database-errors.ts';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toApplicationError(error: FastifyError): ApplicationError {
  if (error instanceof ApplicationError) return error;

  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const issue of error.validation) {
      fields[issue.instancePath.slice(1).replaceAll('/', '.')] ??= issue.message ?? 'Invalid value';
    }
    return new ApplicationError('invalid_request', message, { fields });
  }
  if (isDatabaseUnavailable(error)) {
    return new ApplicationError('service_unavailable', 'database is unavailable', { retryAfterSeconds: 5 });
  }
  if (statusCode < 500) {
    return new ApplicationError(ERROR_CODE_BY_FRAMEWORK_STATUS[statusCode] ?? 'invalid_request', message);
  }
  return new ApplicationError('internal_error', 'internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { errorCode, message, fields, retryAfterSeconds } = toApplicationError(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[errorCode];
  if (statusCode >= 500) request.log.error({ err: error, req: request }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).send({ errorCode, message, fields } satisfies ErrorBody);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApplicationError('not_found', `no route matches method=${request.method} and the requested path`);
}
