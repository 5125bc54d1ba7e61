import swagger from '@fastify/swagger';
import { errorSchema } from '@fleet/contract/errors';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { Server } from './server.ts';

export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fleet Dispatch Manager API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, route, ...context }) => {
      const security = route.config?.isPublic ? [] : [{ accessToken: [] }];
      const response = Object.assign({ default: errorSchema }, schema.response);
      return jsonSchemaTransform({ ...context, route, schema: { ...schema, security, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });

  server.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, () => server.swagger());
}
