import { createNetworkError, createResponseError } from './api-error';

type FetchResult<Data> =
  { data: Data; error?: never; response: Response } | { data?: never; error: unknown; response: Response };

function isSuccess<Data>(result: FetchResult<Data>): result is { data: Data; response: Response } {
  return result.response.ok;
}

/** Resolves with the response body of an API call, or rejects with an `ApiError`. */
export async function unwrap<Data>(call: Promise<FetchResult<Data>>): Promise<Data> {
  const result = await call.catch((error: unknown) => {
    // A successful response that is not JSON comes from a captive portal.
    throw error instanceof SyntaxError ? createNetworkError(error) : error;
  });
  if (isSuccess(result)) return result.data;
  throw createResponseError(result.response.status, result.error);
}
