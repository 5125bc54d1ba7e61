import { randomUUID } from 'node:crypto';
import type { Session } from '@fleet/contract/auth';
import { addMilliseconds } from '@fleet/domain/time';
import { ApplicationError } from '../../application-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getAccount } from '../account/account-queries.ts';
import type { UserKey } from '../users/user-queries.ts';
import { signAccessToken } from './access-token.ts';
import { deleteExpiredAttemptCounters } from './attempt-queries.ts';
import {
  REFRESH_TOKEN_LIFETIME_MS,
  signRefreshToken,
  verifyRefreshToken,
  type RefreshTokenClaims,
} from './refresh-token.ts';
import {
  deleteSession,
  deleteSessionsIdleSince,
  insertSession,
  lockSession,
  updateSession,
  type SessionRow,
} from './session-queries.ts';

async function toSession(dependencies: Dependencies, database: Database, row: SessionRow): Promise<Session> {
  const claims = { sessionId: row.id, tokenId: row.refreshTokenId, generation: row.refreshTokenGeneration };
  return {
    accessToken: await signAccessToken(dependencies, row.id),
    refreshToken: await signRefreshToken(dependencies, claims),
    ...(await getAccount(database, row)),
  };
}

export async function startSession(
  dependencies: Dependencies,
  transaction: Transaction,
  userKey: UserKey,
): Promise<Session> {
  return toSession(dependencies, transaction, await insertSession(transaction, userKey, dependencies.clock.now()));
}

/** Resolves to `undefined` instead of throwing, so that the revocation of a token family commits. */
async function rotateRefreshToken(
  transaction: Transaction,
  claims: RefreshTokenClaims,
  now: Date,
): Promise<SessionRow | undefined> {
  const session = await lockSession(transaction, claims.sessionId);
  if (!session) return undefined;

  const isFirstUse = claims.tokenId === session.refreshTokenId;
  const isRetry = claims.tokenId === session.previousRefreshTokenId;
  if (isFirstUse || isRetry) {
    return updateSession(transaction, session.id, {
      refreshTokenId: randomUUID(),
      previousRefreshTokenId: claims.tokenId,
      refreshTokenGeneration: claims.generation + 1,
      refreshedAt: now.toISOString(),
    });
  }

  // Reuse after the successor's first use means that two parties hold tokens of this family.
  const isSuccessorUsed = claims.generation < session.refreshTokenGeneration - 1;
  if (isSuccessorUsed) await deleteSession(transaction, session.id);
  return undefined;
}

export async function refreshSession(dependencies: Dependencies, refreshToken: string): Promise<Session> {
  const { database, clock } = dependencies;
  const claims = await verifyRefreshToken(dependencies, refreshToken);
  const row =
    claims &&
    (await database.transaction().execute((transaction) => rotateRefreshToken(transaction, claims, clock.now())));
  if (!row) throw new ApplicationError('invalid_refresh_token', 'refreshToken is invalid, expired or revoked');
  return toSession(dependencies, database, row);
}

/** Does nothing for an invalid token, so that a retry succeeds. */
export async function endSession(dependencies: Dependencies, refreshToken: string): Promise<void> {
  const claims = await verifyRefreshToken(dependencies, refreshToken);
  if (claims) await deleteSession(dependencies.database, claims.sessionId);
}

export async function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  await deleteSessionsIdleSince(database, addMilliseconds(clock.now(), -REFRESH_TOKEN_LIFETIME_MS));
  await deleteExpiredAttemptCounters(database, clock.now());
}
