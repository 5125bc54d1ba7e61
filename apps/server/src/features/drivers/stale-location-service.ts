import { getElapsedMs, MINUTE_MS } from '@fleet/domain/time';
import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { lockDriverRow, updateDriverState, type DriverKey } from './driver-queries.ts';
import { findLastScan, findNewlyStaleDriver, listNewlyStaleDrivers, upsertScan } from './stale-location-queries.ts';

/** Scans run every minute, so a longer gap means that no server was running. */
const OUTAGE_SCAN_GAP_MS = 2.5 * MINUTE_MS;
/** The time that phones get to reconnect after an outage. */
const RECONNECT_PERIOD_MS = 2 * MINUTE_MS;

/** Resolves to the end of the most recent outage, or to null when there has been none. */
async function recordScan({ database }: Dependencies, now: Date): Promise<string | null> {
  const scannedAt = now.toISOString();
  const lastScan = await findLastScan(database);
  const isAfterOutage = lastScan && getElapsedMs(lastScan.scannedAt, now) > OUTAGE_SCAN_GAP_MS;
  const outageEndedAt = isAfterOutage ? scannedAt : (lastScan?.outageEndedAt ?? null);
  await upsertScan(database, { scannedAt, outageEndedAt });
  return outageEndedAt;
}

function raiseStaleLocationAlert(dependencies: Dependencies, driverKey: DriverKey, now: Date): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // The driver may have sent a fix, ended the shift or deleted the account since the scan.
    await lockDriverRow(transaction, driverKey);
    const driver = await findNewlyStaleDriver(transaction, driverKey, now);
    if (!driver) return;

    const { orgId, driverId, name, lastSeenAt } = driver;
    const ageMinutes = Math.floor(getElapsedMs(lastSeenAt, now) / MINUTE_MS);
    await updateDriverState(transaction, driverKey, { staleAlertedAt: now.toISOString() });
    await raiseAlert(dependencies, transaction, {
      orgId,
      kind: 'stale_location',
      refType: 'driver',
      refId: driverId,
      title: `No location from ${name}`,
      body: `On shift with no position for ${ageMinutes} minutes`,
      deduplicationKey: `stale-location:${driverId}:${lastSeenAt}`,
    });
  });
}

/** Raises one alert each time an on-shift driver's location becomes stale. */
export async function raiseStaleLocationAlerts(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const outageEndedAt = await recordScan(dependencies, now);
  if (outageEndedAt !== null && getElapsedMs(outageEndedAt, now) < RECONNECT_PERIOD_MS) return;

  const drivers = await listNewlyStaleDrivers(dependencies.database, now);
  for (const driver of drivers) await raiseStaleLocationAlert(dependencies, driver, now);
}
