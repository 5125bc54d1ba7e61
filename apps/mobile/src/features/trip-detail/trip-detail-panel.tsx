import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { closePanel } from '../trips/panel-navigation';
import { TripDetailScene } from './trip-detail-scene';
import { TripDetailView } from './trip-detail-view';
import { TripStats } from './trip-stats';

export function TripDetailPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isTextLarge = useIsTextLarge();
  const layoutSize = useLayoutSize();
  // On a narrow map, or with large text, the figures would cover the stops.
  const hasStatsOnMap = layoutSize === 'expanded' && !isTextLarge;
  return (
    <TripDetailView
      key={id}
      tripId={id}
      onBack={closePanel}
      prefersProofFirst={layoutSize === 'compact'}
      renderSummary={(trip) => (
        <>
          <TripDetailScene trip={trip} hasStats={hasStatsOnMap} />
          {!hasStatsOnMap && <TripStats trip={trip} />}
        </>
      )}
    />
  );
}
