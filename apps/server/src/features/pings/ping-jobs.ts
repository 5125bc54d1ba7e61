import { defineScheduledJob, type Job } from '../../jobs/job.ts';
import { deleteExpiredPings } from './ping-service.ts';

export const PING_JOBS: Job[] = [defineScheduledJob('delete-expired-pings', '20 * * * *', deleteExpiredPings)];
