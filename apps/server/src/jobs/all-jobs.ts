import { AUTH_JOBS } from '../features/auth/auth-jobs.ts';
import { DISPATCH_JOBS } from '../features/dispatch/dispatch-jobs.ts';
import { DOCUMENT_JOBS } from '../features/documents/document-jobs.ts';
import { DRIVER_JOBS } from '../features/drivers/driver-jobs.ts';
import { ORGANISATION_JOBS } from '../features/organisations/organisation-jobs.ts';
import { PING_JOBS } from '../features/pings/ping-jobs.ts';
import { PUSH_JOBS } from '../features/push/push-jobs.ts';
import { TRIP_JOBS } from '../features/trips/trip-jobs.ts';
import { UPLOAD_JOBS } from '../features/uploads/upload-jobs.ts';
import type { Job } from './job.ts';

export const ALL_JOBS: Job[] = [
  ...AUTH_JOBS,
  ...DISPATCH_JOBS,
  ...DOCUMENT_JOBS,
  ...DRIVER_JOBS,
  ...ORGANISATION_JOBS,
  ...PING_JOBS,
  ...PUSH_JOBS,
  ...TRIP_JOBS,
  ...UPLOAD_JOBS,
];
