import { hash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import { chunk } from 'es-toolkit';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hasOrganisations } from './organisation-queries.ts';
import { deleteSetupCode, insertSetupCode } from './setup-code-queries.ts';

const SETUP_CODE_LIFETIME_MS = 7 * DAY_MS;
const SETUP_CODE_BYTE_COUNT = 8;

/** Ignores case and separators. The code has 64 random bits, so it needs no slow hash. */
function hashSetupCode(setupCode: string): string {
  return hash('sha256', setupCode.replace(/[\s-]/g, '').toUpperCase());
}

/** Resolves to a single-use code such as `4F0A-91C2-7BD3-E658`. */
export async function createSetupCode({ database, clock }: Dependencies): Promise<string> {
  const byteGroups = chunk([...randomBytes(SETUP_CODE_BYTE_COUNT)], 2);
  const setupCode = byteGroups.map((bytes) => Buffer.from(bytes).toString('hex').toUpperCase()).join('-');
  await insertSetupCode(database, hashSetupCode(setupCode), addMilliseconds(clock.now(), SETUP_CODE_LIFETIME_MS));
  return setupCode;
}

/** Resolves to `undefined` once an organisation exists. */
export async function createFirstSetupCode(dependencies: Dependencies): Promise<string | undefined> {
  return (await hasOrganisations(dependencies.database)) ? undefined : createSetupCode(dependencies);
}

/** The code stays usable when `transaction` rolls back. */
export async function consumeSetupCode(transaction: Transaction, setupCode: string, now: Date): Promise<void> {
  if (!(await deleteSetupCode(transaction, hashSetupCode(setupCode), now))) {
    throw new ApplicationError('invalid_setup_code', 'setupCode is incorrect, expired or used');
  }
}
