import { z } from 'zod';

const jsonRowSchema = z.object({ json: z.string() });

/** Parses the `json` column of a row. The caller validates the result. */
export function readJsonColumn(row: unknown): unknown {
  return JSON.parse(jsonRowSchema.parse(row).json);
}
