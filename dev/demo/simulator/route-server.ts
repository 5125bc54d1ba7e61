import cors from '@fastify/cors';
import Fastify from 'fastify';
import { z } from 'zod';
import type { RoadNetwork } from '../road-network.ts';

const pointSchema = z.object({ lat: z.number(), lng: z.number() });
const routeRequestSchema = z.object({ from: pointSchema, to: pointSchema });

/** Serves street routes on loopback, for the preview's fake GPS. Resolves to the URL that takes the POST requests. */
export async function startRouteServer(roadNetwork: RoadNetwork): Promise<string> {
  const server = Fastify();
  await server.register(cors);
  server.post('/', ({ body }) => {
    const { from, to } = routeRequestSchema.parse(body);
    return roadNetwork.getRoute(from, to);
  });
  return server.listen({ host: '127.0.0.1', port: 0 });
}
