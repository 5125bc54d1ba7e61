import type { LoginInput, Session } from '@fleet/contract/auth';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockVerifiedCredentials, verifyPassword } from './password-service.ts';
import { startSession } from './session-service.ts';

export async function logIn(dependencies: Dependencies, input: LoginInput): Promise<Session> {
  const verified = await verifyPassword(dependencies, input);

  return dependencies.database.transaction().execute(async (transaction) => {
    // A password reset or a deactivation during the verification must not leave a session behind.
    const user = verified && (await lockVerifiedCredentials(transaction, verified));
    if (!user) throw new ApplicationError('invalid_credentials', 'email or password is incorrect');
    if (!user.active) throw new ApplicationError('account_deactivated', `userId=${user.userId} is deactivated`);
    return startSession(dependencies, transaction, user);
  });
}
