import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        // Logs the route pattern, not the URL: URLs contain link signatures, tracking tokens and search text.
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url, ip: request.ip }),
      },
      // PostgreSQL errors repeat row values in `detail`, and pg attaches its client to connection errors.
      redact: { paths: ['err.detail', 'err.client'], remove: true },
    },
    destination,
  );
}
