import { defineJob, defineScheduledJob, type Job } from '../../jobs/job.ts';
import { RESET_EMAIL_QUEUE, sendResetEmail } from './password-reset-service.ts';
import { deleteExpiredCredentials } from './session-service.ts';

export const AUTH_JOBS: Job[] = [
  defineJob(RESET_EMAIL_QUEUE, sendResetEmail),
  defineScheduledJob('delete-expired-credentials', '17 * * * *', deleteExpiredCredentials),
];
