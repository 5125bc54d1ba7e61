import { isTimeZone } from '@fleet/domain/calendar';
import { isCurrency } from '@fleet/domain/money';
import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common.ts';

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const organisationFieldsSchema = z.object({
  name: createTextSchema(80).min(2, 'Use at least 2 characters'),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone'),
  currency: z.string().refine(isCurrency, 'Choose a currency'),
});

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  distanceUnit: distanceUnitSchema,
  createdAt: timestampSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;
