import type { DriverPosition } from '@fleet/contract/realtime';
import { chunk, groupBy, omit } from 'es-toolkit';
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

function toPayloads(positions: OrganisationPosition[]): string[] {
  return Object.entries(groupBy(positions, ({ orgId }) => orgId)).flatMap(([orgId, organisationPositions]) =>
    chunk(organisationPositions, MAX_POSITIONS_PER_PAYLOAD).map((rows) =>
      JSON.stringify({ orgId, positions: rows.map((row) => omit(row, ['orgId'])) } satisfies PositionBatch),
    ),
  );
}

/** Notifies outside the ping transaction: PostgreSQL serialises the commits of all transactions that notify. */
export function createPositionPublisher({ database, logger }: Dependencies): PositionPublisher {
  const positionByDriverId = new Map<string, OrganisationPosition>();
  let flushTimer: NodeJS.Timeout | undefined;

  async function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const payloads = toPayloads([...positionByDriverId.values()]);
    positionByDriverId.clear();
    if (payloads.length === 0) return;
    try {
      await sql`select pg_notify(${POSITION_CHANNEL}, unnest(${payloads}::text[]))`.execute(database);
    } catch (error) {
      logger.warn({ err: error, payloadCount: payloads.length }, 'publishing positions failed');
    }
  }

  return {
    publish(positions) {
      for (const position of positions) positionByDriverId.set(position.driverId, position);
      flushTimer ??= setTimeout(() => void flush(), FLUSH_INTERVAL_MS);
    },
    flush,
  };
}
