import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { useIsPanelWide } from '../trips/panel-layout';
import { closePanel } from '../trips/panel-navigation';
import { TripDetailScene } from './trip-detail-scene';
import { TripDetailView } from './trip-detail-view';
import { TripStats } from './trip-stats';

export function TripDetailPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isTextLarge = useIsTextLarge();
  const isWide = useIsPanelWide();
  const layoutSize = useLayoutSize();
  const narrowLayout = layoutSize === 'compact' ? 'short' : 'tall';
  // On a narrow map, or with large text, the figures would cover the stops.
  const hasStatsOnMap = (layoutSize === 'expanded' || isWide) && !isTextLarge;
  return (
    <TripDetailView
      key={id}
      tripId={id}
      onBack={closePanel}
      layout={isWide ? 'wide' : narrowLayout}
      renderSummary={(trip) => (
        <>
          <TripDetailScene trip={trip} hasStats={hasStatsOnMap} />
          {!hasStatsOnMap && <TripStats trip={trip} />}
        </>
      )}
    />
  );
}
