import { defineJob, type Job } from '../../jobs/job.ts';
import {
  DELETE_RECORDS_QUEUE,
  deleteOrganisationRecords,
  REMOVE_FILES_QUEUE,
  removeOrganisationFiles,
} from './organisation-deletion-service.ts';

export const ORGANISATION_JOBS: Job[] = [
  defineJob(DELETE_RECORDS_QUEUE, deleteOrganisationRecords),
  defineJob(REMOVE_FILES_QUEUE, removeOrganisationFiles),
];
