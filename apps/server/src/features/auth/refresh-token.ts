import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import { z } from 'zod';
import { signToken, verifyToken, type TokenDependencies } from './signed-token.ts';

/** A session ends when it is not refreshed for this long. */
export const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;
const AUDIENCE = 'refresh';

const claimsSchema = z.object({ sessionId: z.uuid(), tokenId: z.uuid(), generation: z.int() });
export type RefreshTokenClaims = z.infer<typeof claimsSchema>;

export function signRefreshToken(dependencies: TokenDependencies, claims: RefreshTokenClaims): Promise<string> {
  return signToken(
    dependencies,
    AUDIENCE,
    claims,
    addMilliseconds(dependencies.clock.now(), REFRESH_TOKEN_LIFETIME_MS),
  );
}

/** Resolves to `undefined` for a malformed, altered or expired token. */
export async function verifyRefreshToken(
  dependencies: TokenDependencies,
  refreshToken: string,
): Promise<RefreshTokenClaims | undefined> {
  const payload = await verifyToken(dependencies, AUDIENCE, refreshToken);
  return payload && claimsSchema.parse(payload);
}
