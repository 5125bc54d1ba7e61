import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, IconButton } from '../../ui/button';
import { DetailLayout } from '../../ui/detail-layout';
import { EmptyState, NoResultsState } from '../../ui/empty-state';
import { useLayoutSize } from '../../ui/layout-size';
import { ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { NextPageErrorBanner, QueryErrorState } from '../query-errors/query-error';
import { TripDetailView } from '../trip-detail/trip-detail-view';
import { TripStats } from '../trip-detail/trip-stats';
import { openNewTrip, openTripDetail } from '../trips/panel-navigation';
import { TripFilterBar } from './trip-filter-bar';
import { TripTable, TripTableSkeleton } from './trip-table';
import { useTripSearch, type TripSearch } from './use-trip-search';

const NEW_TRIP_ACTION = { label: 'New trip', icon: Plus, onPress: () => openNewTrip() };
const IMPORT_ACTION = { label: 'Import', icon: FileUp, onPress: () => router.push('/trips/import') };
const REVIEW_ACTION = { label: 'Review proofs', icon: ShieldCheck, onPress: () => router.push('/trips/review') };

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

function HeaderActions(): ReactElement {
  const isOnline = useIsOnline();
  const HeaderButton = useLayoutSize() === 'compact' ? IconButton : Button;
  return (
    <>
      <HeaderButton variant="outline" {...REVIEW_ACTION} />
      <HeaderButton variant="outline" {...IMPORT_ACTION} isDisabled={!isOnline} />
      <Button {...NEW_TRIP_ACTION} isDisabled={!isOnline} />
    </>
  );
}

function NoTripsState(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={Route}
      tone="info"
      title="No trips yet"
      message="Every trip is kept here with its timeline and proof of delivery."
      action={{ ...NEW_TRIP_ACTION, isDisabled: !isOnline }}
    >
      <Button variant="link" {...IMPORT_ACTION} label="Import a spreadsheet" isDisabled={!isOnline} />
    </EmptyState>
  );
}

function SearchToolbar({ search }: { search: TripSearch }): ReactElement {
  return (
    <ScreenToolbar>
      <SearchField label="Search trips" value={search.text} onChangeText={search.setText} style={styles.search} />
      <TripFilterBar filters={search.filters} onChange={search.setFilters} />
      <NextPageErrorBanner title="Couldn't load more trips" query={search.query} />
    </ScreenToolbar>
  );
}

function SearchResults({ search, selectedTripId }: { search: TripSearch; selectedTripId?: string }): ReactElement {
  const { query, resultKey, hasNoTrips, clearSearch } = search;
  if (query.isLoadingError) return <QueryErrorState title="Couldn't load the trips" query={query} />;
  if (hasNoTrips) return <NoTripsState />;
  if (query.isPending || (query.isPlaceholderData && query.data.length === 0)) return <TripTableSkeleton />;
  if (query.data.length === 0) {
    return (
      <NoResultsState message="Try another reference, customer or address, or remove a filter." onClear={clearSearch} />
    );
  }
  // The key resets the scroll position when the search changes.
  return (
    <TripTable
      key={resultKey}
      trips={query.data}
      tripsQuery={query}
      selectedTripId={selectedTripId}
      onSelect={selectTrip}
    />
  );
}

export function TripsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const search = useTripSearch();
  return (
    <DetailLayout detail={id && <SelectedTrip key={id} tripId={id} />} onCloseDetail={() => selectTrip(undefined)}>
      <ScreenHeader title="Trips" actions={!search.hasNoTrips && <HeaderActions />} />
      {!search.hasNoTrips && <SearchToolbar search={search} />}
      <SearchResults search={search} selectedTripId={id} />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  // Fits beside the filters when the panel is open, so that selecting a row does not move the table.
  search: { flexGrow: 1, flexBasis: 160 },
});
