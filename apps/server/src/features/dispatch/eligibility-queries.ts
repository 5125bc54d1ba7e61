import type { IneligibleCandidate } from '@fleet/contract/dispatch';
import type { LocalDate } from '@fleet/domain/calendar';
import { STALE_FIX_AGE_MS } from '@fleet/domain/driver-status';
import { addMilliseconds } from '@fleet/domain/time';
import { OPEN_TRIP_STATES } from '@fleet/domain/trip-state';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface EligibilityContext {
  orgId: string;
  now: Date;
  /** In the organisation's time zone. */
  today: LocalDate;
  timeZone: string;
}

export interface EligibilityRow extends Omit<IneligibleCandidate, 'reason'> {
  /** Null for an eligible driver. */
  reason: IneligibleCandidate['reason'] | null;
  lat: number | null;
  lng: number | null;
}

/**
 * The eligibility rule, in SQL so that ranking a large fleet transfers only the nearest drivers.
 * Selects an `EligibilityRow` for each active driver, among `driverIds` if given, who is on shift or has an expired
 * license.
 */
export function selectEligibility(
  { orgId, now, today }: EligibilityContext,
  driverIds?: string[],
): RawBuilder<EligibilityRow> {
  const staleFixTime = addMilliseconds(now, -STALE_FIX_AGE_MS).toISOString();
  return sql`
    select states.driver_id, users.name as driver_name, positions.lat, positions.lng, positions.fix_at,
      licenses.expires_on as license_expires_on,
      case
        when licenses.expires_on < ${today} then 'license_expired'
        when states.issue_reason is not null then 'issue'
        when open_trips.state = 'assigned' then 'offer_pending'
        when open_trips.state is not null then 'on_trip'
        when positions.fix_at is null or positions.fix_at <= ${staleFixTime} then 'stale_location'
      end as reason
    from driver_states as states
    join users on users.id = states.driver_id
    left join driver_positions as positions on positions.driver_id = states.driver_id
    left join trips as open_trips
      on open_trips.driver_id = states.driver_id and open_trips.state in (${sql.join(OPEN_TRIP_STATES)})
    left join documents as licenses
      on licenses.driver_id = states.driver_id and licenses.type = 'driver_license' and licenses.is_current
    where states.org_id = ${orgId} and users.active
      and ${driverIds ? sql`states.driver_id = any(${driverIds})` : sql`true`}
      and (states.shift_started_at is not null or licenses.expires_on < ${today})`;
}

export async function listEligibilityRows(
  database: Database,
  context: EligibilityContext,
  driverIds?: string[],
): Promise<EligibilityRow[]> {
  return (await selectEligibility(context, driverIds).execute(database)).rows;
}
