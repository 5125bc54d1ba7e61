import type { Job } from './job.ts';

export const ALL_JOBS: Job[] = [];
