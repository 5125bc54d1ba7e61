import type { FastifyError } from 'fastify';

// Socket errors, then the SQLSTATE values for a connection exception, too many connections and a server shutdown.
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08\w{3}|53300|57P0[1-3])$/;

// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True when the connection failed or the pool had none free in time, so that a later retry can succeed. */
export function isDatabaseUnavailable({ code, message }: FastifyError): boolean {
  return CONNECTION_ERROR_CODE_PATTERN.test(code) || CONNECTION_ERROR_MESSAGE_PATTERN.test(message);
}
