import type { Job } from '../../jobs/job.ts';

export const DRIVER_JOBS: Job[] = [];
