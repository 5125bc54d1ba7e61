import { isTimeZone } from '@fleet/domain/calendar';
import { isCurrency } from '@fleet/domain/money';
import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema, nameSchema, timestampSchema } from './common.ts';
import { currentPasswordSchema, passwordSchema } from './users.ts';

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

const organisationFieldsSchema = z.object({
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

export const organisationSettingsSchema = organisationSchema.extend({ isCurrencyLocked: z.boolean() });
export type OrganisationSettings = z.infer<typeof organisationSettingsSchema>;

export const createOrganisationSchema = organisationFieldsSchema.extend({
  setupCode: createTextSchema(64).min(1, 'Enter the setup code'),
  admin: z.object({ name: nameSchema, email: emailSchema, password: passwordSchema }),
});
export type CreateOrganisationInput = z.infer<typeof createOrganisationSchema>;

export const updateOrganisationSchema = organisationFieldsSchema
  .extend({ distanceUnit: distanceUnitSchema })
  .partial()
  .strict();
export type UpdateOrganisationInput = z.infer<typeof updateOrganisationSchema>;

export const deleteOrganisationSchema = z.object({
  name: createTextSchema(80).min(1, "Type the organisation's name"),
  password: currentPasswordSchema,
});
export type DeleteOrganisationInput = z.infer<typeof deleteOrganisationSchema>;
