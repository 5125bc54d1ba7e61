import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@fleet/domain/time';
import type { FastifyRequest } from 'fastify';
import { ApplicationError } from '../application-error.ts';
import type { Server } from './server.ts';

// Each server process counts on its own. The limits on guessing one account's password or code are in the database.
export const MAX_REQUESTS_PER_MINUTE = 6000;
export const MAX_CREDENTIAL_REQUESTS_PER_MINUTE = 200;

/** Register it after the authorization hook, which sets `request.actor`. */
export async function registerRateLimits(server: Server): Promise<void> {
  await server.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const limitByUser = server.createRateLimit({
    max: MAX_REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.actor.userId,
  });
  const limitByAddress = server.createRateLimit({ max: MAX_REQUESTS_PER_MINUTE });
  const limitCredentialsByAddress = server.createRateLimit({ max: MAX_CREDENTIAL_REQUESTS_PER_MINUTE });

  function selectLimiter(request: FastifyRequest): typeof limitByUser {
    const { roles, takesCredentials } = request.routeOptions.config;
    if (takesCredentials) return limitCredentialsByAddress;
    return roles ? limitByUser : limitByAddress;
  }

  server.addHook('onRequest', async (request) => {
    const limit = await selectLimiter(request)(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApplicationError('rate_limited', `more than max=${limit.max} requests in one minute`, {
        retryAfterSeconds: limit.ttlInSeconds,
      });
    }
  });

  // A successful sign-in is not counted, so a whole depot can sign in from one network address.
  server.addHook('onResponse', async (request, reply) => {
    if (request.routeOptions.config.takesCredentials && reply.statusCode === 200) {
      await limitCredentialsByAddress(request, { refund: true });
    }
  });
}
