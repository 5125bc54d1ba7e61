import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button, IconButton, type ButtonProps } from '../../ui/button';
import { TableSkeleton } from '../../ui/data-table';
import { DetailLayout } from '../../ui/detail-layout';
import { EmptyState, NoResultsState } from '../../ui/empty-state';
import { useLayoutSize } from '../../ui/layout-size';
import { ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { QueryErrorState } from '../query-errors/query-error';
import { TripDetailView } from '../trip-detail/trip-detail-view';
import { TripStats } from '../trip-detail/trip-stats';
import { openNewTrip, openTripDetail } from '../trips/panel-navigation';
import { useTripListQuery } from '../trips/trip-hooks';
import { TripFilterBar } from './trip-filter-bar';
import { hasActiveFilter, toListFilters, type TripFilters } from './trip-filters';
import { TripTable } from './trip-table';

const SEARCH_DEBOUNCE_MS = 200;

function selectTrip(id: string | undefined): void {
  router.setParams({ id });
}

function SelectedTrip({ tripId }: { tripId: string }): ReactElement {
  return (
    <TripDetailView
      tripId={tripId}
      onClose={() => selectTrip(undefined)}
      renderSummary={(trip) => (
        <>
          <TripStats trip={trip} />
          <Button variant="outline" icon={MapIcon} label="Show on map" onPress={() => openTripDetail(tripId)} />
        </>
      )}
    />
  );
}

export function TripsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isOnline = useIsOnline();
  const HeaderButton = useLayoutSize() === 'compact' ? IconButton : Button;
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<TripFilters>({});
  const [debouncedSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const listFilters = toListFilters(filters, debouncedSearch);
  const tripsQuery = useTripListQuery(listFilters);

  const isFiltered = search !== '' || listFilters.search !== undefined || hasActiveFilter(filters);
  const hasNoTrips = tripsQuery.data?.length === 0 && !tripsQuery.isPlaceholderData && !isFiltered;
  const newTripButton = { label: 'New trip', icon: Plus, isDisabled: !isOnline, onPress: () => openNewTrip() };
  const importButton = {
    label: 'Import',
    icon: FileUp,
    isDisabled: !isOnline,
    onPress: () => router.push('/trips/import'),
  };

  function clearFilters(): void {
    setSearch('');
    setFilters({});
  }

  function renderContent(): ReactElement {
    if (tripsQuery.isLoadingError) {
      return <QueryErrorState title="Couldn't load the trips" query={tripsQuery} />;
    }
    if (hasNoTrips) return <NoTripsState newTripButton={newTripButton} importButton={importButton} />;
    if (tripsQuery.isPending || (tripsQuery.isPlaceholderData && tripsQuery.data.length === 0)) {
      return <TableSkeleton hasAvatar={false} />;
    }
    if (tripsQuery.data.length === 0) {
      return (
        <NoResultsState
          message="Try another reference, customer or address, or remove a filter."
          onClear={clearFilters}
        />
      );
    }
    // The key returns the list to its top when the filters change.
    const tableKey = JSON.stringify(listFilters);
    return (
      <TripTable
        key={tableKey}
        trips={tripsQuery.data}
        tripsQuery={tripsQuery}
        selectedTripId={id}
        onSelect={selectTrip}
      />
    );
  }

  return (
    <DetailLayout detail={id && <SelectedTrip key={id} tripId={id} />} onCloseDetail={() => selectTrip(undefined)}>
      <ScreenHeader
        title="Trips"
        actions={
          !hasNoTrips && (
            <>
              <HeaderButton
                variant="outline"
                icon={ShieldCheck}
                label="Review proofs"
                onPress={() => router.push('/trips/review')}
              />
              <HeaderButton variant="outline" {...importButton} />
              <Button {...newTripButton} />
            </>
          )
        }
      />
      {!hasNoTrips && (
        <ScreenToolbar>
          <SearchField
            label="Search reference, customer or address"
            value={search}
            onChangeText={setSearch}
            style={styles.search}
          />
          <TripFilterBar filters={filters} onChange={setFilters} />
          {tripsQuery.isFetchNextPageError && (
            <Banner
              tone="warning"
              title="Couldn't load more trips"
              action={{ label: 'Retry', onPress: () => void tripsQuery.fetchNextPage() }}
              style={styles.banner}
            />
          )}
        </ScreenToolbar>
      )}
      {renderContent()}
    </DetailLayout>
  );
}

function NoTripsState({
  newTripButton,
  importButton,
}: Record<'newTripButton' | 'importButton', ButtonProps>): ReactElement {
  return (
    <EmptyState
      icon={Route}
      tone="info"
      title="No trips yet"
      message="Every trip is kept here with its timeline and proof of delivery."
      action={newTripButton}
    >
      <Button variant="link" {...importButton} label="Import a spreadsheet" />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 320 },
  banner: { width: '100%' },
});
