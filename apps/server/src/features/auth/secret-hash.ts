import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const unmatchableHash = await hash(randomUUID());

/** Hashes a password or a one-time code with argon2id. Keyboards differ in how they compose accented letters. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes the same time without a `secretHash`, so that the response time does not reveal which addresses exist. */
export function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  return verify(secretHash ?? unmatchableHash, secret.normalize('NFKC'));
}
