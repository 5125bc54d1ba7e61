import { ROUTE_CASES } from '@fleet/dev/testing/routes/route-cases';
import { createRouteFixture } from '@fleet/dev/testing/routes/route-fixture';
import { sendRouteRequest, type RouteRequest } from '@fleet/dev/testing/routes/route-request';
import { recordRouteTable } from '@fleet/dev/testing/routes/route-table';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import type { InjectOptions } from 'fastify';
import { expect, it } from 'vitest';
import { z } from 'zod';

const routeByName = recordRouteTable();
const testServer = await startTestServer();
const readOnlyFixture = await createRouteFixture(testServer);

const BAD_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  `'";%_\\ & | ! :* (`,
  '../../etc',
  '__proto__',
  'x'.repeat(5000),
  '-1',
  '1e400',
  '99999999999999999999',
  '0000-01-01',
  '2027-02-30',
  '2999-12-31T23:59:59-12:00',
  '2027-01-11T13:00:00+23:59',
  '00000000-0000-4000-8000-000000000000',
];
const BAD_VALUES = [...BAD_TEXTS, null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, [], [null], {}];
const BAD_JSON_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"role":"admin"}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
];

interface Variant {
  description: string;
  request: RouteRequest;
  overrides?: InjectOptions;
}

function listFieldNames(schema: unknown): string[] {
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

/** Copies of a valid request, each with one bad value in one field that the route declares or the request has. */
function* generateVariants(routeName: string, request: RouteRequest): Generator<Variant> {
  const { schema = {} } = routeByName.get(routeName) ?? {};
  for (const text of request.param ? BAD_TEXTS : []) {
    yield { description: `param=${text}`, request: { ...request, param: encodeURIComponent(text.toWellFormed()) } };
  }
  for (const name of listFieldNames(schema.querystring)) {
    for (const text of BAD_TEXTS) {
      yield {
        description: `query.${name}=${text}`,
        request: { ...request, query: { ...request.query, [name]: text } },
      };
    }
  }
  for (const path of new Set([...listFieldNames(schema.body), ...Object.keys(flattenObject(request.body ?? {}))])) {
    for (const value of BAD_VALUES) {
      const body = set(structuredClone(request.body ?? {}), path, value);
      yield { description: `body.${path}=${JSON.stringify(value)}`, request: { ...request, body } };
    }
  }
  for (const body of routeName.startsWith('GET') ? [] : BAD_JSON_BODIES) {
    for (const contentType of ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x']) {
      yield {
        description: `${contentType} body=${body}`,
        request,
        overrides: { body, headers: { 'content-type': contentType } },
      };
    }
  }
}

async function listServerErrors(routeName: string): Promise<string[]> {
  const { policy, buildRequest } = ROUTE_CASES[routeName];
  const fixture = routeName.startsWith('GET') ? readOnlyFixture : await createRouteFixture(testServer);
  const caller = policy.admin === 'allowed' ? fixture.admin : fixture.driver;
  const variants = [...generateVariants(routeName, await buildRequest(fixture, caller))];

  const descriptions = [];
  for (const [index, { description, request, overrides }] of variants.entries()) {
    // A client address per request keeps the rate limit from answering in place of the route.
    const remoteAddress = `127.1.${index >> 8}.${index & 255}`;
    const { statusCode } = await sendRouteRequest(testServer, caller, routeName, request, {
      remoteAddress,
      ...overrides,
    });
    if (statusCode >= 500) descriptions.push(description.slice(0, 100));
  }
  return descriptions;
}

it.each(Object.keys(ROUTE_CASES))('%s answers no bad input with a server error', async (routeName) => {
  expect(await listServerErrors(routeName)).toEqual([]);
});
