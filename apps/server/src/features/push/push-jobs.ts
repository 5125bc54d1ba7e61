import { defineJob, type Job } from '../../jobs/job.ts';
import { checkPushReceipts, sendPush } from './push-delivery-service.ts';
import { CHECK_PUSH_RECEIPTS_QUEUE, SEND_PUSH_QUEUE } from './push-queues.ts';

export const PUSH_JOBS: Job[] = [
  defineJob(SEND_PUSH_QUEUE, sendPush),
  defineJob(CHECK_PUSH_RECEIPTS_QUEUE, checkPushReceipts),
];
