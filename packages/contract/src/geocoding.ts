import { z } from 'zod';
import { createTextSchema } from './common.ts';

export const MAX_ADDRESS_LENGTH = 200;

/** An empty `query` lists the organisation's most used addresses. */
export const geocodeQuerySchema = z.object({ query: createTextSchema(MAX_ADDRESS_LENGTH) });

export const geocodeResultSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['address', 'street', 'locality']),
  /** The city or region that distinguishes equal labels. */
  area: z.string().nullable(),
  /** True when the query names this address in full: no typo, no prefix and no conflicting city. */
  isExact: z.boolean(),
  /** Present when the organisation has used this address. */
  usage: z
    .object({ useCount: z.int(), customerName: z.string().nullable(), customerPhone: z.string().nullable() })
    .optional(),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
