import { SECOND_MS } from '@fleet/domain/time';
import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import type { EmailSender } from './email-sender.ts';

// An admin's request waits for the invitation e-mail.
const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

type SmtpConfig = Pick<Config, 'SMTP_URL' | 'MAIL_FROM' | 'PUBLIC_URL'>;

/** `send` rejects when `SMTP_URL` is not set. */
export function createSmtpEmailSender({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: SmtpConfig): EmailSender {
  if (!SMTP_URL) return { send: () => Promise.reject(new Error('cannot send e-mail: SMTP_URL is not set')) };

  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = MAIL_FROM ?? `Fleet Dispatch <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    async send(email) {
      await transport.sendMail({ ...email, from });
    },
  };
}
