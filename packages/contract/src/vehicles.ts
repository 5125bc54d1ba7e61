import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema } from './common.ts';

export const vehicleStatusSchema = z.enum(['active', 'maintenance', 'retired']);
export type VehicleStatus = z.infer<typeof vehicleStatusSchema>;

export const vehicleFieldsSchema = z.object({
  plate: createTextSchema(12).min(1, 'Enter the plate').min(2, 'Use at least 2 characters'),
  makeModel: createTextSchema(80).min(1, 'Enter the make and model'),
  capacityKg: z
    .int('Enter a whole number of kilograms')
    .min(0, 'Enter 0 or more')
    .max(1_000_000, 'Enter a smaller capacity'),
  status: vehicleStatusSchema,
});
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const vehicleSchema = z.object({
  id: idSchema,
  plate: z.string(),
  makeModel: z.string(),
  capacityKg: z.int(),
  status: vehicleStatusSchema,
  drivers: z.array(z.object({ id: idSchema, name: z.string() })),
  /** The earliest expiry date among the vehicle's current documents. */
  documentsExpireOn: localDateSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
