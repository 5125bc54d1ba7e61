import {
  HEARTBEAT_INTERVAL_MS,
  serverMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
  type ClientMessage,
  type ServerMessage,
} from '@fleet/contract/realtime';
import { SECOND_MS } from '@fleet/domain/time';
import { noop } from 'es-toolkit';
import { getBackoffDelayMs } from '../api/backoff';
import { parseJson } from '../api/http-response';

/** A socket can stay half-open after a network change, so two missed heartbeats count as a disconnection. */
export const READ_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const BACKOFF_LIMITS = { firstDelayMs: 500, maxDelayMs: 15 * SECOND_MS };

export interface SocketClientOptions {
  createSocket: () => WebSocket;
  getAccessToken: () => Promise<string | undefined>;
  refreshAccessToken: (rejectedToken: string) => Promise<unknown>;
  onMessage: (message: ServerMessage) => void;
  onDisconnect: () => void;
}

export interface SocketClient {
  /** Opens a new socket, replacing the current one, and keeps reconnecting until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
}

export function createSocketClient(options: SocketClientOptions): SocketClient {
  let socket: WebSocket | undefined;
  let sentAccessToken: string | undefined;
  let failureCount = 0;
  // The connect timeout, the read timeout or the reconnect delay: only one applies at a time.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = sentAccessToken = undefined;
  }

  function scheduleReconnect(): void {
    disconnect();
    options.onDisconnect();
    failureCount += 1;
    restartTimer(connect, getBackoffDelayMs(failureCount, BACKOFF_LIMITS));
  }

  /** Sends the access token unless the socket already has it. Without one, a timeout or the server ends the socket. */
  async function authenticate(): Promise<void> {
    const authenticatingSocket = socket;
    const accessToken = await options.getAccessToken().catch(() => undefined);
    if (!accessToken || accessToken === sentAccessToken || socket !== authenticatingSocket) return;
    sentAccessToken = accessToken;
    socket?.send(JSON.stringify({ accessToken } satisfies ClientMessage));
  }

  function handleMessage(data: unknown): void {
    restartTimer(scheduleReconnect, READ_TIMEOUT_MS);
    const message = serverMessageSchema.safeParse(parseJson(String(data))).data;
    // A newer server can send a message that this version of the app does not know.
    if (!message) return;
    if (message.type === 'ready') failureCount = 0;
    if (message.type === 'heartbeat') void authenticate();
    options.onMessage(message);
  }

  function handleClose(code: number | undefined): void {
    // A refresh that fails either signs the user out or is repeated after the next rejection.
    if (code === UNAUTHENTICATED_CLOSE_CODE && sentAccessToken) options.refreshAccessToken(sentAccessToken).catch(noop);
    scheduleReconnect();
  }

  function connect(): void {
    disconnect();
    socket = options.createSocket();
    socket.onopen = () => void authenticate();
    socket.onmessage = (event) => handleMessage(event.data);
    socket.onclose = (event) => handleClose(event.code);
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  return { connect, disconnect };
}
