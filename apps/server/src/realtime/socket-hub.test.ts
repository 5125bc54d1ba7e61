import type { Role } from '@fleet/domain/roles';
import { expect, it } from 'vitest';
import { createSocketHub, MAX_BUFFERED_BYTES, type SocketHub } from './socket-hub.ts';

const POSITION_BATCH = { orgId: 'north-haul', positions: [] };

function subscribeFakeSocket(hub: SocketHub, role: Role, bufferedAmount = 0) {
  const frames: unknown[] = [];
  const socket = {
    frames,
    bufferedAmount,
    isTerminated: false,
    send: (frame: unknown) => void frames.push(frame),
    close: () => undefined,
    terminate() {
      socket.isTerminated = true;
    },
  };
  const actor = { orgId: POSITION_BATCH.orgId, userId: role, sessionId: role, role };
  hub.subscribe({ socket, actor, tokenExpiresAt: new Date(0) });
  return socket;
}

it('withholds positions from drivers', () => {
  const hub = createSocketHub();
  const socket = subscribeFakeSocket(hub, 'driver');

  hub.sendPositions(POSITION_BATCH);

  expect(socket.frames).toEqual([]);
});

it('terminates a client that stopped reading and serves the others', () => {
  const hub = createSocketHub();
  const stalledSocket = subscribeFakeSocket(hub, 'manager', MAX_BUFFERED_BYTES + 1);
  const readingSocket = subscribeFakeSocket(hub, 'admin');

  hub.sendPositions(POSITION_BATCH);

  expect(stalledSocket).toMatchObject({ isTerminated: true, frames: [] });
  expect(readingSocket).toMatchObject({ isTerminated: false, frames: ['{"type":"positions","positions":[]}'] });
});

it('sends nothing to a socket that has unsubscribed', () => {
  const hub = createSocketHub();
  const socket = subscribeFakeSocket(hub, 'manager');
  hub.unsubscribe(socket);

  hub.sendPositions(POSITION_BATCH);

  expect(socket.frames).toEqual([]);
});
