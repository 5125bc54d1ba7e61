import type { Actor } from '@fleet/server/actor';
import { signAccessToken } from '@fleet/server/features/auth/access-token';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { createUploadForm } from '../proof-factories.ts';
import type { TestServer } from '../test-server.ts';
import type { AccessPolicy } from './access-policies.ts';
import type { RouteFixture } from './route-fixture.ts';

export interface RouteRequest {
  /** The value of the route's path parameter or wildcard. */
  param?: string;
  query?: Record<string, string>;
  body?: object;
  /** Makes the request multipart, with `body` as its text fields. */
  file?: Uint8Array;
}

/** Who may call a route, and a valid request for it. */
interface RouteCase {
  policy: AccessPolicy;
  buildRequest: (fixture: RouteFixture, caller: Actor | null) => RouteRequest | Promise<RouteRequest>;
}

export function createCase(policy: AccessPolicy, buildRequest: RouteCase['buildRequest'] = () => ({})): RouteCase {
  return { policy, buildRequest };
}

/** Keyed by method and route pattern, such as `GET /trips/:id`. */
export type RouteCases = Record<string, RouteCase>;

/** `overrides` replace parts of the HTTP request. */
export async function sendRouteRequest(
  testServer: TestServer,
  actor: Actor | null,
  routeName: string,
  { param = '', query, body, file }: RouteRequest,
  overrides: InjectOptions = {},
): Promise<LightMyRequestResponse> {
  const [method, pattern = ''] = routeName.split(' ');
  const authorization = actor && `Bearer ${await signAccessToken(testServer, actor.sessionId)}`;
  return testServer.server.inject({
    method: method as InjectOptions['method'],
    url: pattern.replace(/:\w+|\*/, () => param),
    query,
    body: file ? createUploadForm(body ?? {}, file) : body,
    ...overrides,
    headers: { ...(authorization && { authorization }), ...overrides.headers },
  });
}
