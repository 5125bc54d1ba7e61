import { defineJob, defineScheduledJob, type Job } from '../../jobs/job.ts';
import { DELETE_LOCATION_HISTORY_QUEUE, deleteExpiredPings, deleteLocationHistory } from './ping-deletion-service.ts';

export const PING_JOBS: Job[] = [
  defineJob(DELETE_LOCATION_HISTORY_QUEUE, deleteLocationHistory),
  defineScheduledJob('delete-expired-pings', '20 * * * *', deleteExpiredPings),
];
