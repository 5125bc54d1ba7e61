import { z } from 'zod';

const jsonRowSchema = z.object({ json: z.string() });

/**
 * Parses the `json` column of a row. A value is validated when it is written and not again, because a rule that a later
 * version tightens must not make unsent work unreadable. A change of its shape needs a migration.
 */
export function readJsonColumn<Value>(row: unknown): Value {
  return JSON.parse(jsonRowSchema.parse(row).json);
}
