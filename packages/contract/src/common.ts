import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

// ISO 8601 allows years and offsets that PostgreSQL rejects.
const EARLIEST_SUPPORTED_MS = Date.UTC(1900, 0, 1);
const LATEST_SUPPORTED_MS = Date.UTC(3000, 0, 1) - 1;
const SUPPORTED_OFFSET_PATTERN = /(Z|[+-](0\d|1[0-4]):\d\d)$/;
const MAX_TIMESTAMP_LENGTH = '2027-01-11T10:00:00.000000000+00:00'.length;
const UNSUPPORTED_YEAR_MESSAGE = 'Enter a year from 1900 to 2999';

function isInSupportedYear(isoText: string): boolean {
  const epochMs = Date.parse(isoText);
  return epochMs >= EARLIEST_SUPPORTED_MS && epochMs <= LATEST_SUPPORTED_MS;
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => value.length <= MAX_TIMESTAMP_LENGTH, 'Use at most 9 fractional digits')
  .refine((value) => SUPPORTED_OFFSET_PATTERN.test(value), 'Use a UTC offset of less than 15 hours')
  .refine(isInSupportedYear, UNSUPPORTED_YEAR_MESSAGE);
export const localDateSchema = z.iso.date('Choose a date').refine(isInSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const MAX_AMOUNT_MINOR = 999_999_999_999;
export const amountMinorSchema = z.int().min(0, 'Enter 0 or more').max(MAX_AMOUNT_MINOR, 'Enter a smaller amount');

/**
 * Trimmed text, possibly empty. Rejects NUL and lone surrogates, which PostgreSQL cannot store.
 * Longer text skips the later checks, so `maxLength` bounds the cost of their patterns.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters`, abort: true })
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'Remove the unsupported character');
}

export const nameSchema = createTextSchema(80).min(1, 'Enter a name');
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email('Enter a valid e-mail address'));
export const phoneSchema = createTextSchema(30).regex(/^\+?[\d\s()./-]*\d[\d\s()./-]*$/, 'Enter a valid phone number');

/** A list in one query parameter. */
export function createCommaSeparatedSchema<Item extends z.ZodType<unknown, string>>(
  itemSchema: Item,
  maxItemCount: number,
): z.ZodPipe<z.ZodPipe<z.ZodString, z.ZodTransform<string[], string>>, z.ZodArray<Item>> {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(itemSchema).max(maxItemCount));
}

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
