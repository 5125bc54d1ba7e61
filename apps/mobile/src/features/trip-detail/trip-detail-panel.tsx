import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLayoutSize } from '../../ui/layout-size';
import { closePanel } from '../trips/panel-navigation';
import { TripDetailScene } from './trip-detail-scene';
import { TripDetailView } from './trip-detail-view';
import { TripStats } from './trip-stats';

export function TripDetailPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Only a wide map has room for the figures.
  const hasWideMap = useLayoutSize() === 'expanded';
  return (
    <TripDetailView
      key={id}
      tripId={id}
      onBack={closePanel}
      renderSummary={(trip) => (
        <>
          <TripDetailScene trip={trip} hasStats={hasWideMap} />
          {!hasWideMap && <TripStats trip={trip} />}
        </>
      )}
    />
  );
}
