// The socket of a stopped server fails with ECONNREFUSED or ENOENT, and its host name with ENOTFOUND or EAI_AGAIN.
const CONNECTING_SYSTEM_CALLS = ['connect', 'getaddrinfo'];

const SOCKET_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH)$/;

// A connection exception, insufficient resources (disk, memory, connections), a server that is stopping or starting,
// a read-only standby during a failover, a transaction that was idle for too long, and a deadlock.
const SQLSTATE_PATTERN = /^(08\w{3}|53\w{3}|57P0[1-3]|25006|25P03|40P01)$/;

// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True when the database failed for a reason outside the request, so that a later retry can succeed. */
export function isDatabaseUnavailable({ code = '', syscall = '', message }: NodeJS.ErrnoException): boolean {
  return (
    CONNECTING_SYSTEM_CALLS.includes(syscall) ||
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    SQLSTATE_PATTERN.test(code) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(message)
  );
}
