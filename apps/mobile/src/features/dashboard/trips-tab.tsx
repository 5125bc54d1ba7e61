import { SECOND_MS } from '@fleet/domain/time';
import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../format/text';
import { usePositionSnapshot } from '../../realtime/position-hooks';
import { useIsOnline } from '../../realtime/use-is-online';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { useContentInsets } from '../../ui/insets';
import { LiveList } from '../../ui/live-list';
import { useRefreshProps } from '../../ui/refresh-props';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { spacing } from '../../ui/tokens';
import { QueryErrorBanner, QueryErrorState } from '../query-errors/query-error';
import { useCurrentTripsQuery, useTripListQuery } from '../trips/trip-hooks';
import { sortByUrgency } from '../trips/trip-urgency';
import { NoTripsState } from './no-trips-state';
import { listBoardItems, type BoardItem, type BoardSection } from './trip-board';
import { ActiveTripRow, RecentTripRow, UnassignedTripRow } from './trip-rows';

const TIMING_INTERVAL_MS = 5 * SECOND_MS;
const RECENT_TRIP_COUNT = 20;

function BoardHeader({ section, tripCount }: { section: BoardSection; tripCount: number }): ReactElement {
  const isOnline = useIsOnline();
  if (section === 'active') return <SectionHeader title={`Active · ${formatNumber(tripCount)}`} />;
  if (section === 'recent') {
    return <SectionHeader title="Recent" action={{ label: 'All trips', onPress: () => router.navigate('/trips') }} />;
  }
  return (
    <SectionHeader
      title={`Unassigned · ${formatNumber(tripCount)}`}
      action={{
        label: 'Dispatch all',
        icon: Zap,
        isDisabled: !isOnline,
        onPress: () => router.push('/dashboard/dispatch-all'),
      }}
    />
  );
}

export function TripsTab({ selectedDriverId }: { selectedDriverId: string | undefined }): ReactElement {
  const insets = useContentInsets();
  const now = useNow(TIMING_INTERVAL_MS);
  const positions = usePositionSnapshot(TIMING_INTERVAL_MS);
  const currentQuery = useCurrentTripsQuery();
  const recentQuery = useTripListQuery({ scope: 'recent', limit: RECENT_TRIP_COUNT });
  const refreshProps = useRefreshProps(() => Promise.all([currentQuery.refetch(), recentQuery.refetch()]));
  const [expandedSections, setExpandedSections] = useState<BoardSection[]>([]);
  const currentTrips = sortByUrgency(currentQuery.data ?? [], positions, now);
  const items = listBoardItems(currentTrips, recentQuery.data ?? [], expandedSections);

  if (currentQuery.isLoadingError) {
    return <QueryErrorState title="Couldn't load the trips" query={currentQuery} />;
  }
  if (currentQuery.isPending || (items.length === 0 && recentQuery.isPending)) return <ListSkeleton />;
  if (items.length === 0 && !recentQuery.isLoadingError) return <NoTripsState />;

  function renderItem({ item }: { item: BoardItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return <BoardHeader section={item.section} tripCount={item.tripCount} />;
      case 'unassigned':
        return <UnassignedTripRow trip={item.trip} timing={item.timing} now={now} isFirst={item.isFirst} />;
      case 'active': {
        const isSelected = item.trip.driverId === selectedDriverId;
        return <ActiveTripRow trip={item.trip} timing={item.timing} now={now} isSelected={isSelected} />;
      }
      case 'recent':
        return <RecentTripRow trip={item.trip} />;
      case 'toggle':
        return (
          <Button
            variant="link"
            label={item.hiddenCount > 0 ? `Show ${formatNumber(item.hiddenCount)} more` : 'Show fewer'}
            onPress={() => setExpandedSections(xor(expandedSections, [item.section]))}
          />
        );
    }
  }

  return (
    <LiveList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListFooterComponent={
        recentQuery.isLoadingError ? (
          <QueryErrorBanner title="Couldn't load the recent trips" query={recentQuery} style={styles.recentError} />
        ) : null
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ recentError: { margin: spacing.xl } });
