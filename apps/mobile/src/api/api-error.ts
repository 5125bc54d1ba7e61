import { errorSchema, HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@fleet/contract/errors';

/** `network_error`: no response from the server, or one from something else, such as a captive portal. */
export type ApiErrorCode = ErrorCode | 'network_error';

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

/** Whether the server refused the request itself, so that a retry has the same result. */
export function isDefinitiveRejection(error: unknown): error is ApiError & { errorCode: ErrorCode } {
  if (!(error instanceof ApiError) || error.errorCode === 'network_error') return false;
  const status = HTTP_STATUS_BY_ERROR_CODE[error.errorCode];
  return status < 500 && status !== 401 && status !== 429;
}

export function createResponseError(status: number, body: unknown): ApiError {
  const { data } = errorSchema.safeParse(body);
  if (data) return new ApiError(data.errorCode, data.message, data.fields);

  // A reverse proxy enforces its own size limit and answers with its own body.
  const errorCode = status === HTTP_STATUS_BY_ERROR_CODE.payload_too_large ? 'payload_too_large' : 'network_error';
  return new ApiError(errorCode, `response with status=${status} has no API error body`);
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError('network_error', `request failed: ${String(cause)}`);
}
