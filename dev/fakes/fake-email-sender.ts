import type { Email, EmailSender } from '@fleet/server/adapters/email-sender';

export interface FakeEmailSender extends EmailSender {
  listEmails(to: string): Email[];
}

export function createFakeEmailSender(onEmail?: (email: Email) => void): FakeEmailSender {
  const emails: Email[] = [];
  return {
    send(email) {
      emails.push(email);
      onEmail?.(email);
      return Promise.resolve();
    },
    listEmails: (to) => emails.filter((email) => email.to === to),
  };
}
