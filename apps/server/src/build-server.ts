import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { SERVER_TIME_HEADER } from '@fleet/contract/common';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.ts';
import { createAuthenticator } from './features/auth/authenticator.ts';
import { registerAuthorization } from './http/authorization.ts';
import { registerConnectionShutdown } from './http/connection-shutdown.ts';
import { handleError, handleUnknownRoute } from './http/error-handler.ts';
import { registerOpenApi } from './http/openapi.ts';
import { registerRateLimits } from './http/rate-limits.ts';
import type { Server } from './http/server.ts';
import { registerRoutes } from './routes.ts';

const MAX_SOCKET_MESSAGE_BYTES = 4096;

/** Registers hooks that run before authorization. */
export type ServerExtension = (server: Server) => Promise<void>;

export async function buildServer(dependencies: Dependencies, extension?: ServerExtension): Promise<Server> {
  const { config, clock } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance,
    trustProxy: config.TRUST_PROXY ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime());
    done();
  });

  await extension?.(server);
  await server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await server.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  registerConnectionShutdown(server);
  registerAuthorization(server, createAuthenticator(dependencies));
  await registerRateLimits(server);
  await registerOpenApi(server);
  registerRoutes(server, dependencies);
  return server;
}
