import { randomUUID } from 'node:crypto';
import { createTrackingLink } from '@fleet/server/features/tracking/tracking-service';
import { createFileLinks } from '@fleet/server/features/uploads/file-links';
import { TEST_START_TIME } from '../test-server.ts';
import { buildTripFields } from '../trip-factories.ts';
import { MANAGERS, PUBLIC, RECORD_DRIVER_AND_MANAGERS, RECORD_MANAGERS, SIGNED_IN } from './access-policies.ts';
import type { RouteFixture } from './route-fixture.ts';
import { createCase, type RouteCases, type RouteRequest } from './route-request.ts';

const TRIP_FIELDS = buildTripFields({ notes: 'Ring 3B', deliverBy: '2027-01-11T15:00:00Z' });

const buildUnassignedTripRequest = ({ unassignedTripId }: RouteFixture): RouteRequest => ({ param: unassignedTripId });
const buildOpenTripRequest = ({ openTripId }: RouteFixture): RouteRequest => ({ param: openTripId });

export const TRIP_ROUTE_CASES: RouteCases = {
  'GET /geocode': createCase(MANAGERS, () => ({ query: { query: 'Avenida' } })),

  'GET /trips': createCase(SIGNED_IN),
  'POST /trips': createCase(MANAGERS, () => ({ body: TRIP_FIELDS })),
  'GET /trips/:id': createCase(RECORD_DRIVER_AND_MANAGERS, buildOpenTripRequest),
  'PUT /trips/:id': createCase(RECORD_MANAGERS, ({ unassignedTripId }) => ({
    param: unassignedTripId,
    body: TRIP_FIELDS,
  })),
  'DELETE /trips/:id': createCase(RECORD_MANAGERS, buildUnassignedTripRequest),
  'GET /trips/:id/path': createCase(RECORD_DRIVER_AND_MANAGERS, buildOpenTripRequest),
  'POST /trips/:id/events': createCase(RECORD_DRIVER_AND_MANAGERS, ({ openTripId }) => ({
    param: openTripId,
    body: { id: randomUUID(), type: 'issue', note: 'Gate is shut', at: TEST_START_TIME, lat: -34.9, lng: -56.16 },
  })),

  'GET /trips/:id/candidates': createCase(RECORD_MANAGERS, buildUnassignedTripRequest),
  'POST /dispatch': createCase(RECORD_MANAGERS, ({ unassignedTripId, otherDriver }) => ({
    body: { tripId: unassignedTripId, driverId: otherDriver.userId },
  })),
  'POST /trips/:id/reassign': createCase(RECORD_MANAGERS, ({ openTripId, otherDriver }) => ({
    param: openTripId,
    body: { driverId: otherDriver.userId },
  })),
  'POST /dispatch/plan': createCase(RECORD_MANAGERS, ({ unassignedTripId }) => ({
    body: { tripIds: [unassignedTripId] },
  })),
  // Reports each pair that it refuses in a 200 response.
  'POST /dispatch/batch': createCase(MANAGERS, ({ unassignedTripId, otherDriver }) => ({
    body: { assignments: [{ tripId: unassignedTripId, driverId: otherDriver.userId }] },
  })),

  'GET /trip-imports/progress': createCase(MANAGERS),
  'GET /trip-imports/template.csv': createCase(MANAGERS),
  'POST /trip-imports/preview': createCase(MANAGERS, () => ({
    file: Buffer.from('Customer,Drop-off\nFarmacia,Avenida Brasil 2890\n'),
  })),
  'POST /trip-imports': createCase(MANAGERS, () => ({
    body: { trips: [TRIP_FIELDS], mapping: { Customer: 'customerName' } },
  })),

  'POST /trips/:id/tracking-link': createCase(RECORD_MANAGERS, buildOpenTripRequest),
  'DELETE /trips/:id/tracking-link': createCase(RECORD_MANAGERS, buildOpenTripRequest),
  'GET /track/:token': createCase(PUBLIC, async ({ dependencies, admin, openTripId }) => {
    const { trackingUrl } = await createTrackingLink(dependencies, admin, openTripId);
    return { param: trackingUrl?.split('/').at(-1) };
  }),

  'GET /trips/:id/receipt': createCase(RECORD_MANAGERS, ({ deliveredTripId }) => ({ param: deliveredTripId })),
  'GET /review-queue': createCase(MANAGERS),
  'POST /trips/:id/review': createCase(RECORD_MANAGERS, ({ deliveredTripId, proof }) => ({
    param: deliveredTripId,
    body: { proofIds: [proof.id] },
  })),
  'GET /files/*': createCase(PUBLIC, ({ dependencies, proof }) => ({
    param: proof.fileKey,
    query: Object.fromEntries(new URL(createFileLinks(dependencies, proof.fileKey).url).searchParams),
  })),
};
