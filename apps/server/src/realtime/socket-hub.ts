import type { ServerMessage } from '@fleet/contract/realtime';
import type { WebSocket } from 'ws';
import type { Actor } from '../actor.ts';
import type { PositionBatch } from './position-publisher.ts';
import type { Change } from './publish-change.ts';

export const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

export type HubSocket = Pick<WebSocket, 'bufferedAmount' | 'send' | 'close' | 'terminate'>;

export interface Subscription {
  socket: HubSocket;
  actor: Actor;
  tokenExpiresAt: Date;
}

/** The authenticated sockets of this process, and the rules for who receives an event. */
export interface SocketHub {
  /** Replaces the socket's previous subscription. */
  subscribe(subscription: Subscription): void;
  unsubscribe(socket: HubSocket): void;
  listSubscriptions(): Subscription[];
  sendToAll(message: ServerMessage): void;
  sendChange(change: Change): void;
  sendPositions(batch: PositionBatch): void;
}

/** Terminates a client that stopped reading, which bounds memory. It reconnects and refetches. */
export function sendMessage(sockets: Iterable<HubSocket>, message: ServerMessage): void {
  const frame = JSON.stringify(message);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(frame);
  }
}

const getMembersTopic = (orgId: string): string => `${orgId}/members`;
const getManagersTopic = (orgId: string): string => `${orgId}/managers`;
const getDriverTopic = (orgId: string, driverId: string): string => `${orgId}/drivers/${driverId}`;

function listActorTopics({ orgId, userId, role }: Actor): string[] {
  return [getMembersTopic(orgId), role === 'driver' ? getDriverTopic(orgId, userId) : getManagersTopic(orgId)];
}

function listChangeTopics({ orgId, resource, driverIds = [] }: Change): Set<string> {
  if (resource === 'organisation') return new Set([getMembersTopic(orgId)]);
  return new Set([getManagersTopic(orgId), ...driverIds.map((driverId) => getDriverTopic(orgId, driverId))]);
}

export function createSocketHub(): SocketHub {
  const subscriptionBySocket = new Map<HubSocket, Subscription>();
  const socketsByTopic = new Map<string, Set<HubSocket>>();

  function sendToTopic(topic: string, message: ServerMessage): void {
    const sockets = socketsByTopic.get(topic);
    if (sockets) sendMessage(sockets, message);
  }

  function unsubscribe(socket: HubSocket): void {
    const subscription = subscriptionBySocket.get(socket);
    if (!subscription) return;
    subscriptionBySocket.delete(socket);
    for (const topic of listActorTopics(subscription.actor)) {
      const sockets = socketsByTopic.get(topic);
      sockets?.delete(socket);
      if (sockets?.size === 0) socketsByTopic.delete(topic);
    }
  }

  return {
    subscribe(subscription) {
      const { socket, actor } = subscription;
      unsubscribe(socket);
      subscriptionBySocket.set(socket, subscription);
      for (const topic of listActorTopics(actor)) {
        socketsByTopic.set(topic, (socketsByTopic.get(topic) ?? new Set<HubSocket>()).add(socket));
      }
    },
    unsubscribe,
    listSubscriptions: () => [...subscriptionBySocket.values()],
    sendToAll: (message) => sendMessage(subscriptionBySocket.keys(), message),
    sendChange(change) {
      const { resource, ids } = change;
      for (const topic of listChangeTopics(change)) sendToTopic(topic, { type: 'changed', resource, ids });
    },
    sendPositions: ({ orgId, positions }) => sendToTopic(getManagersTopic(orgId), { type: 'positions', positions }),
  };
}
