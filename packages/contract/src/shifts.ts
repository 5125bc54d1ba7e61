import { z } from 'zod';
import { driverSchema } from './drivers.ts';
import { tripSchema } from './trips.ts';

/** The signed-in driver's own state: the response of `GET /shift`, `POST /shift/start` and `POST /shift/end`. */
export const shiftSchema = driverSchema
  .pick({ status: true, shiftStartedAt: true, issueReason: true, vehiclePlate: true, vehicleMakeModel: true })
  .extend({ openTrip: tripSchema.nullable() });
export type Shift = z.infer<typeof shiftSchema>;
