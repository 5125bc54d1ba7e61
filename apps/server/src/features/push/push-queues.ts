import { recordReferenceSchema } from '@fleet/contract/alerts';
import { z } from 'zod';
import type { Queue } from '../../jobs/job-queue.ts';

const pushPayloadSchema = recordReferenceSchema.extend({
  orgId: z.string(),
  /** Resolved to tokens when the job runs, so that a token that another user has registered since is omitted. */
  userIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  offerExpiresAt: z.string().optional(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const receiptPayloadSchema = z.object({ tickets: z.array(z.object({ ticketId: z.string(), token: z.string() })) });
export type ReceiptPayload = z.infer<typeof receiptPayloadSchema>;

export const SEND_PUSH_QUEUE: Queue<PushPayload> = { name: 'send-push', payloadSchema: pushPayloadSchema };

export const CHECK_PUSH_RECEIPTS_QUEUE: Queue<ReceiptPayload> = {
  name: 'check-push-receipts',
  payloadSchema: receiptPayloadSchema,
};
