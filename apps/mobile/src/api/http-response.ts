import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { createNetworkError, createResponseError, type ApiError } from './api-error';

/** A response whose body has been read completely. */
export interface HttpResponse {
  status: number;
  body: string;
}

/** Returns `undefined` for text that is not JSON. */
export function parseJson(text: string): unknown {
  const [, value] = attempt((): unknown => JSON.parse(text));
  return value;
}

export function findResponseError({ status, body }: HttpResponse): ApiError | undefined {
  return status >= 200 && status < 300 ? undefined : createResponseError(status, parseJson(body));
}

/** A successful response with another body does not come from the server, so it counts as a network error. */
export function validateBody<Body>(body: unknown, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw createNetworkError(result.error);
  return result.data;
}

/** Throws an `ApiError` unless the response is successful and its body matches `schema`. */
export function parseResponse<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const responseError = findResponseError(response);
  if (responseError) throw responseError;
  return validateBody(parseJson(response.body), schema);
}
