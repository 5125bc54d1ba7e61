import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const AUDIENCE = 'access';

const claimsSchema = z.object({ sid: z.uuid(), exp: z.number() });

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

export interface AccessTokenClaims {
  sessionId: string;
  expiresAt: Date;
}

export function signAccessToken({ config, clock }: TokenDependencies, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(AUDIENCE)
    .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.TOKEN_SECRET));
}

/** Resolves to `undefined` for a malformed, altered or expired token. */
export async function verifyAccessToken(
  { config, clock }: TokenDependencies,
  accessToken: string,
): Promise<AccessTokenClaims | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, Buffer.from(config.TOKEN_SECRET), {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      currentDate: clock.now(),
    });
    const claims = claimsSchema.parse(payload);
    return { sessionId: claims.sid, expiresAt: new Date(claims.exp * 1000) };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
