import type { Trip } from '@fleet/contract/trips';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { loadNextPage } from '../../api/load-next-page';
import type { Formatter } from '../../format/formatter';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Avatar } from '../../ui/avatar';
import { DataTable } from '../../ui/data-table';
import { RowContent, useIsRowStacked } from '../../ui/list-row';
import { Column, Row } from '../../ui/stack';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { createMoneyColumn } from '../reports/performance-columns';
import { TripStateBadge } from '../trips/trip-state-badge';
import { UnreviewedProofLabel } from '../trips/unreviewed-proof-label';

function StatusCell({ trip, align }: { trip: Trip; align: 'flex-start' | 'flex-end' }): ReactElement {
  return (
    <Column align={align}>
      <TripStateBadge state={trip.state} />
      {trip.hasUnreviewedProof && (
        <Column style={styles.proofLabel}>
          <UnreviewedProofLabel trip={trip} />
        </Column>
      )}
    </Column>
  );
}

function DriverCell({ name }: { name: string | null }): ReactElement {
  if (name === null) return <Text color="textMuted">No driver</Text>;
  return (
    <Row gap="sm">
      <Avatar name={name} size={28} />
      <Text maxLineCount={1} style={styles.driverName}>
        {name}
      </Text>
    </Row>
  );
}

function RouteCell({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      <Text maxLineCount={1}>{trip.dropoffAddress}</Text>
      <Text variant="secondary" color="textMuted" maxLineCount={1}>
        From {trip.pickupAddress}
      </Text>
    </>
  );
}

/** The server orders the rows, so no column sorts. */
function createColumns(trips: Trip[], format: Formatter): TableColumn<Trip>[] {
  return [
    {
      id: 'trip',
      header: 'Trip',
      flex: 3,
      renderCell: (trip) => (
        <RowContent
          title={trip.customerName}
          subtitle={joinDetails(trip.ref, format.formatDateTime(trip.windowStart))}
          maxLineCount={1}
        />
      ),
    },
    { id: 'route', header: 'Route', flex: 4, minTableWidth: 800, renderCell: (trip) => <RouteCell trip={trip} /> },
    { id: 'driver', header: 'Driver', flex: 3, renderCell: (trip) => <DriverCell name={trip.driverName} /> },
    { id: 'status', header: 'Status', width: 108, renderCell: (trip) => <StatusCell trip={trip} align="flex-start" /> },
    { ...createMoneyColumn('Fee', (trip) => trip.feeMinor ?? 0, trips, format), getSortValue: undefined },
  ];
}

function CompactTripRow({ trip }: { trip: Trip }): ReactElement {
  const { formatDateTime } = useFormat();
  const isStacked = useIsRowStacked();
  return (
    <RowContent
      title={trip.customerName}
      subtitle={joinDetails(trip.ref, formatDateTime(trip.windowStart))}
      maxLineCount={1}
      trailing={<StatusCell trip={trip} align={isStacked ? 'flex-start' : 'flex-end'} />}
    >
      <Text variant="secondary" color="textMuted" maxLineCount={1}>
        {trip.dropoffAddress}
      </Text>
    </RowContent>
  );
}

export function TripTableSkeleton(): ReactElement {
  const format = useFormat();
  return <TableSkeleton columns={createColumns([], format)} />;
}

interface TripTableProps {
  trips: Trip[];
  tripsQuery: UseInfiniteQueryResult<Trip[]>;
  selectedTripId: string | undefined;
  onSelect: (tripId: string) => void;
}

export function TripTable({ trips, tripsQuery, selectedTripId, onSelect }: TripTableProps): ReactElement {
  const format = useFormat();

  return (
    <DataTable
      title={tripsQuery.hasNextPage ? `${formatNumber(trips.length)}+ trips` : formatCount(trips.length, 'trip')}
      rows={trips}
      columns={createColumns(trips, format)}
      getRowId={(trip) => trip.id}
      renderCompactRow={(trip) => <CompactTripRow trip={trip} />}
      selectedRowId={selectedTripId}
      onRowPress={(trip) => onSelect(trip.id)}
      onEndReached={() => loadNextPage(tripsQuery)}
      isLoadingMore={tripsQuery.isFetchingNextPage}
      onRefresh={tripsQuery.refetch}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the badge's text.
  proofLabel: { paddingHorizontal: spacing.sm },
  driverName: { flexShrink: 1 },
});
