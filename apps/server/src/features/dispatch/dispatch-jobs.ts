import { defineJob, type Job } from '../../jobs/job.ts';
import { EXPIRE_OFFER_QUEUE, expireOffer } from './offer-service.ts';

export const DISPATCH_JOBS: Job[] = [defineJob(EXPIRE_OFFER_QUEUE, expireOffer)];
