import { ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import { idSchema } from './common.ts';

export const alertPrefsSchema = z.object({
  tripEvents: z.boolean(),
  driverIssues: z.boolean(),
  documents: z.boolean(),
});
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
  isInvitationPending: z.boolean(),
  alertPrefs: alertPrefsSchema,
});
export type User = z.infer<typeof userSchema>;
