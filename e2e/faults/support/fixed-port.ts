import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

/** A port below the ephemeral range, so that no outgoing connection takes it while its server is down. */
export function getFixedPort(): Promise<number> {
  return getPort({ port: portNumbers(randomInt(MIN_PORT, MAX_PORT - 100), MAX_PORT) });
}
