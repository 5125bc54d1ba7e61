import type { DriverPosition } from '@fleet/contract/realtime';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies.ts';

export const POSITION_CHANNEL = 'drivers_moved';

const FLUSH_INTERVAL_MS = 20;
// A position takes at most 230 bytes, and a NOTIFY payload is limited to 8,000.
const MAX_POSITIONS_PER_PAYLOAD = 32;

export interface PositionBatch {
  orgId: string;
  positions: DriverPosition[];
}

type OrganisationPosition = DriverPosition & { orgId: string };

/** Best effort: a lost position is superseded by the driver's next ping. */
export interface PositionPublisher {
  publish(positions: OrganisationPosition[]): void;
  flush(): Promise<void>;
}

/** Copies the fields by name, because the caller's rows can have others. */
function toDriverPosition({ driverId, lat, lng, heading, speedKmh, battery, fixAt }: DriverPosition): DriverPosition {
  return { driverId, lat, lng, heading, speedKmh, battery, fixAt };
}

function toBatches(positions: OrganisationPosition[]): PositionBatch[] {
  return Object.entries(groupBy(positions, ({ orgId }) => orgId)).flatMap(([orgId, organisationPositions]) =>
    chunk(organisationPositions, MAX_POSITIONS_PER_PAYLOAD).map((rows) => ({
      orgId,
      positions: rows.map(toDriverPosition),
    })),
  );
}

/** Notifies outside the ping transaction: PostgreSQL serialises the commits of all transactions that notify. */
export function createPositionPublisher({ database, logger }: Dependencies): PositionPublisher {
  const positionByDriverId = new Map<string, OrganisationPosition>();
  let flushTimer: NodeJS.Timeout | undefined;

  async function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const batches = toBatches([...positionByDriverId.values()]);
    positionByDriverId.clear();
    if (batches.length === 0) return;
    try {
      await sql`select pg_notify(${POSITION_CHANNEL}, json_array_elements(${JSON.stringify(batches)})::text)`.execute(
        database,
      );
    } catch (error) {
      logger.warn({ err: error, batchCount: batches.length }, 'publishing positions failed');
    }
  }

  return {
    publish(positions) {
      for (const position of positions) {
        // Concurrent batches can report their results out of order.
        const queuedFixAt = positionByDriverId.get(position.driverId)?.fixAt ?? '';
        if (position.fixAt >= queuedFixAt) positionByDriverId.set(position.driverId, position);
      }
      flushTimer ??= setTimeout(() => void flush(), FLUSH_INTERVAL_MS);
    },
    flush,
  };
}
