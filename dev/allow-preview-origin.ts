import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@fleet/contract/common';
import type { Server } from '@fleet/server/http/server';

/** The browser preview is on another origin than the API. Phones need no CORS, so the production server has none. */
export async function allowPreviewOrigin(server: Server): Promise<void> {
  await server.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after', 'content-disposition'],
    maxAge: 7200,
  });
}
