import type { ChangePasswordInput, LoginInput } from '@fleet/contract/auth';
import { addMilliseconds, getElapsedMs, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUser, updateUserRow, type UserKey } from '../users/user-queries.ts';
import { deleteAttemptCounter, lockAttemptCounter, updateAttemptCounter } from './attempt-queries.ts';
import { findCredentials, lockCredentials, type Credentials } from './credential-queries.ts';
import { deleteOneTimeCode } from './one-time-code-queries.ts';
import { hashSecret, verifySecret } from './secret-hash.ts';
import { deleteUserSessions } from './session-queries.ts';

const MAX_WRONG_PASSWORD_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

/** The counter's row lock orders concurrent attempts, so at most 5 wrong ones are answered. */
function recordPasswordAttempt({ database, clock }: Dependencies, email: string, isCorrect: boolean): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const key = { kind: 'wrong_password', email } as const;
    const { attemptCount, expiresAt } = await lockAttemptCounter(transaction, key, now);
    if (attemptCount >= MAX_WRONG_PASSWORD_COUNT) {
      const retryAfterSeconds = Math.ceil(getElapsedMs(now, expiresAt) / SECOND_MS);
      throw new ApplicationError('account_locked', `sign-in is locked until expiresAt=${expiresAt}`, {
        retryAfterSeconds,
      });
    }
    if (isCorrect) await deleteAttemptCounter(transaction, key);
    else await updateAttemptCounter(transaction, key, attemptCount + 1, addMilliseconds(now, LOCKOUT_DURATION_MS));
  });
}

/** Resolves to `undefined` for a wrong password or an unknown address. Throws while the address is locked. */
export async function verifyPassword(
  dependencies: Dependencies,
  { email, password }: LoginInput,
): Promise<Credentials | undefined> {
  const credentials = await findCredentials(dependencies.database, email);
  const isCorrect = await verifySecret(credentials?.passwordHash, password);
  await recordPasswordAttempt(dependencies, email, isCorrect);
  return isCorrect ? credentials : undefined;
}

/** Resolves to `undefined` when the password has been replaced or erased since it was verified. */
export async function lockVerifiedCredentials(
  transaction: Transaction,
  verified: Credentials,
): Promise<Credentials | undefined> {
  const current = await lockCredentials(transaction, verified.email);
  return current?.passwordHash === verified.passwordHash ? current : undefined;
}

function createInvalidPasswordError({ userId }: UserKey): ApplicationError {
  return new ApplicationError('invalid_password', `password of userId=${userId} is incorrect`);
}

/** Guards a sensitive action of a signed-in user. Wrong passwords count toward the lockout. */
export async function confirmPassword(
  dependencies: Dependencies,
  userKey: UserKey,
  password: string,
): Promise<Credentials> {
  const { email } = await getUser(dependencies.database, userKey);
  const verified = await verifyPassword(dependencies, { email, password });
  if (!verified) throw createInvalidPasswordError(userKey);
  return verified;
}

/** Revokes the user's other sessions and any reset code. */
export async function changePassword(
  dependencies: Dependencies,
  actor: Actor,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  const verified = await confirmPassword(dependencies, actor, currentPassword);
  const passwordHash = await hashSecret(newPassword);

  await dependencies.database.transaction().execute(async (transaction) => {
    // The holder of the old password must not overwrite a reset that completed during the verification.
    if (!(await lockVerifiedCredentials(transaction, verified))) throw createInvalidPasswordError(actor);
    await updateUserRow(transaction, actor, { passwordHash });
    await deleteOneTimeCode(transaction, actor.userId);
    await deleteUserSessions(transaction, actor, actor.sessionId);
  });
}
