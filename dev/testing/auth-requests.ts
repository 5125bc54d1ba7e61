import { randomUUID } from 'node:crypto';
import { sessionSchema, type Session } from '@fleet/contract/auth';
import { invitationSchema, type Invitation, type InviteInput } from '@fleet/contract/users';
import type { Actor } from '@fleet/server/actor';
import { countBy } from 'es-toolkit';
import type { TestResponse, TestServer } from './test-server.ts';
import { TEST_PASSWORD } from './user-factories.ts';

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@northhaul.example`;
}

export function sendLogin({ sendRequest }: TestServer, email: string, password = TEST_PASSWORD): Promise<TestResponse> {
  return sendRequest(null, 'POST', '/auth/login', { email, password });
}

export function sendRedeemCode(
  { sendRequest }: TestServer,
  email: string,
  oneTimeCode: string,
  password = TEST_PASSWORD,
): Promise<TestResponse> {
  return sendRequest(null, 'POST', '/auth/redeem-code', { email, oneTimeCode, password });
}

export async function logIn(testServer: TestServer, email: string): Promise<Session> {
  return sessionSchema.parse((await sendLogin(testServer, email)).body);
}

export async function createInvitation(
  { sendRequest }: TestServer,
  admin: Actor,
  input: Partial<InviteInput> = {},
): Promise<Invitation> {
  const body = { name: 'Mateo Silva', email: createEmail(), role: 'driver', ...input };
  return invitationSchema.parse((await sendRequest(admin, 'POST', '/invite', body)).body);
}

/** Requests `GET /me` with a given token, where `sendRequest` would sign a new one. */
export async function getStatusWithToken({ server }: TestServer, accessToken: string): Promise<number> {
  const response = await server.inject({ url: '/me', headers: { authorization: `Bearer ${accessToken}` } });
  return response.statusCode;
}

export function sendConcurrently(requestCount: number, send: () => Promise<TestResponse>): Promise<TestResponse[]> {
  return Promise.all(Array.from({ length: requestCount }, send));
}

/** For example `{ 200: 1, 409: 19 }`. */
export function countStatusCodes(responses: TestResponse[]): Record<number, number> {
  return countBy(responses, (response) => response.statusCode);
}
