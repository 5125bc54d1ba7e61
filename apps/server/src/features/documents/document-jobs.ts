import { defineScheduledJob, type Job } from '../../jobs/job.ts';
import { raiseDocumentExpiryAlerts } from './document-expiry-service.ts';

// Every time zone's midnight falls on a quarter of an hour.
export const DOCUMENT_JOBS: Job[] = [
  defineScheduledJob('raise-document-expiry-alerts', '*/15 * * * *', raiseDocumentExpiryAlerts),
];
