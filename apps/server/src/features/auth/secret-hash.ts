import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { createBoundedQueue } from '../../bounded-queue.ts';

const unmatchableHash = await hash(randomUUID());

// Without it, a burst of sign-ins would occupy the pool threads that verify every other request's token.
const hashQueue = createBoundedQueue({ name: 'hash', concurrency: 2, maxQueuedCount: 500 });

/** Hashes a password or a one-time code with argon2id. Keyboards differ in how they compose accented letters. */
export function hashSecret(secret: string): Promise<string> {
  return hashQueue.run(() => hash(secret.normalize('NFKC')));
}

/** Takes the same time without a `secretHash`, so that the response time does not reveal which addresses exist. */
export function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  return hashQueue.run(() => verify(secretHash ?? unmatchableHash, secret.normalize('NFKC')));
}
