import { z } from 'zod';

export const geocodeResultSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['address', 'street', 'locality']),
  /** The city or region that distinguishes equal labels. */
  area: z.string().nullable(),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
