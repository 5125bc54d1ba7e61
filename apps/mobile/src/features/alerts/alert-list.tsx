import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { ListSkeleton } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { QueryErrorState } from '../query-errors/query-error';
import { NotificationsOffBanner } from '../settings/notifications-off-banner';
import { useAlertsQuery, useMarkAllAlertsReadMutation, useUnreadAlertCount, type AlertFilter } from './alert-hooks';
import { AlertsByDay } from './alerts-by-day';

/** The Dashboard's Alerts tab and the content of the Alerts screen. It fills its parent. */
export function AlertList({ isWide = false }: { isWide?: boolean }): ReactElement {
  const [filter, setFilter] = useState<AlertFilter>('all');
  const alertsQuery = useAlertsQuery(filter);
  const unreadCount = useUnreadAlertCount();
  const markAllRead = useMarkAllAlertsReadMutation();
  const isOnline = useIsOnline();
  const isFiltered = filter === 'needs_attention';
  const hasUnreadAlerts = unreadCount > 0 || alertsQuery.data?.some(({ isRead }) => !isRead);
  const hasNoAlerts = !isFiltered && alertsQuery.data?.length === 0;

  function loadNextPage(): void {
    if (alertsQuery.hasNextPage && !alertsQuery.isFetchingNextPage) void alertsQuery.fetchNextPage();
  }

  function renderContent(): ReactElement {
    if (alertsQuery.isPending) return <ListSkeleton />;
    if (alertsQuery.isLoadingError) {
      return <QueryErrorState title="Couldn't load the alerts" query={alertsQuery} />;
    }
    if (hasNoAlerts) {
      const message = 'Deliveries, late trips, driver problems and expiring documents show up here.';
      return <EmptyState icon={Bell} title="No alerts" message={message} />;
    }
    if (alertsQuery.data.length === 0) {
      const action = { label: 'Show all alerts', variant: 'secondary', onPress: () => setFilter('all') } as const;
      return <EmptyState icon={CircleCheckBig} tone="success" title="Nothing needs attention" action={action} />;
    }
    return (
      <AlertsByDay
        key={filter}
        isWide={isWide}
        alerts={alertsQuery.data}
        isLoadingMore={alertsQuery.isFetchingNextPage}
        onEndReached={loadNextPage}
        onRefresh={alertsQuery.refetch}
      />
    );
  }

  return (
    <Column flex={1}>
      <NotificationsOffBanner style={styles.banner} />
      {!hasNoAlerts && (
        <Row justify="space-between" isWrapping style={styles.toolbar}>
          <Chip
            icon={ListFilter}
            label="Needs attention"
            isSelected={isFiltered}
            onPress={() => setFilter(isFiltered ? 'all' : 'needs_attention')}
          />
          <Button
            variant="link"
            size="small"
            icon={CheckCheck}
            label="Mark all read"
            isDisabled={!isOnline || !hasUnreadAlerts}
            isLoading={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        </Row>
      )}
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl, marginTop: spacing.md },
  toolbar: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
