import { PUBLIC } from './access-policies.ts';
import { ACCOUNT_ROUTE_CASES } from './account-route-cases.ts';
import { FLEET_ROUTE_CASES } from './fleet-route-cases.ts';
import { createCase, type RouteCases } from './route-request.ts';
import { TRIP_ROUTE_CASES } from './trip-route-cases.ts';

/** Every HTTP route needs a case: the access and bad input tests fail for a route without one. */
export const ROUTE_CASES: RouteCases = {
  'GET /health': createCase(PUBLIC),
  'GET /openapi.json': createCase(PUBLIC),
  ...ACCOUNT_ROUTE_CASES,
  ...FLEET_ROUTE_CASES,
  ...TRIP_ROUTE_CASES,
};
