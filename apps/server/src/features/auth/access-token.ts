import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { z } from 'zod';
import { signToken, verifyToken, type TokenDependencies } from './signed-token.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const AUDIENCE = 'access';

const claimsSchema = z.object({ sid: z.uuid(), exp: z.number() });

export interface AccessTokenClaims {
  sessionId: string;
  expiresAt: Date;
}

export function signAccessToken(dependencies: TokenDependencies, sessionId: string): Promise<string> {
  const expiresAt = addMilliseconds(dependencies.clock.now(), ACCESS_TOKEN_LIFETIME_MS);
  return signToken(dependencies, AUDIENCE, { sid: sessionId }, expiresAt);
}

/** Resolves to `undefined` for a malformed, altered or expired token. */
export async function verifyAccessToken(
  dependencies: TokenDependencies,
  accessToken: string,
): Promise<AccessTokenClaims | undefined> {
  const payload = await verifyToken(dependencies, AUDIENCE, accessToken);
  if (!payload) return undefined;
  const claims = claimsSchema.parse(payload);
  return { sessionId: claims.sid, expiresAt: new Date(claims.exp * SECOND_MS) };
}
