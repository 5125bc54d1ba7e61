import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpEmailSender } from './smtp-email-sender.ts';

const PUBLIC_URL = 'https://fleet.northhaul.example';
const EMAIL = { to: 'mateo@northhaul.example', subject: 'Join North Haul', text: 'Your code is 12345678' };

async function startSmtpServer(rejection?: Error) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, respond) {
      void text(stream).then((message) => {
        messages.push(message);
        respond(rejection);
      });
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { messages, SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}` };
}

it('delivers the e-mail from MAIL_FROM', async () => {
  const { messages, SMTP_URL } = await startSmtpServer();

  await createSmtpEmailSender({ SMTP_URL, PUBLIC_URL, MAIL_FROM: 'office@northhaul.example' }).send(EMAIL);

  expect(messages).toEqual([expect.stringMatching(/From: office@northhaul.example.*To: mateo@.*12345678/s)]);
});

it('sends from the host of PUBLIC_URL without MAIL_FROM', async () => {
  const { messages, SMTP_URL } = await startSmtpServer();

  await createSmtpEmailSender({ SMTP_URL, PUBLIC_URL }).send(EMAIL);

  expect(messages[0]).toContain('From: Fleet Dispatch <no-reply@fleet.northhaul.example>');
});

it('keeps a line break in the subject from adding a header', async () => {
  const { messages, SMTP_URL } = await startSmtpServer();

  await createSmtpEmailSender({ SMTP_URL, PUBLIC_URL }).send({
    ...EMAIL,
    subject: 'Join\r\nBcc: other@northhaul.example',
  });

  expect(messages[0]).not.toMatch(/^Bcc:/m);
});

it('rejects when the server refuses the message', async () => {
  const { SMTP_URL } = await startSmtpServer(new Error('mailbox is full'));

  await expect(createSmtpEmailSender({ SMTP_URL, PUBLIC_URL }).send(EMAIL)).rejects.toThrow('mailbox is full');
});

it('rejects without SMTP_URL', async () => {
  await expect(createSmtpEmailSender({ PUBLIC_URL }).send(EMAIL)).rejects.toThrow('SMTP_URL is not set');
});
