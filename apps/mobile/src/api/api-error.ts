import { errorSchema, HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@fleet/contract/errors';
import { z } from 'zod';

/** `unknown_rejection`: a refusal whose code this version of the app does not know. */
export type RejectionCode = ErrorCode | 'unknown_rejection';

/** `network_error`: no response from the server, or one from something else, such as a captive portal. */
export type ApiErrorCode = RejectionCode | 'network_error';

/** The server can be newer than an installed app, and have more error codes. */
const anyErrorSchema = errorSchema.extend({ errorCode: z.string() });

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly errorCode: ApiErrorCode;
  /** One message for the user per invalid field, keyed by dotted path. */
  readonly fields: Record<string, string>;

  constructor(errorCode: ApiErrorCode, message: string, fields: Record<string, string> = {}) {
    super(message);
    this.errorCode = errorCode;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, errorCode: ApiErrorCode): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}

function isDefinitiveStatus(status: number): boolean {
  return status < 500 && status !== 401 && status !== 429;
}

/** Whether the server refused the request itself, so that a retry has the same result. */
export function isDefinitiveRejection(error: unknown): error is ApiError & { errorCode: RejectionCode } {
  if (!(error instanceof ApiError) || error.errorCode === 'network_error') return false;
  return error.errorCode === 'unknown_rejection' || isDefinitiveStatus(HTTP_STATUS_BY_ERROR_CODE[error.errorCode]);
}

export function createResponseError(status: number, body: unknown): ApiError {
  const { data } = errorSchema.safeParse(body);
  if (data) return new ApiError(data.errorCode, data.message, data.fields);

  const unknownError = anyErrorSchema.safeParse(body).data;
  if (unknownError && isDefinitiveStatus(status)) return new ApiError('unknown_rejection', unknownError.message);

  // A reverse proxy enforces its own size limit and answers with its own body.
  const errorCode = status === HTTP_STATUS_BY_ERROR_CODE.payload_too_large ? 'payload_too_large' : 'network_error';
  return new ApiError(errorCode, `response with status=${status} has no API error body`);
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError('network_error', `request failed: ${String(cause)}`);
}
