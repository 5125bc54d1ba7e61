import { z } from 'zod';
import { organisationSchema } from './organisations.ts';
import { userSchema } from './users.ts';

/** The response of `GET /me`. */
export const accountSchema = z.object({ user: userSchema, organisation: organisationSchema });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({ accessToken: z.string(), refreshToken: z.string() });
export type Session = z.infer<typeof sessionSchema>;
