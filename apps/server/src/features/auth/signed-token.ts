import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Dependencies } from '../../dependencies.ts';

export type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

/** `audience` names the token type, so that one type is never accepted as another. */
export function signToken(
  { config }: TokenDependencies,
  audience: string,
  payload: JWTPayload,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.TOKEN_SECRET));
}

/** Resolves to `undefined` for a token that is malformed, altered, expired or for another audience. */
export async function verifyToken(
  { config, clock }: TokenDependencies,
  audience: string,
  token: string,
): Promise<JWTPayload | undefined> {
  try {
    const options = { algorithms: ['HS256'], audience, currentDate: clock.now() };
    const { payload } = await jwtVerify(token, Buffer.from(config.TOKEN_SECRET), options);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
