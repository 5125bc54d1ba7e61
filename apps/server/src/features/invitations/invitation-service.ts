import type { Account } from '@fleet/contract/auth';
import type { Invitation, InviteInput, User } from '@fleet/contract/users';
import type { Actor } from '../../actor.ts';
import type { Email } from '../../adapters/email-sender.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getAccount } from '../account/account-queries.ts';
import { issueOneTimeCode } from '../auth/one-time-code-service.ts';
import { lockDriverRow } from '../drivers/driver-queries.ts';
import { publishUserChange } from '../users/publish-user-change.ts';
import { createUser } from '../users/user-creation-service.ts';
import { deleteUser } from '../users/user-deletion-service.ts';
import { lockUser, updateUserRow, type UserKey } from '../users/user-queries.ts';

interface IssuedInvitation extends Account {
  oneTimeCode: string;
}

function composeInvitationEmail({ user, organisation, oneTimeCode }: IssuedInvitation): Email {
  return {
    to: user.email,
    subject: `Join ${organisation.name} on Fleet Dispatch`,
    text: [
      `Hello ${user.name},`,
      `${organisation.name} has invited you to Fleet Dispatch.`,
      `Your code is ${oneTimeCode}`,
      `Open the app, choose "I have a code", and enter it with the address ${user.email}. It works once, for 24 hours.`,
    ].join('\n\n'),
  };
}

async function issueInvitation(transaction: Transaction, userKey: UserKey, now: Date): Promise<IssuedInvitation> {
  const oneTimeCode = await issueOneTimeCode(transaction, userKey.userId, now);
  const account = await getAccount(transaction, userKey);
  await publishUserChange(transaction, userKey, account.user.role);
  return { ...account, oneTimeCode };
}

/** A failed e-mail does not fail the invitation, because the admin also receives the code. */
async function sendInvitation(
  { emailSender, logger }: Dependencies,
  invitation: IssuedInvitation,
): Promise<Invitation> {
  const { user, oneTimeCode } = invitation;
  try {
    await emailSender.send(composeInvitationEmail(invitation));
    return { user, oneTimeCode, isEmailSent: true };
  } catch (error) {
    logger.warn({ err: error, userId: user.id }, 'invitation e-mail was not sent');
    return { user, oneTimeCode, isEmailSent: false };
  }
}

async function lockInvitee(transaction: Transaction, userKey: UserKey): Promise<User> {
  const user = await lockUser(transaction, userKey);
  if (!user.isInvitationPending) {
    throw new ApplicationError('invitation_redeemed', `userId=${user.id} has already redeemed the invitation`);
  }
  return user;
}

export async function inviteUser(
  dependencies: Dependencies,
  { orgId }: Actor,
  input: InviteInput,
): Promise<Invitation> {
  const now = dependencies.clock.now();
  const invitation = await dependencies.database.transaction().execute(async (transaction) => {
    const userKey = await createUser(transaction, { ...input, orgId }, now);
    return issueInvitation(transaction, userKey, now);
  });
  return sendInvitation(dependencies, invitation);
}

/** Also reactivates a deactivated invitee, whose new code would otherwise be refused. */
export async function resendInvitation(
  dependencies: Dependencies,
  { orgId }: Actor,
  userId: string,
): Promise<Invitation> {
  const userKey = { orgId, userId };
  const invitation = await dependencies.database.transaction().execute(async (transaction) => {
    await lockInvitee(transaction, userKey);
    await updateUserRow(transaction, userKey, { active: true });
    return issueInvitation(transaction, userKey, dependencies.clock.now());
  });
  return sendInvitation(dependencies, invitation);
}

export function cancelInvitation({ database, clock }: Dependencies, { orgId }: Actor, userId: string): Promise<void> {
  const userKey = { orgId, userId };
  return database.transaction().execute(async (transaction) => {
    await lockDriverRow(transaction, { orgId, driverId: userId });
    const { role } = await lockInvitee(transaction, userKey);
    await deleteUser(transaction, userKey, role, clock.now());
  });
}
