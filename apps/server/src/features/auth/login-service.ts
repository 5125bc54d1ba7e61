import type { LoginInput, Session } from '@fleet/contract/auth';
import { addMilliseconds, getElapsedMs, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUser, type UserKey } from '../users/user-queries.ts';
import { deleteAttemptCounter, lockAttemptCounter, updateAttemptCounter } from './attempt-queries.ts';
import { findCredentials, lockCredentials, type Credentials } from './credential-queries.ts';
import { verifySecret } from './secret-hash.ts';
import { startSession } from './session-service.ts';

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
async function verifyPassword(
  dependencies: Dependencies,
  { email, password }: LoginInput,
): Promise<Credentials | undefined> {
  const credentials = await findCredentials(dependencies.database, email);
  const isCorrect = await verifySecret(credentials?.passwordHash, password);
  await recordPasswordAttempt(dependencies, email, isCorrect);
  return isCorrect ? credentials : undefined;
}

export async function logIn(dependencies: Dependencies, input: LoginInput): Promise<Session> {
  const verified = await verifyPassword(dependencies, input);

  return dependencies.database.transaction().execute(async (transaction) => {
    // A password reset or a deactivation during the verification must not leave a session behind.
    const current = verified && (await lockCredentials(transaction, input.email));
    if (!current || current.passwordHash !== verified.passwordHash) {
      throw new ApplicationError('invalid_credentials', 'email or password is incorrect');
    }
    if (!current.active) throw new ApplicationError('account_deactivated', `userId=${current.userId} is deactivated`);
    return startSession(dependencies, transaction, current);
  });
}

/** Guards a sensitive action of a signed-in user. Wrong passwords count toward the lockout. */
export async function confirmPassword(dependencies: Dependencies, userKey: UserKey, password: string): Promise<void> {
  const { email } = await getUser(dependencies.database, userKey);
  if (!(await verifyPassword(dependencies, { email, password }))) {
    throw new ApplicationError('invalid_password', `password of userId=${userKey.userId} is incorrect`);
  }
}
