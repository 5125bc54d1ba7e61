import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLayoutSize } from '../../ui/layout-size';
import { closePanel } from '../map/close-panel';
import { TripDetailScene } from './trip-detail-scene';
import { TripDetailView } from './trip-detail-view';
import { TripStats } from './trip-stats';

export function TripDetailPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A phone's map has no room for the figures.
  const hasStats = useLayoutSize() === 'compact';
  return (
    <TripDetailView
      key={id}
      tripId={id}
      onBack={closePanel}
      renderSummary={(trip) => (
        <>
          <TripDetailScene trip={trip} />
          {hasStats && <TripStats trip={trip} />}
        </>
      )}
    />
  );
}
