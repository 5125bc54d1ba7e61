import { defineScheduledJob, type Job } from '../../jobs/job.ts';
import { raiseLateTripAlerts } from './late-trip-service.ts';

export const TRIP_JOBS: Job[] = [defineScheduledJob('check-late-trips', '* * * * *', raiseLateTripAlerts)];
