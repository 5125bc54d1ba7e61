import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useDriverServices } from '../../driver/driver-hooks';
import { useDocumentDraftStorage } from '../documents/use-document-draft-storage';

/** When the app starts on Home, reopens the stored trip and its proof draft, or else the document draft. */
export function useResumeOnLaunch(): void {
  const { shift, proofDrafts } = useDriverServices();
  const documentDrafts = useDocumentDraftStorage();
  // The imported `router` throws in an effect of the app's first render.
  const router = useRouter();
  const isFocused = useIsFocused();
  const hasRunRef = useRef(false);

  useEffect(() => {
    if (hasRunRef.current) return;
    hasRunRef.current = true;
    if (!isFocused) return;

    const trip = shift.findActiveTrip();
    if (trip) {
      router.push('/driver/trip');
      if (proofDrafts.store.getState().drafts.some((draft) => draft.trip.id === trip.id)) router.push('/driver/proof');
    } else if (documentDrafts.findDraft()) {
      router.navigate('/driver/documents');
    }
  }, [shift, proofDrafts, documentDrafts, router, isFocused]);
}
