import type { Candidates, EligibleCandidate } from '@fleet/contract/dispatch';
import { getDistanceM, getEtaMinutes, type Coordinates } from '@fleet/domain/geo';
import { compareCandidates } from '@fleet/domain/ranking';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { compact, uniq } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDriver } from '../drivers/driver-queries.ts';
import { getTrip, type TripRow } from '../trips/trip-queries.ts';
import {
  listCandidateRows,
  listNearestDriverIds,
  type CandidateRow,
  type CandidateSearch,
} from './candidate-queries.ts';
import type { EligibilityContext } from './eligibility-queries.ts';
import { getEligibilityContext, isEligible, isIneligible } from './eligibility-service.ts';

const CANDIDATE_LIMIT = 50;
// A search first evaluates this many of the nearest drivers for each candidate that it returns.
const DRIVERS_PER_CANDIDATE = 6;
const NEARBY_DRIVER_COUNT = CANDIDATE_LIMIT * DRIVERS_PER_CANDIDATE;

function rankCandidates(rows: (CandidateRow & Coordinates)[], pickup: Coordinates): EligibleCandidate[] {
  return rows
    .map((row) => ({
      ...row,
      distanceM: getDistanceM(row, pickup),
      hasPreviousOffer: row.previousOfferOutcome !== null,
    }))
    .sort(compareCandidates)
    .map((row) => ({
      ...row,
      distanceKm: Math.round(row.distanceM) / 1000,
      etaMinutes: getEtaMinutes(Math.round(row.distanceM)),
      warnings: compact([
        row.licenseExpiresOn === null && ('license_missing' as const),
        row.isInsuranceExpired && ('insurance_expired' as const),
      ]),
    }));
}

/** In a large fleet, the nearby drivers almost always include the best one, so the others need not be evaluated. */
async function searchCandidates(
  database: Database,
  context: EligibilityContext,
  search: CandidateSearch,
): Promise<CandidateRow[]> {
  const nearbyDriverIds = await listNearestDriverIds(database, context.orgId, search.pickup, NEARBY_DRIVER_COUNT);
  const isLargeFleet = nearbyDriverIds.length === NEARBY_DRIVER_COUNT;
  const driverCounts = isLargeFleet ? uniq([search.limit * DRIVERS_PER_CANDIDATE, NEARBY_DRIVER_COUNT]) : [];
  for (const driverCount of driverCounts) {
    const rows = await listCandidateRows(database, context, search, nearbyDriverIds.slice(0, driverCount));
    if (rows.some((row) => isEligible(row) && row.previousOfferOutcome === null)) return rows;
  }
  return listCandidateRows(database, context, search);
}

/** Where a new driver collects the goods: at the pickup or, after it, at the current driver's last position. */
export async function getGoodsPosition(database: Database, trip: TripRow): Promise<Coordinates> {
  const pickup = getStopCoordinates(trip, 'pickup');
  if (!hasGoodsOnBoard(trip.state) || trip.driverId === null) return pickup;
  const { lat, lng } = await getDriver(database, { orgId: trip.orgId, driverId: trip.driverId });
  return lat === null || lng === null ? pickup : { lat, lng };
}

/** Up to `limit` eligible drivers, best first, and as many ineligible ones: expired licenses first, then the nearest. */
export async function listCandidates(
  { database, clock }: Dependencies,
  { orgId }: Actor,
  tripId: string,
  limit = CANDIDATE_LIMIT,
): Promise<Candidates> {
  const pickup = await getGoodsPosition(database, await getTrip(database, { orgId, id: tripId }));
  const context = await getEligibilityContext(database, orgId, clock.now());
  const rows = await searchCandidates(database, context, { tripId, pickup, limit });
  return {
    eligible: rankCandidates(rows.filter(isEligible), pickup).slice(0, limit),
    ineligible: rows.filter(isIneligible),
  };
}
