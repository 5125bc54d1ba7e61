import type { Page } from '@fleet/contract/common';
import type { z } from 'zod';
import { ApplicationError } from '../application-error.ts';

/** `rows` comes from a query with `limit + 1`: the additional row shows that another page exists. */
export function toPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => object): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

/** Returns the sort key of the previous page's last row, or `undefined` for the first page. */
export function parseCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new ApplicationError('invalid_request', 'cursor is not a nextCursor of this list', { cause });
  }
}
