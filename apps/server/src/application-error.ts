import type { ErrorCode } from '@fleet/contract/errors';

interface ApplicationErrorOptions extends ErrorOptions {
  /** One message for the user per invalid field. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected failure. The HTTP error handler maps `errorCode` to a status. */
export class ApplicationError extends Error {
  readonly errorCode: ErrorCode;
  readonly fields: Record<string, string> | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(errorCode: ErrorCode, message: string, options: ApplicationErrorOptions = {}) {
    super(message, options);
    this.errorCode = errorCode;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Also for a record that the caller may not see, so that the response does not reveal that it exists. */
export function createNotFoundError(idName: string, id: string): ApplicationError {
  return new ApplicationError('not_found', `${idName}=${id} does not exist`);
}
