import { isFinalState } from '@fleet/domain/trip-state';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { EmptyState } from '../../ui/empty-state';
import { closePanel } from '../trips/panel-navigation';
import { useTripQuery } from '../trips/trip-hooks';
import { EditorPlaceholder, LoadingEditor } from './editor-placeholder';
import { TripEditor } from './trip-editor';
import { toFormValues } from './trip-form-values';

export function EditTripPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currency } = useAccount().organisation;
  const tripQuery = useTripQuery(id);
  const trip = tripQuery.data;

  if (!trip) return <LoadingEditor title="Edit trip" query={tripQuery} />;
  const title = `Edit ${trip.ref}`;
  if (isFinalState(trip.state)) {
    return (
      <EditorPlaceholder title={title}>
        <EmptyState
          icon={Lock}
          title="This trip has ended"
          message="Its details can no longer be changed."
          action={{ label: 'Go back', variant: 'secondary', onPress: closePanel }}
        />
      </EditorPlaceholder>
    );
  }
  return (
    <TripEditor
      key={trip.id}
      title={title}
      trip={trip}
      initialValues={toFormValues(trip, currency)}
      notice={trip.driverName ? { title: `${trip.driverName} is told about any change.` } : undefined}
    />
  );
}
