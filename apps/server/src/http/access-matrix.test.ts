import { ROUTE_CASES } from '@fleet/dev/testing/routes/route-cases';
import {
  CALLER_NAMES,
  createRouteFixture,
  listPrivateIds,
  type CallerName,
  type RouteFixture,
} from '@fleet/dev/testing/routes/route-fixture';
import { sendRouteRequest } from '@fleet/dev/testing/routes/route-request';
import { recordRouteTable } from '@fleet/dev/testing/routes/route-table';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { mapValues } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

const routeByName = recordRouteTable();
const testServer = await startTestServer();

// The socket authenticates with its first message. The tests in `realtime/` cover its access rules.
const SOCKET_ROUTE = 'GET /ws';

interface CallResult {
  outcome: 'allowed' | number;
  text: string;
  /** Private ids that the response contains and the request did not. */
  revealedIds: string[];
}

/** Shared by all calls until one of them changes it. */
let fixture: RouteFixture | undefined;

async function callAsEveryCaller(routeName: string) {
  const { buildRequest } = ROUTE_CASES[routeName];
  const results = {} as Record<CallerName, CallResult>;
  for (const callerName of CALLER_NAMES) {
    fixture ??= await createRouteFixture(testServer);
    const request = await buildRequest(fixture, fixture[callerName]);
    const { statusCode, body: text } = await sendRouteRequest(testServer, fixture[callerName], routeName, request);
    const requestText = JSON.stringify([request.param, request.body]);
    results[callerName] = {
      outcome: statusCode < 300 || statusCode === 409 ? 'allowed' : statusCode,
      text,
      revealedIds: listPrivateIds(fixture).filter((id) => text.includes(id) && !requestText.includes(id)),
    };
    if (statusCode < 300 && !routeName.startsWith('GET')) fixture = undefined;
  }
  return results;
}

it('has an expectation for exactly the routes of the route table', () => {
  expect([...Object.keys(ROUTE_CASES), SOCKET_ROUTE].toSorted()).toEqual([...routeByName.keys()].toSorted());
});

describe.each(Object.entries(ROUTE_CASES))('%s', (routeName, { policy }) => {
  let results: Record<CallerName, CallResult>;
  beforeAll(async () => {
    results = await callAsEveryCaller(routeName);
  });

  it('admits and refuses each caller as declared', () => {
    expect(mapValues(results, (result) => result.outcome)).toEqual(policy);
  });

  it('reveals no record to another organisation or another driver', () => {
    expect([...results.otherAdmin.revealedIds, ...results.otherDriver.revealedIds]).toEqual([]);
  });

  it('sends no fee to a driver', () => {
    expect(results.driver.text).not.toMatch(/"feeMinor":\d/);
  });
});
