import type { Resource } from '@fleet/contract/realtime';
import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';

export const CHANGE_CHANNEL = 'record_changed';

// A NOTIFY payload is limited to 8,000 bytes.
const MAX_ID_COUNT = 100;

export interface Change {
  orgId: string;
  resource: Resource;
  ids: string[];
  /** The drivers that receive the event, at most 50. Every manager of the organisation receives it. */
  driverIds?: string[];
}

/** Reaches the sockets of every server process when `transaction` commits. */
export async function publishChange(transaction: Transaction, change: Change): Promise<void> {
  const payload: Change = { ...change, ids: change.ids.length > MAX_ID_COUNT ? [] : change.ids };
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(payload)})`.execute(transaction);
}
