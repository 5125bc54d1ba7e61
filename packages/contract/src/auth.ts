import { z } from 'zod';
import { emailSchema } from './common.ts';
import { organisationSchema } from './organisations.ts';
import { alertPrefsSchema, contactDetailsSchema, currentPasswordSchema, passwordSchema, userSchema } from './users.ts';

/** The response of `GET /me`. */
export const accountSchema = z.object({ user: userSchema, organisation: organisationSchema });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({ accessToken: z.string(), refreshToken: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const ONE_TIME_CODE_LENGTH = 8;

/** Accepts the digits as the app displays them, in groups. */
const oneTimeCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`), `Enter the ${ONE_TIME_CODE_LENGTH}-digit code`);

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type LoginInput = z.infer<typeof loginSchema>;

export const redeemCodeSchema = z.object({
  email: emailSchema,
  oneTimeCode: oneTimeCodeSchema,
  password: passwordSchema,
});
export type RedeemCodeInput = z.infer<typeof redeemCodeSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().max(1000) });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const updateAccountSchema = contactDetailsSchema
  .extend({ alertPrefs: alertPrefsSchema.partial() })
  .partial()
  .strict();
export type UpdateAccountInput = z.infer<typeof updateAccountSchema>;

export const changePasswordSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: passwordSchema });
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;

export const deleteAccountSchema = z.object({ password: currentPasswordSchema });
