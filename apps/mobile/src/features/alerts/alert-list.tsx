import type { Alert } from '@fleet/contract/alerts';
import { getLocalDate, type LocalDate } from '@fleet/domain/calendar';
import { groupBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState, ErrorState } from '../../ui/empty-state';
import { useContentInsets } from '../../ui/insets';
import { LiveList } from '../../ui/live-list';
import { useRefreshProps } from '../../ui/refresh-props';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { NotificationsOffBanner } from '../settings/notifications-off-banner';
import { useAlertsQuery, useMarkAllAlertsReadMutation, useUnreadAlertCount, type AlertFilter } from './alert-hooks';
import { AlertRow } from './alert-row';

/** The Dashboard's Alerts tab and the content of the Alerts screen. It fills its parent. */
export function AlertList(): ReactElement {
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
      const message = getErrorMessage(alertsQuery.error);
      return <ErrorState title="Couldn't load the alerts" message={message} onRetry={alertsQuery.refetch} />;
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

interface AlertsByDayProps {
  alerts: Alert[];
  isLoadingMore: boolean;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

/** Puts each local date before its alerts. */
function insertDates(alerts: Alert[], timeZone: string): (LocalDate | Alert)[] {
  const alertsByDate = groupBy(alerts, ({ createdAt }) => getLocalDate(createdAt, timeZone));
  return Object.entries(alertsByDate).flatMap(([date, dateAlerts]) => [date, ...dateAlerts]);
}

function AlertsByDay({ alerts, isLoadingMore, onEndReached, onRefresh }: AlertsByDayProps): ReactElement {
  const { timeZone } = useAccount().organisation;
  const { formatDay } = useFormat();
  const insets = useContentInsets();
  const refreshProps = useRefreshProps(onRefresh);

  return (
    <LiveList
      data={insertDates(alerts, timeZone)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={formatDay(item)} /> : <AlertRow alert={item} />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
      onEndReached={onEndReached}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl, marginTop: spacing.md },
  toolbar: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
