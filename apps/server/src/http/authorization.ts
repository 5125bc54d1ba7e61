import { ApplicationError } from '../application-error.ts';
import type { Authenticator } from '../features/auth/authenticator.ts';
import type { Server } from './server.ts';

export function registerAuthorization(server: Server, authenticator: Authenticator): void {
  server.decorateRequest('actor');

  server.addHook('onRequest', async (request) => {
    const { isPublic, roles = [], allowsCachedActor } = request.routeOptions.config;
    if (isPublic || request.is404) return;

    const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const actor = allowsCachedActor
      ? (authenticator.findCachedActor(accessToken) ?? (await authenticator.authenticateInBatch(accessToken)))
      : await authenticator.authenticate(accessToken);
    if (!actor) throw new ApplicationError('unauthenticated', 'access token is missing, invalid or expired');
    if (!roles.includes(actor.role)) {
      throw new ApplicationError('forbidden', `role=${actor.role} is not one of roles=${roles.join(',')}`);
    }
    request.actor = actor;
  });
}
