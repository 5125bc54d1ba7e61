import { SECOND_MS } from '@fleet/domain/time';
import { createApiClient, type Credentials } from '../api/api-client';
import type { ServerClock } from '../api/server-clock';
import type { Transport } from '../api/transport';
import { createOutbox, type Outbox } from '../outbox/outbox';
import { createRetryWorker } from '../outbox/retry-worker';
import { sendItem } from '../outbox/send-item';
import type { HeadlessPlatform } from '../platform/headless-platform';
import { createPingQueue, type PingQueue } from '../tracking/ping-queue';
import { createPingRecorder } from '../tracking/ping-recorder';
import { createTracker, type Tracker } from '../tracking/tracker';
import { createProofDrafts, type ProofDrafts } from './proof-drafts';
import { createShiftStore, type ShiftStore } from './shift-store';
import { createTripActions, type TripActions } from './trip-actions';

/** Shorter than the 15 s after which Android ends a background task. */
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** One driver's local state. Every request that it sends carries that driver's token, or is not sent. */
export interface DriverServices {
  shift: ShiftStore;
  outbox: Outbox;
  pingQueue: PingQueue;
  tracker: Tracker;
  proofDrafts: ProofDrafts;
  tripActions: TripActions;
  /** Sends everything that is queued, ignoring any backoff. Resolves with whether nothing is left waiting. */
  sendQueued: () => Promise<boolean>;
  /** Like `sendQueued`, but skips a queue that is being sent or is backing off. */
  sendQueuedIfDue: () => Promise<void>;
}

interface DriverServicesOptions {
  platform: HeadlessPlatform;
  clock: ServerClock;
  transport: Transport;
  credentials: Credentials;
  driverId: string;
}

export function createDriverServices(options: DriverServicesOptions): DriverServices {
  const { platform, clock, transport, credentials, driverId } = options;
  const { database } = platform;
  const api = createApiClient({ platform, transport, credentials, timeoutMs: REQUEST_TIMEOUT_MS });

  const outbox = createOutbox({ platform, ownerId: driverId, sendItem: (item) => sendItem(api, item, shift) });
  const shift: ShiftStore = createShiftStore({
    database,
    api,
    driverId,
    listOutboxEntries: () => outbox.store.getState().entries,
  });
  const pingQueue = createPingQueue(database, api, driverId);
  const tracker = createTracker({ platform, clock, shift, recordPing: createPingRecorder(shift, pingQueue) });
  const proofDrafts = createProofDrafts(database, driverId);
  const tripActions = createTripActions({ platform, api, clock, shift, outbox, proofDrafts, tracker });
  const workers = [createRetryWorker(tripActions.submitAbandonedDrafts), outbox.sender, pingQueue.sender];

  shift.store.subscribe((state, previousState) => {
    if (state.shift?.shiftStartedAt !== previousState.shift?.shiftStartedAt) void tracker.reconcile();
  });

  return {
    shift,
    outbox,
    pingQueue,
    tracker,
    proofDrafts,
    tripActions,

    async sendQueued() {
      const results = await Promise.all(workers.map((worker) => worker.run()));
      return results.every(Boolean);
    },

    async sendQueuedIfDue() {
      await Promise.all(workers.map((worker) => worker.runIfDue()));
    },
  };
}
