import {
  forgotPasswordSchema,
  loginSchema,
  redeemCodeSchema,
  refreshSchema,
  sessionSchema,
} from '@fleet/contract/auth';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { logIn } from './login-service.ts';
import { redeemCode } from './one-time-code-service.ts';
import { requestPasswordReset } from './password-reset-service.ts';
import { endSession, refreshSession } from './session-service.ts';

export function registerAuthRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/auth/login',
    {
      config: { isPublic: true, takesCredentials: true },
      schema: { summary: 'Sign in with a password', body: loginSchema, response: { 200: sessionSchema } },
    },
    (request) => logIn(dependencies, request.body),
  );

  server.post(
    '/auth/redeem-code',
    {
      config: { isPublic: true, takesCredentials: true },
      schema: {
        summary: 'Set the password with an invitation or reset code, and sign in',
        body: redeemCodeSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => redeemCode(dependencies, request.body),
  );

  server.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(dependencies, request.body.refreshToken),
  );

  server.post(
    '/auth/logout',
    {
      config: { isPublic: true },
      schema: { summary: 'Revoke the session of a refresh token', body: refreshSchema, response: { 204: z.null() } },
    },
    async (request, reply) => {
      await endSession(dependencies, request.body.refreshToken);
      return reply.status(204).send(null);
    },
  );

  server.post(
    '/auth/forgot-password',
    {
      config: { isPublic: true, takesCredentials: true },
      schema: {
        summary: 'E-mail a reset code, if the address has an account',
        body: forgotPasswordSchema,
        response: { 202: z.object({}) },
      },
    },
    async (request, reply) => {
      await requestPasswordReset(dependencies, request.body.email);
      return reply.status(202).send({});
    },
  );
}
