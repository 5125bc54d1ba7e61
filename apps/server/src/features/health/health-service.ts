import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { pingDatabase } from './health-queries.ts';

export async function checkHealth({ database }: Dependencies): Promise<{ status: 'ok' }> {
  try {
    await pingDatabase(database);
    return { status: 'ok' };
  } catch (cause) {
    throw new ApplicationError('service_unavailable', 'database is unreachable', { cause, retryAfterSeconds: 5 });
  }
}
