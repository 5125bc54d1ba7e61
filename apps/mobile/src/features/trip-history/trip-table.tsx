import type { Trip } from '@fleet/contract/trips';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Formatter } from '../../format/formatter';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { DataTable } from '../../ui/data-table';
import { RowContent } from '../../ui/list-row';
import { Column } from '../../ui/stack';
import type { TableColumn } from '../../ui/table-columns';
import { Text } from '../../ui/text';
import { NO_VALUE } from '../reports/report-format';
import { TripStateBadge } from '../trips/trip-state-badge';

function StatusCell({ trip, align }: { trip: Trip; align: 'flex-start' | 'flex-end' }): ReactElement {
  return (
    <Column align={align} style={{ gap: 2 }}>
      <TripStateBadge state={trip.state} />
      {trip.hasUnreviewedProof && (
        <Text variant="caption" weight="medium" color={trip.hasFlaggedProof ? 'warning' : 'textMuted'}>
          {trip.hasFlaggedProof ? 'Proof flagged' : 'To review'}
        </Text>
      )}
    </Column>
  );
}

function RouteCell({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      <Text numberOfLines={1}>{trip.dropoffAddress}</Text>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        From {trip.pickupAddress}
      </Text>
    </>
  );
}

/** The server orders the rows, so no column sorts. */
function createColumns({ formatDateTime, formatMoney }: Formatter): TableColumn<Trip>[] {
  return [
    {
      id: 'trip',
      header: 'Trip',
      flex: 3,
      renderCell: (trip) => (
        <RowContent
          title={trip.customerName}
          subtitle={joinDetails(trip.ref, formatDateTime(trip.windowStart))}
          maxLineCount={1}
        />
      ),
    },
    { id: 'route', header: 'Route', flex: 4, minTableWidth: 800, renderCell: (trip) => <RouteCell trip={trip} /> },
    { id: 'driver', header: 'Driver', flex: 2, renderCell: (trip) => trip.driverName ?? NO_VALUE },
    { id: 'status', header: 'Status', width: 100, renderCell: (trip) => <StatusCell trip={trip} align="flex-start" /> },
    { id: 'fee', header: 'Fee', width: 96, align: 'right', renderCell: (trip) => formatMoney(trip.feeMinor ?? 0) },
  ];
}

interface TripTableProps {
  trips: Trip[];
  tripsQuery: UseInfiniteQueryResult<Trip[]>;
  selectedTripId: string | undefined;
  onSelect: (tripId: string) => void;
}

export function TripTable({ trips, tripsQuery, selectedTripId, onSelect }: TripTableProps): ReactElement {
  const format = useFormat();

  function loadNextPage(): void {
    if (tripsQuery.hasNextPage && !tripsQuery.isFetchingNextPage) void tripsQuery.fetchNextPage();
  }

  return (
    <DataTable
      title={tripsQuery.hasNextPage ? `${formatNumber(trips.length)}+ trips` : formatCount(trips.length, 'trip')}
      rows={trips}
      columns={createColumns(format)}
      getRowId={(trip) => trip.id}
      renderCompactRow={(trip) => (
        <RowContent
          title={trip.customerName}
          subtitle={joinDetails(trip.ref, format.formatDateTime(trip.windowStart))}
          maxLineCount={1}
          trailing={<StatusCell trip={trip} align="flex-end" />}
        >
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {trip.dropoffAddress}
          </Text>
        </RowContent>
      )}
      selectedRowId={selectedTripId}
      onRowPress={(trip) => onSelect(trip.id)}
      onEndReached={loadNextPage}
      isLoadingMore={tripsQuery.isFetchingNextPage}
      onRefresh={tripsQuery.refetch}
    />
  );
}
