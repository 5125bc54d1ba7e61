import { listMissingProofKinds, type ProofKind, type ProofRequirement } from '@fleet/domain/proof';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readJsonColumn } from '../database/json-row';
import { localFileSchema, proofFieldsSchema, tripReferenceSchema, type TripReference } from '../outbox/outbox-item';
import type { LocalDatabase } from '../platform/storage';

const captureSchema = z.object({ id: z.string(), fields: proofFieldsSchema });
export type Capture = z.infer<typeof captureSchema>;

const drawingSchema = z.object({ pathData: z.string(), width: z.number(), height: z.number() });

const proofDraftSchema = z.object({
  trip: tripReferenceSchema,
  recipientName: z.string(),
  photos: z.array(captureSchema.extend({ file: localFileSchema })),
  signature: captureSchema.extend({ drawing: drawingSchema }).nullable(),
});
export type ProofDraft = z.infer<typeof proofDraftSchema>;

/** Proof that has been captured and not yet queued. Every change is persisted: Android can kill the app at any time. */
export interface ProofDrafts {
  store: StoreApi<{ drafts: ProofDraft[] }>;
  getDraft: (trip: TripReference) => ProofDraft;
  updateDraft: (trip: TripReference, changes: Partial<ProofDraft>) => void;
  deleteDraft: (tripId: string) => void;
}

export function selectDraft(drafts: ProofDraft[], { id, ref }: TripReference): ProofDraft {
  const emptyDraft = { trip: { id, ref }, recipientName: '', photos: [], signature: null };
  return drafts.find(({ trip }) => trip.id === id) ?? emptyDraft;
}

export function listMissingKinds(draft: ProofDraft, requirement: ProofRequirement): ProofKind[] {
  const captures = draft.signature ? [...draft.photos, draft.signature] : draft.photos;
  return listMissingProofKinds(
    requirement,
    captures.map(({ fields }) => fields.kind),
  );
}

export function createProofDrafts(database: LocalDatabase, ownerId: string): ProofDrafts {
  function readDrafts(): { drafts: ProofDraft[] } {
    const rows = database.query('SELECT json FROM proof_drafts WHERE owner_id = ?', [ownerId]);
    return { drafts: rows.map((row) => readJsonColumn<ProofDraft>(row)) };
  }

  const store = createStore(readDrafts);

  function getDraft(trip: TripReference): ProofDraft {
    return selectDraft(store.getState().drafts, trip);
  }

  return {
    store,
    getDraft,

    updateDraft(trip, changes) {
      const json = JSON.stringify(proofDraftSchema.parse({ ...getDraft(trip), ...changes }));
      database.query('REPLACE INTO proof_drafts (owner_id, trip_id, json) VALUES (?, ?, ?)', [ownerId, trip.id, json]);
      store.setState(readDrafts());
    },

    deleteDraft(tripId) {
      database.query('DELETE FROM proof_drafts WHERE owner_id = ? AND trip_id = ?', [ownerId, tripId]);
      store.setState(readDrafts());
    },
  };
}
