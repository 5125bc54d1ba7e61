import { randomUUID } from 'node:crypto';
import { createDocumentInput } from '../document-factories.ts';
import { createPhoto } from '../image-factories.ts';
import { TEST_START_TIME } from '../test-server.ts';
import { buildVehicleFields } from '../vehicle-factories.ts';
import {
  ADMINS,
  DRIVERS,
  MANAGERS,
  RECORD_ADMINS,
  RECORD_DRIVER_AND_MANAGERS,
  RECORD_MANAGERS,
  SIGNED_IN,
} from './access-policies.ts';
import type { RouteFixture } from './route-fixture.ts';
import { createCase, type RouteCases, type RouteRequest } from './route-request.ts';

const DATE_RANGE = { startDate: '2027-01-01', endDate: '2027-01-11' };
const DOCUMENT_DETAILS = { type: 'insurance', number: 'P-1', issuedOn: '2026-01-01', expiresOn: '2028-01-01' };
const PING = {
  lat: -34.9,
  lng: -56.16,
  accuracyM: 5,
  recordedAt: TEST_START_TIME,
  heading: 90,
  speedKmh: 30,
  battery: 80,
};

const buildDriverRequest = ({ driver }: RouteFixture): RouteRequest => ({ param: driver.userId });
const buildDriverRangeRequest = ({ driver }: RouteFixture): RouteRequest => ({
  param: driver.userId,
  query: DATE_RANGE,
});
const buildDocumentRequest = ({ document }: RouteFixture): RouteRequest => ({ param: document.id });
const buildRangeRequest = (): RouteRequest => ({ query: DATE_RANGE });

export const FLEET_ROUTE_CASES: RouteCases = {
  'GET /shift': createCase(DRIVERS),
  'POST /shift/start': createCase(DRIVERS),
  'POST /shift/end': createCase(DRIVERS),
  'POST /shift/issues': createCase(DRIVERS, () => ({ body: { id: randomUUID(), reason: 'Flat tyre' } })),
  'POST /pings': createCase(DRIVERS, ({ openTripId }) => ({ body: { pings: [{ ...PING, tripId: openTripId }] } })),

  'GET /drivers': createCase(MANAGERS),
  'GET /drivers/:id': createCase(RECORD_MANAGERS, buildDriverRequest),
  'POST /drivers/:id/issue': createCase(RECORD_MANAGERS, ({ driver }) => ({
    param: driver.userId,
    body: { reason: 'Flat tyre' },
  })),
  'DELETE /drivers/:id/issue': createCase(RECORD_MANAGERS, buildDriverRequest),
  'POST /drivers/:id/end-shift': createCase(RECORD_MANAGERS, buildDriverRequest),
  'PUT /drivers/:id/vehicle': createCase(RECORD_ADMINS, ({ driver, vehicleId }) => ({
    param: driver.userId,
    body: { vehicleId },
  })),
  'GET /drivers/:id/performance': createCase(RECORD_DRIVER_AND_MANAGERS, buildDriverRangeRequest),
  'GET /drivers/:id/earnings': createCase(RECORD_DRIVER_AND_MANAGERS, buildDriverRangeRequest),

  'GET /vehicles': createCase(MANAGERS),
  'POST /vehicles': createCase(ADMINS, () => ({ body: buildVehicleFields({ plate: 'SBT 4821' }) })),
  'GET /vehicles/:id': createCase(RECORD_MANAGERS, ({ vehicleId }) => ({ param: vehicleId })),
  'PUT /vehicles/:id': createCase(RECORD_ADMINS, ({ vehicleId }) => ({ param: vehicleId, body: buildVehicleFields() })),

  'POST /uploads': createCase(RECORD_DRIVER_AND_MANAGERS, async ({ driver }) => ({
    body: { id: randomUUID(), ownerType: 'driver', ownerId: driver.userId },
    file: await createPhoto(),
  })),
  'GET /documents': createCase(SIGNED_IN),
  'GET /documents/due': createCase(MANAGERS),
  'POST /documents': createCase(RECORD_DRIVER_AND_MANAGERS, async ({ dependencies, driver }, caller) => {
    const uploader = caller?.orgId === driver.orgId && caller.role !== 'driver' ? caller : driver;
    return { body: await createDocumentInput(dependencies, uploader, { ownerId: driver.userId }) };
  }),
  'GET /documents/:id': createCase(RECORD_DRIVER_AND_MANAGERS, buildDocumentRequest),
  'PUT /documents/:id': createCase(RECORD_DRIVER_AND_MANAGERS, ({ document: { id, fileKeys } }) => ({
    param: id,
    body: { ...DOCUMENT_DETAILS, fileKeys },
  })),
  'DELETE /documents/:id': createCase(RECORD_DRIVER_AND_MANAGERS, buildDocumentRequest),
  'POST /documents/:id/approve': createCase(RECORD_MANAGERS, buildDocumentRequest),

  'GET /alerts': createCase(MANAGERS),
  'GET /alerts/unread-count': createCase(MANAGERS),
  'POST /alerts/read-all': createCase(MANAGERS),
  'POST /alerts/:id/read': createCase(RECORD_MANAGERS, ({ alertId }) => ({ param: alertId })),

  'GET /reports/summary': createCase(MANAGERS, buildRangeRequest),
  'GET /reports/drivers': createCase(MANAGERS, buildRangeRequest),
  'GET /reports/customers': createCase(MANAGERS, buildRangeRequest),
  'GET /reports/pay.csv': createCase(MANAGERS, buildRangeRequest),
  'GET /reports/trips.csv': createCase(MANAGERS, buildRangeRequest),
};
