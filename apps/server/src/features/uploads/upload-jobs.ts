import { defineScheduledJob, type Job } from '../../jobs/job.ts';
import { deleteOrphanUploads } from './upload-cleanup-service.ts';

export const UPLOAD_JOBS: Job[] = [defineScheduledJob('delete-orphan-uploads', '40 3 * * *', deleteOrphanUploads)];
