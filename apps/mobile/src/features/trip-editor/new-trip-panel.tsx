import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { useNow } from '../../session/use-now';
import { useTripPathQuery, useTripQuery } from '../trips/trip-hooks';
import { LoadingEditor } from './editor-placeholder';
import { getGoodsStop, getNewTripValues } from './initial-values';
import { TripEditor } from './trip-editor';

/** An empty trip, a copy of `duplicateOf`, or another attempt at `retryOf`. */
export function NewTripPanel(): ReactElement {
  const { retryOf, duplicateOf } = useLocalSearchParams<{ retryOf?: string; duplicateOf?: string }>();
  const { currency } = useAccount().organisation;
  const now = useNow();
  const sourceTripId = retryOf ?? duplicateOf;
  const sourceQuery = useTripQuery(sourceTripId);
  const pathQuery = useTripPathQuery(retryOf);
  const sourceTrip = sourceQuery.data;
  const title = retryOf ? 'Try again' : 'New trip';

  if (sourceTripId && !sourceTrip) return <LoadingEditor title={title} query={sourceQuery} />;
  if (retryOf && !pathQuery.data) return <LoadingEditor title={title} query={pathQuery} />;

  const values = getNewTripValues(sourceTrip, currency, now);
  if (!retryOf || !sourceTrip) {
    const notice = sourceTrip && { title: `Copied from ${sourceTrip.ref}`, message: 'The pickup window is new.' };
    return <TripEditor key={sourceTripId} title={title} initialValues={values} notice={notice} />;
  }
  return (
    <TripEditor
      key={sourceTripId}
      title={title}
      initialValues={{ ...values, pickup: getGoodsStop(sourceTrip, pathQuery.data?.points ?? []) }}
      previousTripId={sourceTrip.id}
      notice={{ title: `Follows ${sourceTrip.ref}`, message: 'The pickup is where the goods were last.' }}
    />
  );
}
