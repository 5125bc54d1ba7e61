import { defineScheduledJob, type Job } from '../../jobs/job.ts';
import { raiseStaleLocationAlerts } from './stale-location-service.ts';

export const DRIVER_JOBS: Job[] = [
  defineScheduledJob('raise-stale-location-alerts', '* * * * *', raiseStaleLocationAlerts),
];
