import { forgotPasswordSchema } from '@fleet/contract/auth';
import { addMilliseconds, HOUR_MS } from '@fleet/domain/time';
import type { Email } from '../../adapters/email-sender.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob, type Queue } from '../../jobs/job-queue.ts';
import { lockAttemptCounter, updateAttemptCounter } from './attempt-queries.ts';
import { findCredentials } from './credential-queries.ts';
import { issueOneTimeCode } from './one-time-code-service.ts';

const MAX_RESET_REQUESTS_PER_HOUR = 3;

export const RESET_EMAIL_QUEUE: Queue<{ email: string }> = {
  name: 'send-reset-email',
  payloadSchema: forgotPasswordSchema,
  options: { retryLimit: 6 },
};

/** Does the same work for every address, so that the response time does not reveal which ones exist. */
export function requestPasswordReset({ database, clock, jobQueue }: Dependencies, email: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const key = { kind: 'reset_request', email } as const;
    const { attemptCount } = await lockAttemptCounter(transaction, key, now);
    if (attemptCount >= MAX_RESET_REQUESTS_PER_HOUR) return;
    await updateAttemptCounter(transaction, key, attemptCount + 1, addMilliseconds(now, HOUR_MS));
    await enqueueJob(jobQueue, transaction, RESET_EMAIL_QUEUE, { email });
  });
}

/** Resolves to `undefined` unless `email` belongs to an active user who has a password. */
export async function createResetCode(
  { database, clock }: Dependencies,
  email: string,
  sendCode?: (oneTimeCode: string) => Promise<void>,
): Promise<string | undefined> {
  const user = await findCredentials(database, email);
  if (!user?.active || !user.passwordHash) return undefined;
  return issueOneTimeCode(database, user.userId, clock.now(), sendCode);
}

function composeResetEmail(email: string, oneTimeCode: string): Email {
  return {
    to: email,
    subject: 'Reset your Fleet Dispatch password',
    text: [
      `Your code is ${oneTimeCode}`,
      'Enter it in the Fleet Dispatch app to choose a new password. It works once, for 24 hours.',
      "If you didn't ask for a code, ignore this e-mail. Your password stays the same.",
    ].join('\n\n'),
  };
}

/** Creates the code in the job, so that no job payload contains it. */
export async function sendResetEmail(dependencies: Dependencies, { email }: { email: string }): Promise<void> {
  await createResetCode(dependencies, email, (oneTimeCode) =>
    dependencies.emailSender.send(composeResetEmail(email, oneTimeCode)),
  );
}
