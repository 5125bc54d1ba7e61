import type { Role } from '@fleet/domain/roles';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Actor } from '../actor.ts';

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The roles that may call the route. A route with neither `roles` nor `isPublic` rejects everyone. */
    roles?: readonly Role[];
    isPublic?: boolean;
    /** Saves a query per request. The route serves a revoked session for up to 4 s, and a cache miss waits 10 ms. */
    allowsCachedActor?: boolean;
    /** Applies the lower rate limit for public routes that take a password, a code or an e-mail address. */
    takesCredentials?: boolean;
  }

  interface FastifyRequest {
    /** Set on every route that is not public. */
    actor: Actor;
  }
}
