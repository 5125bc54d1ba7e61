import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

// PostgreSQL rejects year 0000, which ISO 8601 allows.
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Enter a year from 1900 to 2999';

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => SUPPORTED_YEAR_PATTERN.test(value), UNSUPPORTED_YEAR_MESSAGE);
export const localDateSchema = z.iso
  .date('Choose a date')
  .refine((value) => SUPPORTED_YEAR_PATTERN.test(value), UNSUPPORTED_YEAR_MESSAGE);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const MAX_AMOUNT_MINOR = 999_999_999_999;
export const amountMinorSchema = z.int().min(0, 'Enter 0 or more').max(MAX_AMOUNT_MINOR, 'Enter a smaller amount');

/** Trimmed text, possibly empty. Rejects NUL and lone surrogates, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'Remove the unsupported character');
}

export const nameSchema = createTextSchema(80).min(1, 'Enter a name');
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email('Enter a valid e-mail address'));
export const phoneSchema = createTextSchema(30).regex(/^\+?[\d\s()./-]*\d[\d\s()./-]*$/, 'Enter a valid phone number');

export const pageQuerySchema = z.object({
  cursor: createTextSchema(200).optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Response header with the server's time in epoch milliseconds. The app derives its clock offset from it. */
export const SERVER_TIME_HEADER = 'x-server-time';
