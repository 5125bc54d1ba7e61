import type { Trip, TripDetail } from '@fleet/contract/trips';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi } from '../../session/session-hooks';
import { useShareDownload } from '../../session/use-share-download';
import { useTripMutation } from '../trips/trip-hooks';

/** The input is the trip's id. A trip that already has a link keeps it. */
export function useCreateTrackingLinkMutation(): UseMutationResult<TripDetail, Error, string> {
  const api = useApi();
  return useTripMutation((id) => unwrap(api.POST('/trips/{id}/tracking-link', { params: { path: { id } } })));
}

/** The input is the trip's id. */
export function useRevokeTrackingLinkMutation(): UseMutationResult<TripDetail, Error, string> {
  const api = useApi();
  return useTripMutation((id) => unwrap(api.DELETE('/trips/{id}/tracking-link', { params: { path: { id } } })));
}

export function useShareReceiptMutation(): UseMutationResult<void, Error, Trip> {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: ({ id, ref }) =>
      shareDownload({ path: `/trips/${id}/receipt`, fileName: `receipt-${ref}.pdf`, mimeType: 'application/pdf' }),
  });
}
