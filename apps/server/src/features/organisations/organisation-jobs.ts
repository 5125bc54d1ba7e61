import { defineJob, type Job } from '../../jobs/job.ts';
import { FILE_REMOVAL_QUEUE, removeOrganisationFiles } from './file-removal-service.ts';

export const ORGANISATION_JOBS: Job[] = [defineJob(FILE_REMOVAL_QUEUE, removeOrganisationFiles)];
