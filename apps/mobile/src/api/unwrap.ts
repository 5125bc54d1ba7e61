import type { z } from 'zod';
import { createNetworkError, createResponseError } from './api-error';
import { validateBody } from './http-response';

interface FetchResult {
  error?: unknown;
  response: Response;
}

type Success<Result> = Extract<Result, { data: unknown }>;

function isSuccess<Result extends FetchResult>(result: Result): result is Success<Result> {
  return result.response.ok;
}

/** Resolves with the response body of an API call, or rejects with an `ApiError`. */
export async function unwrap<Result extends FetchResult>(call: Promise<Result>): Promise<Success<Result>['data']> {
  const result = await call.catch((error: unknown) => {
    // A successful response that is not JSON comes from a captive portal.
    throw error instanceof SyntaxError ? createNetworkError(error) : error;
  });
  if (isSuccess(result)) return result.data;
  throw createResponseError(result.response.status, result.error);
}

/** Like `unwrap`, for a response that is stored or taken as an acknowledgement: its body must match `schema`. */
export async function unwrapValidated<Body>(call: Promise<FetchResult>, schema: z.ZodType<Body>): Promise<Body> {
  return validateBody(await unwrap(call), schema);
}
