import type { Ping, PingBatchResult } from '@fleet/contract/pings';
import { findPingErrorCode, normalizeTelemetry } from '@fleet/domain/ping-filter';
import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PingRow } from './ping-queries.ts';
import type { PingWriter } from './ping-writer.ts';

function toPingRow({ orgId, userId }: Actor, ping: Ping, now: Date): PingRow {
  const { lat, lng, accuracyM, tripId = null } = ping;
  const recordedTime = new Date(ping.recordedAt);
  const recordedAt = recordedTime.toISOString();
  return {
    orgId,
    driverId: userId,
    tripId,
    lat,
    lng,
    accuracyM,
    recordedAt,
    fixAt: recordedTime.getTime() <= now.getTime() ? recordedAt : now.toISOString(),
    ...normalizeTelemetry(ping),
  };
}

/** Validates each ping on its own and resolves after the accepted ones are committed. A null ping is malformed. */
export async function recordPings(
  { clock }: Dependencies,
  pingWriter: PingWriter,
  actor: Actor,
  pings: (Ping | null)[],
): Promise<PingBatchResult> {
  const now = clock.now();
  const rows: PingRow[] = [];
  const rejected: PingBatchResult['rejected'] = [];
  for (const [index, ping] of pings.entries()) {
    const errorCode = ping ? findPingErrorCode(ping, now) : 'invalid_ping';
    if (errorCode) rejected.push({ index, errorCode });
    else if (ping) rows.push(toPingRow(actor, ping, now));
  }
  if (rows.length > 0) await pingWriter.write(rows);
  return { acceptedCount: rows.length, rejected };
}
