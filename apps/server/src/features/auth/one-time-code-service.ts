import { randomInt } from 'node:crypto';
import { ONE_TIME_CODE_LENGTH, type RedeemCodeInput, type Session } from '@fleet/contract/auth';
import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import { ApplicationError } from '../../application-error.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishUserChange } from '../users/publish-user-change.ts';
import { updateUserRow } from '../users/user-queries.ts';
import { deleteAttemptCounter } from './attempt-queries.ts';
import { lockCredentials } from './credential-queries.ts';
import {
  claimCodeAttempt,
  deleteOneTimeCode,
  findUnexpiredCodeHash,
  upsertOneTimeCode,
} from './one-time-code-queries.ts';
import { hashSecret, verifySecret } from './secret-hash.ts';
import { deleteUserSessions } from './session-queries.ts';
import { startSession } from './session-service.ts';

const CODE_LIFETIME_MS = DAY_MS;
const MAX_CODE_ATTEMPT_COUNT = 5;

/** Voids the user's earlier code and resolves to the new one. When `sendCode` rejects, the earlier code stays valid. */
export async function issueOneTimeCode(
  database: Database,
  userId: string,
  now: Date,
  sendCode?: (oneTimeCode: string) => Promise<void>,
): Promise<string> {
  const oneTimeCode = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  const codeHash = await hashSecret(oneTimeCode);
  await sendCode?.(oneTimeCode);
  await upsertOneTimeCode(database, userId, codeHash, addMilliseconds(now, CODE_LIFETIME_MS));
  return oneTimeCode;
}

function createInvalidCodeError(): ApplicationError {
  return new ApplicationError('invalid_code', 'oneTimeCode is incorrect, expired, used or void for this email');
}

/** Sets the password with an invitation code or a reset code, and revokes the user's other sessions. */
export async function redeemCode(
  dependencies: Dependencies,
  { email, oneTimeCode, password }: RedeemCodeInput,
): Promise<Session> {
  const { database, clock } = dependencies;
  const now = clock.now();
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const codeHash = await claimCodeAttempt(database, email, MAX_CODE_ATTEMPT_COUNT, now);
  if (!(await verifySecret(codeHash, oneTimeCode))) throw createInvalidCodeError();
  const passwordHash = await hashSecret(password);

  return database.transaction().execute(async (transaction) => {
    const user = await lockCredentials(transaction, email);
    if (!user?.active || (await findUnexpiredCodeHash(transaction, user.userId, now)) !== codeHash) {
      throw createInvalidCodeError();
    }
    await deleteOneTimeCode(transaction, user.userId);
    await deleteUserSessions(transaction, user);
    await deleteAttemptCounter(transaction, { kind: 'wrong_password', email });
    await updateUserRow(transaction, user, { passwordHash });
    await publishUserChange(transaction, user, user.role);
    return startSession(dependencies, transaction, user);
  });
}
