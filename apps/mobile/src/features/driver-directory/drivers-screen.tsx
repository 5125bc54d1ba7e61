import type { Driver } from '@fleet/contract/drivers';
import { router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { matchesSearch } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Button, type ButtonProps } from '../../ui/button';
import { DetailLayout } from '../../ui/detail-layout';
import { EmptyState, NoResultsState } from '../../ui/empty-state';
import { ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SearchField } from '../../ui/text-field';
import { useDriver, useDriversQuery } from '../drivers/driver-hooks';
import { InviteSheet } from '../invitations/invite-sheet';
import { QueryErrorState } from '../query-errors/query-error';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from '../reports/periods';
import { DriverProfile } from './driver-profile';
import { DriverTable, DriverTableSkeleton } from './driver-table';

function selectDriver(id: string | undefined): void {
  router.setParams({ id });
}

/** Filters at a low priority, so that typing stays responsive in a large fleet. */
function useMatchingDrivers(drivers: Driver[] | undefined, searchText: string): Driver[] {
  const deferredSearchText = useDeferredValue(searchText);
  return (drivers ?? []).filter(({ name, email, phone, vehiclePlate }) =>
    matchesSearch(deferredSearchText, [name, email, phone, vehiclePlate]),
  );
}

export function DriversScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isAdmin = useAccount().user.role === 'admin';
  const isOnline = useIsOnline();
  const driversQuery = useDriversQuery();
  const selectedDriver = useDriver(id);
  const [period, setPeriod] = useState<RecentPeriod>('week');
  const [searchText, setSearchText] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const drivers = useMatchingDrivers(driversQuery.data, searchText);

  const hasNoDrivers = driversQuery.data?.length === 0;
  const inviteButton: ButtonProps = {
    label: 'Invite a driver',
    icon: UserPlus,
    isDisabled: !isOnline,
    onPress: () => setIsInviting(true),
  };

  function renderContent(): ReactElement {
    if (driversQuery.isPending) return <DriverTableSkeleton />;
    if (driversQuery.isLoadingError) {
      return <QueryErrorState title="Couldn't load the drivers" query={driversQuery} />;
    }
    if (hasNoDrivers) return <NoDriversState inviteButton={isAdmin ? inviteButton : undefined} />;

    if (drivers.length === 0) {
      return <NoResultsState message="Search by name, plate, phone or e-mail." onClear={() => setSearchText('')} />;
    }
    return (
      <DriverTable
        drivers={drivers}
        dayCount={DAY_COUNT_BY_PERIOD[period]}
        selectedDriverId={id}
        onSelect={selectDriver}
        onRefresh={driversQuery.refetch}
      />
    );
  }

  const profile = selectedDriver && (
    <DriverProfile
      key={selectedDriver.id}
      driver={selectedDriver}
      period={period}
      onPeriodChange={setPeriod}
      onClose={() => selectDriver(undefined)}
    />
  );

  return (
    <DetailLayout detail={profile} onCloseDetail={() => selectDriver(undefined)}>
      <ScreenHeader title="Drivers" actions={isAdmin && !hasNoDrivers && <Button {...inviteButton} />} />
      {!hasNoDrivers && (
        <ScreenToolbar>
          <SearchField label="Search drivers" value={searchText} onChangeText={setSearchText} style={styles.search} />
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
            style={styles.period}
          />
        </ScreenToolbar>
      )}
      {renderContent()}
      {isInviting && <InviteSheet invitee="driver" onClose={() => setIsInviting(false)} />}
    </DetailLayout>
  );
}

function NoDriversState({ inviteButton }: { inviteButton: ButtonProps | undefined }): ReactElement {
  if (!inviteButton) {
    return <EmptyState icon={Users} title="No drivers yet" message="Ask an admin to invite your drivers." />;
  }
  return (
    <EmptyState
      icon={Users}
      tone="info"
      title="Invite your first driver"
      message="They sign in with an e-mailed code, and appear on your map when their shift starts."
      action={inviteButton}
    />
  );
}

// Side by side, the search field takes the free width. On separate lines, each fills its line.
const styles = StyleSheet.create({
  search: { flexGrow: 100, flexBasis: 260 },
  period: { flexGrow: 1, flexShrink: 1 },
});
