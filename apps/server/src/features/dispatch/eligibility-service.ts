import type { IneligibleCandidate } from '@fleet/contract/dispatch';
import { getLocalDate } from '@fleet/domain/calendar';
import type { Coordinates } from '@fleet/domain/geo';
import { ApplicationError } from '../../application-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { getDriver, lockDriverRow, type DriverKey } from '../drivers/driver-queries.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { listEligibilityRows, type EligibilityContext, type EligibilityRow } from './eligibility-queries.ts';

export async function getEligibilityContext(database: Database, orgId: string, now: Date): Promise<EligibilityContext> {
  const { timeZone } = await getOrganisation(database, orgId);
  return { orgId, now, timeZone, today: getLocalDate(now, timeZone) };
}

/** An eligible driver has a recent fix, and therefore coordinates. */
export function isEligible<Row extends EligibilityRow>(row: Row): row is Row & Coordinates {
  return row.reason === null;
}

export function isIneligible<Row extends EligibilityRow>(row: Row): row is Row & IneligibleCandidate {
  return row.reason !== null;
}

export async function listEligibleDrivers(
  database: Database,
  orgId: string,
  now: Date,
): Promise<(EligibilityRow & Coordinates)[]> {
  const rows = await listEligibilityRows(database, await getEligibilityContext(database, orgId, now));
  return rows.filter(isEligible);
}

/** Throws for an ineligible driver. An eligible one stays so until `transaction` ends. */
export async function lockEligibleDriver(transaction: Transaction, driverKey: DriverKey, now: Date): Promise<void> {
  const { orgId, driverId } = driverKey;
  await lockDriverRow(transaction, driverKey);
  const context = await getEligibilityContext(transaction, orgId, now);
  const [row] = await listEligibilityRows(transaction, context, [driverId]);
  if (row && isEligible(row)) return;
  const { status } = await getDriver(transaction, driverKey);
  throw new ApplicationError('driver_not_eligible', `driverId=${driverId} is not eligible: ${row?.reason ?? status}`);
}
