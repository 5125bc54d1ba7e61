import { MANAGER_ROLES, ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import { emailSchema, idSchema, nameSchema, phoneSchema } from './common.ts';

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

export const passwordSchema = z.string().min(10, 'Use at least 10 characters').max(128, 'Use at most 128 characters');

/** A password that is only compared, so the minimum length does not apply. */
export const currentPasswordSchema = z.string().min(1, 'Enter your password').max(128, 'Use at most 128 characters');

/** An empty field means no phone number. */
const optionalPhoneSchema = z
  .string()
  .trim()
  .transform((phone) => phone || null)
  .pipe(phoneSchema.nullable());

export const contactDetailsSchema = z.object({ name: nameSchema, phone: optionalPhoneSchema.nullish() });

export const updateUserSchema = contactDetailsSchema
  .extend({ role: z.enum(MANAGER_ROLES) })
  .partial()
  .strict();
export type UpdateUserInput = z.infer<typeof updateUserSchema>;

export const inviteSchema = contactDetailsSchema.extend({ email: emailSchema, role: z.enum(ROLES) });
export type InviteInput = z.infer<typeof inviteSchema>;

export const invitationSchema = z.object({
  user: userSchema,
  /** Returned once: the server stores only its hash. */
  oneTimeCode: z.string(),
  isEmailSent: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;
