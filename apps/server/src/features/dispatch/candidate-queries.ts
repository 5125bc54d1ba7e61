import type { EligibleCandidate } from '@fleet/contract/dispatch';
import { toInstantRange } from '@fleet/domain/calendar';
import type { Coordinates } from '@fleet/domain/geo';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { selectEligibility, type EligibilityContext, type EligibilityRow } from './eligibility-queries.ts';

export interface CandidateRow
  extends EligibilityRow, Pick<EligibleCandidate, 'previousOfferOutcome' | 'tripCountToday'> {
  isInsuranceExpired: boolean;
}

export interface CandidateSearch {
  tripId: string;
  pickup: Coordinates;
  limit: number;
}

/**
 * Increases with the great-circle distance between the row's `lat` and `lng` and `point`.
 * Adding 360° keeps each angle, and rounds away values such as 1e-320, for which PostgreSQL raises an underflow error.
 */
function selectHaversine(point: Coordinates): RawBuilder<number> {
  const [pointLat, pointLng] = [point.lat + 360, point.lng + 360];
  return sql`
    sin(radians(lat + 360 - ${pointLat}) / 2) ^ 2
      + cos(radians(lat + 360)) * cos(radians(${pointLat})) * sin(radians(lng + 360 - ${pointLng}) / 2) ^ 2`;
}

/** By last known position, whether or not the driver is eligible. */
export async function listNearestDriverIds(
  database: Database,
  orgId: string,
  point: Coordinates,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('driverPositions')
    .select('driverId')
    .where('orgId', '=', orgId)
    .orderBy(selectHaversine(point))
    .limit(limit)
    .execute();
  return rows.map(({ driverId }) => driverId);
}

/**
 * Preselects `limit` eligible and `limit` ineligible drivers near `pickup`, from `driverIds` or the whole fleet.
 * Equally distant eligible drivers are all kept, because their trip counts decide between them.
 */
export async function listCandidateRows(
  database: Database,
  context: EligibilityContext,
  { tripId, pickup, limit }: CandidateSearch,
  driverIds?: string[],
): Promise<CandidateRow[]> {
  const { today, timeZone } = context;
  const { start, end } = toInstantRange({ startDate: today, endDate: today }, timeZone);
  const isExpiredInsurance = sql`type = 'insurance' and is_current and expires_on < ${today}`;
  const { rows } = await sql<CandidateRow>`
    with previous_offers as (
      select distinct on (driver_id) driver_id, outcome from trip_offers
      where trip_id = ${tripId} and outcome in ('declined', 'expired')
      order by driver_id, offered_at desc
    ), drivers as (
      select eligibility.*, previous_offers.outcome as previous_offer_outcome, ${selectHaversine(pickup)} as haversine
      from (${selectEligibility(context, driverIds)}) as eligibility left join previous_offers using (driver_id)
    ), nearest as (
      (select * from drivers where reason is null
        order by previous_offer_outcome is not null, haversine fetch first ${limit} rows with ties)
      union all
      (select * from drivers where reason is not null order by reason <> 'license_expired', haversine limit ${limit})
    )
    select nearest.*,
      (select count(*) from trips
        where trips.driver_id = nearest.driver_id and state = 'delivered'
          and ended_at >= ${start.toISOString()} and ended_at < ${end.toISOString()}) as trip_count_today,
      exists (
        select from documents where documents.driver_id = nearest.driver_id and ${isExpiredInsurance}
        union all
        select from driver_states join documents using (vehicle_id)
        where driver_states.driver_id = nearest.driver_id and ${isExpiredInsurance}
      ) as is_insurance_expired
    from nearest`.execute(database);
  return rows;
}
