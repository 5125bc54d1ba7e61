import type { Trip } from '@fleet/contract/trips';
import type { ProofKind } from '@fleet/domain/proof';
import type { ApiClient } from '../api/api-client';
import type { ServerClock } from '../api/server-clock';
import { runInTransaction } from '../database/transaction';
import type { Outbox } from '../outbox/outbox';
import type { OutboxItem, QueuedEventType, TripEventItem, TripReference } from '../outbox/outbox-item';
import { postTripEvent } from '../outbox/send-item';
import type { ImageSource, LocalFile, SignatureDrawing } from '../platform/files';
import type { HeadlessPlatform } from '../platform/headless-platform';
import type { Tracker } from '../tracking/tracker';
import type { Capture, ProofDrafts } from './proof-drafts';
import type { ShiftStore } from './shift-store';
import { canApplyEvent, type TripStep } from './trip-machine';

export interface TripActions {
  /** Needs a connection. */
  answerOffer: (trip: Trip, answer: 'accepted' | 'declined') => Promise<void>;
  /** Ignored unless `step` follows the trip's current state, so a repeated press records it once. */
  recordStep: (trip: Trip, step: Exclude<TripStep, 'delivered'>) => void;
  /** Queues the trip's proof draft and then the final event. */
  endTrip: (trip: Trip, type: 'delivered' | 'failed', note?: string) => Promise<void>;
  reportIssue: (reason: string) => void;
  /** Stores `file` in the trip's proof draft, with the current time and position. */
  addPhoto: (trip: TripReference, file: LocalFile, source: ImageSource) => void;
  /** Stores `drawing` in the trip's proof draft, with the current time and position. */
  setSignature: (trip: TripReference, drawing: SignatureDrawing) => void;
  /** Queues the drafts of trips that were cancelled or reassigned during capture. */
  submitAbandonedDrafts: () => Promise<void>;
}

interface TripActionsOptions {
  platform: Pick<HeadlessPlatform, 'createId' | 'database' | 'signatureEncoder'>;
  api: ApiClient;
  clock: ServerClock;
  shift: ShiftStore;
  outbox: Outbox;
  proofDrafts: ProofDrafts;
  tracker: Tracker;
}

export function createTripActions(options: TripActionsOptions): TripActions {
  const { platform, api, clock, shift, outbox, proofDrafts, tracker } = options;

  function getTimeAndPosition(): { at: string; lat?: number; lng?: number } {
    const fix = tracker.findRecentFix();
    return { at: clock.now().toISOString(), lat: fix?.lat, lng: fix?.lng };
  }

  function createEventItem({ id, ref }: Trip, type: QueuedEventType, note?: string): TripEventItem {
    return {
      kind: 'trip_event',
      id: platform.createId(),
      trip: { id, ref },
      fields: { type, note, ...getTimeAndPosition() },
    };
  }

  function createCapture(kind: ProofKind, source?: ImageSource): Capture {
    const fix = tracker.findRecentFix();
    const location = fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, isLocationMocked: fix.isMocked };
    return { id: platform.createId(), fields: { kind, source, capturedAt: clock.now().toISOString(), ...location } };
  }

  function canRecordEvent(trip: TripReference, type: QueuedEventType): boolean {
    const activeTrip = shift.findActiveTrip();
    return activeTrip?.id === trip.id && canApplyEvent(activeTrip.state, type);
  }

  /** Replaces the trip's draft with outbox items in one transaction. `finalItem` follows the proofs. */
  async function submitDraft(trip: TripReference, finalItem?: TripEventItem): Promise<void> {
    const { signature } = proofDrafts.getDraft(trip);
    const signatures = signature
      ? [{ ...signature, file: await platform.signatureEncoder.encode(signature.drawing) }]
      : [];

    // The draft is read again, because the camera can return a photo during the encoding.
    const { photos, recipientName } = proofDrafts.getDraft(trip);
    const items = [...photos, ...signatures].map(({ id, fields, file }): OutboxItem => ({
      kind: 'proof',
      id,
      trip: { id: trip.id, ref: trip.ref },
      file,
      fields: { ...fields, recipientName: recipientName.trim() || undefined },
    }));
    if (finalItem && canRecordEvent(trip, finalItem.fields.type)) items.push(finalItem);

    runInTransaction(platform.database, () => {
      outbox.enqueue(items);
      proofDrafts.deleteDraft(trip.id);
    });
  }

  return {
    async answerOffer(trip, answer) {
      shift.applyTrip(
        await postTripEvent(api, trip.id, { id: platform.createId(), type: answer, ...getTimeAndPosition() }),
      );
    },

    recordStep(trip, step) {
      if (canRecordEvent(trip, step)) outbox.enqueue([createEventItem(trip, step)]);
    },

    endTrip: (trip, type, note) => submitDraft(trip, createEventItem(trip, type, note)),

    reportIssue(reason) {
      const trip = shift.findActiveTrip();
      outbox.enqueue([
        trip ? createEventItem(trip, 'issue', reason) : { kind: 'issue', id: platform.createId(), fields: { reason } },
      ]);
    },

    addPhoto(trip, file, source) {
      const photo = { ...createCapture('photo', source), file };
      proofDrafts.updateDraft(trip, { photos: [...proofDrafts.getDraft(trip).photos, photo] });
    },

    setSignature(trip, drawing) {
      proofDrafts.updateDraft(trip, { signature: { ...createCapture('signature'), drawing } });
    },

    async submitAbandonedDrafts() {
      // Until the first response after sign-in it is unknown which trip is open.
      if (!shift.store.getState().shift) return;
      for (const draft of proofDrafts.store.getState().drafts) {
        if (draft.trip.id !== shift.findActiveTrip()?.id) await submitDraft(draft.trip);
      }
    },
  };
}
