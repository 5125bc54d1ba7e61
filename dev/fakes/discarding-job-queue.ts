import { PgBoss } from 'pg-boss';

/** Discards every job. It is never started, so it opens no connection. */
export class DiscardingJobQueue extends PgBoss {
  override send(): Promise<null> {
    return Promise.resolve(null);
  }
}
