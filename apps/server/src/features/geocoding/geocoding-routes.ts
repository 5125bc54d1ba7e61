import { createPageSchema } from '@fleet/contract/common';
import { geocodeQuerySchema, geocodeResultSchema } from '@fleet/contract/geocoding';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { searchAddresses } from './geocoding-service.ts';

export function registerGeocodingRoutes(server: Server, dependencies: Dependencies): void {
  // Fastify logs an error from this hook and keeps serving; the next search then retries.
  server.addHook('onListen', async () => dependencies.geocoder.prepare?.());

  server.get(
    '/geocode',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Search saved addresses, coordinates, street addresses and localities',
        querystring: geocodeQuerySchema,
        response: { 200: createPageSchema(geocodeResultSchema) },
      },
    },
    (request) => searchAddresses(dependencies, request.actor, request.query.query),
  );
}
