import { SECOND_MS } from '@fleet/domain/time';
import { partition, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePositionSnapshot } from '../../realtime/position-hooks';
import { useNow } from '../../session/use-now';
import { spacing } from '../../ui/tokens';
import { QueryErrorBanner, QueryErrorState } from '../query-errors/query-error';
import { PanelColumns } from '../trips/panel-columns';
import { useIsPanelWide } from '../trips/panel-layout';
import { useCurrentTripsQuery, useTripListQuery } from '../trips/trip-hooks';
import { sortByUrgency } from '../trips/trip-urgency';
import { BoardList } from './board-list';
import { BoardSkeleton } from './board-skeleton';
import { NoTripsState } from './no-trips-state';
import { listCurrentItems, listRecentItems, type BoardItem, type CurrentSection } from './trip-board';

const TIMING_INTERVAL_MS = 5 * SECOND_MS;
const RECENT_TRIP_COUNT = 20;

export function TripsTab({ selectedDriverId }: { selectedDriverId: string | undefined }): ReactElement {
  const isWide = useIsPanelWide();
  const now = useNow(TIMING_INTERVAL_MS);
  const positions = usePositionSnapshot(TIMING_INTERVAL_MS);
  const currentQuery = useCurrentTripsQuery();
  const recentQuery = useTripListQuery({ scope: 'recent', limit: RECENT_TRIP_COUNT });
  const [expandedSections, setExpandedSections] = useState<CurrentSection[]>([]);
  const currentTrips = sortByUrgency(currentQuery.data ?? [], positions, now);
  const recentItems = listRecentItems(recentQuery.data ?? []);
  const isEmpty = currentTrips.length === 0 && recentItems.length === 0;

  if (currentQuery.isLoadingError) return <QueryErrorState title="Couldn't load the trips" query={currentQuery} />;
  if (currentQuery.isPending || (isEmpty && recentQuery.isPending)) return <BoardSkeleton />;
  if (isEmpty && !recentQuery.isLoadingError) return <NoTripsState />;

  const [unassignedTrips, activeTrips] = partition(currentTrips, ({ trip }) => trip.state === 'unassigned');
  const sectionOptions = { expandedSections, hasColumns: isWide };
  const unassignedItems = listCurrentItems('unassigned', unassignedTrips, sectionOptions);
  const activeItems = listCurrentItems('active', activeTrips, sectionOptions);
  const recentError = recentQuery.isLoadingError ? (
    <QueryErrorBanner title="Couldn't load the recent trips" query={recentQuery} style={styles.recentError} />
  ) : undefined;

  const renderList = (items: BoardItem[], footer?: ReactElement): ReactElement => (
    <BoardList
      items={items}
      now={now}
      selectedDriverId={selectedDriverId}
      footer={footer}
      onToggleSection={(section) => setExpandedSections(xor(expandedSections, [section]))}
      onRefresh={() => Promise.all([currentQuery.refetch(), recentQuery.refetch()])}
    />
  );

  if (!isWide) return renderList([...unassignedItems, ...activeItems, ...recentItems], recentError);
  return (
    <PanelColumns
      left={renderList(unassignedItems)}
      right={renderList([...activeItems, ...recentItems], recentError)}
    />
  );
}

const styles = StyleSheet.create({ recentError: { margin: spacing.xl } });
