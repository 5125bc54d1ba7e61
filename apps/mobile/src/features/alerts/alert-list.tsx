import type { Alert } from '@fleet/contract/alerts';
import { getLocalDate, type LocalDate } from '@fleet/domain/calendar';
import { groupBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { loadNextPage } from '../../api/load-next-page';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { EmptyState } from '../../ui/empty-state';
import { useContentInsets } from '../../ui/insets';
import type { LayoutSize } from '../../ui/layout-size';
import { LiveList } from '../../ui/live-list';
import { useRefreshProps } from '../../ui/refresh-props';
import { SectionHeader } from '../../ui/section-header';
import { spacing } from '../../ui/tokens';
import { NotificationsOffBanner } from '../notifications/notifications-off-banner';
import { QueryErrorState } from '../query-errors/query-error';
import { useAlertsQuery, type AlertFilter } from './alert-hooks';
import { AlertRow } from './alert-row';
import { AlertSkeleton } from './alert-skeleton';
import { AlertToolbar } from './alert-toolbar';

/** Puts each local date before its alerts. */
function insertDates(alerts: Alert[], timeZone: string): (LocalDate | Alert)[] {
  const alertsByDate = groupBy(alerts, ({ createdAt }) => getLocalDate(createdAt, timeZone));
  return Object.entries(alertsByDate).flatMap(([date, dateAlerts]) => [date, ...dateAlerts]);
}

/** The Dashboard's Alerts tab and the content of the Alerts screen. It fills its parent. */
export function AlertList({ rowLayout = 'compact' }: { rowLayout?: LayoutSize }): ReactElement {
  const { timeZone } = useAccount().organisation;
  const { formatDay } = useFormat();
  const insets = useContentInsets();
  const [filter, setFilter] = useState<AlertFilter>('all');
  const alertsQuery = useAlertsQuery(filter);
  const refreshProps = useRefreshProps(alertsQuery.refetch);
  const alerts = alertsQuery.data ?? [];
  const hasToolbar = filter !== 'all' || alertsQuery.isPending || alerts.length > 0;

  function renderPlaceholder(): ReactElement {
    if (alertsQuery.isPending) return <AlertSkeleton hasHeader layout={rowLayout} rowCount={16} />;
    if (alertsQuery.isLoadingError) return <QueryErrorState title="Couldn't load the alerts" query={alertsQuery} />;
    if (filter === 'all') {
      const message = 'Deliveries, late trips, driver problems and expiring documents appear here.';
      return <EmptyState icon={Bell} title="No alerts" message={message} />;
    }
    return (
      <EmptyState
        icon={CircleCheckBig}
        tone="success"
        title="Nothing needs attention"
        message="Routine pickups and deliveries are hidden."
        action={{ label: 'Show all alerts', variant: 'outline', onPress: () => setFilter('all') }}
      />
    );
  }

  return (
    <LiveList
      key={filter}
      data={insertDates(alerts, timeZone)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={formatDay(item)} />
        ) : (
          <AlertRow alert={item} layout={rowLayout} />
        )
      }
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <>
          <NotificationsOffBanner style={styles.banner} />
          {hasToolbar && <AlertToolbar alerts={alerts} filter={filter} onFilterChange={setFilter} />}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={alertsQuery.isFetchingNextPage ? <AlertSkeleton layout={rowLayout} rowCount={1} /> : null}
      onEndReached={() => loadNextPage(alertsQuery)}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.xl, marginTop: spacing.lg } });
