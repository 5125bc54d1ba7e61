import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';

/** Call it before the server is built. The map then fills with every route, keyed like `GET /trips/:id`. */
export function recordRouteTable(): Map<string, RouteOptions> {
  const routeByName = new Map<string, RouteOptions>();
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', (route) => {
      // Fastify derives a HEAD route from each GET route, with the same hooks and configuration.
      if (route.method !== 'HEAD') routeByName.set(`${String(route.method)} ${route.url}`, route);
    });
  });
  return routeByName;
}
