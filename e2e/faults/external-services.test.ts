import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { RESET_EMAIL_QUEUE } from '@fleet/server/features/auth/password-reset-service';
import { EXPIRE_OFFER_QUEUE } from '@fleet/server/features/dispatch/offer-service';
import { SEND_PUSH_QUEUE } from '@fleet/server/features/push/push-queues';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { getFixedPort } from './support/fixed-port.ts';
import { listJobStates, makeJobsDue, waitForJobs } from './support/job-table.ts';
import { startTcpProxy } from './support/tcp-proxy.ts';
import { waitUntil } from './support/wait-until.ts';

const NETWORK_FAULTS = ['refuseConnections', 'dropTraffic'] as const;

const recipients: string[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, acknowledge) {
    recipients.push(...session.envelope.rcptTo.map(({ address }) => address));
    stream.on('end', acknowledge).resume();
  },
});
const smtpPort = await getFixedPort();
await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
const smtpProxy = await startTcpProxy(`smtp://127.0.0.1:${smtpPort}`);

const deployment = await createDeployment();
afterAll(async () => {
  await deployment.stop();
  smtpProxy.refuseConnections();
  smtpServer.close();
});
const { database, expoApi } = deployment;
const { sendRequest } = await deployment.startInstance({ SMTP_URL: smtpProxy.url });

function waitForFailedAttempt(queueName: string) {
  return waitUntil(async () => (await listJobStates(database, queueName)).includes('retry'));
}

describe('while SMTP is down', () => {
  it.each(NETWORK_FAULTS)('an invitation returns its code (%s)', async (fault) => {
    const admin = await createAdmin(deployment);
    const invitee = { name: 'Luis Vega', email: `${randomUUID()}@northhaul.example`, role: 'driver' };
    await smtpProxy.restoreForwarding();
    smtpProxy[fault]();

    const response = await sendRequest(admin, 'POST', '/invite', invitee);

    expect(response.body).toMatchObject({ oneTimeCode: expect.stringMatching(/^\d{8}$/), isEmailSent: false });
  });

  it('a reset code is sent once SMTP is back', async () => {
    const { email } = await createAdmin(deployment);
    smtpProxy.refuseConnections();
    await sendRequest(null, 'POST', '/auth/forgot-password', { email });
    await waitForFailedAttempt(RESET_EMAIL_QUEUE.name);

    await smtpProxy.restoreForwarding();
    await waitForJobs(database, RESET_EMAIL_QUEUE.name);

    expect(recipients).toEqual([email]);
  });
});

describe('while the push service is down', () => {
  async function dispatchWithoutPushService() {
    const { admin, driver, trip } = await createFleetWithTrip(deployment);
    const token = `ExponentPushToken[${driver.userId}]`;
    await sendRequest(driver, 'PUT', '/push-token', { token });
    expoApi.setAvailability('failing');
    await sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id });
    await waitForFailedAttempt(SEND_PUSH_QUEUE.name);
    return { admin, trip, token };
  }

  it('an offer reaches the driver once the service is back', async () => {
    const { token } = await dispatchWithoutPushService();

    expoApi.setAvailability('available');
    await waitForJobs(database, SEND_PUSH_QUEUE.name);

    expect(expoApi.listMessages(token)).toMatchObject([{ title: 'New trip offer' }]);
  });

  it('an offer still times out', async () => {
    const { admin, trip } = await dispatchWithoutPushService();

    await makeJobsDue(database, EXPIRE_OFFER_QUEUE.name);
    await waitForJobs(database, EXPIRE_OFFER_QUEUE.name);

    expect((await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body).toMatchObject({ state: 'unassigned' });
  });
});
