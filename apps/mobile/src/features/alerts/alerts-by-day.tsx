import type { Alert } from '@fleet/contract/alerts';
import { getLocalDate, type LocalDate } from '@fleet/domain/calendar';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { useContentInsets } from '../../ui/insets';
import { LiveList } from '../../ui/live-list';
import { useRefreshProps } from '../../ui/refresh-props';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { AlertRow } from './alert-row';

interface AlertsByDayProps {
  alerts: Alert[];
  isWide: boolean;
  isLoadingMore: boolean;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

/** Puts each local date before its alerts. */
function insertDates(alerts: Alert[], timeZone: string): (LocalDate | Alert)[] {
  const alertsByDate = groupBy(alerts, ({ createdAt }) => getLocalDate(createdAt, timeZone));
  return Object.entries(alertsByDate).flatMap(([date, dateAlerts]) => [date, ...dateAlerts]);
}

export function AlertsByDay({
  alerts,
  isWide,
  isLoadingMore,
  onEndReached,
  onRefresh,
}: AlertsByDayProps): ReactElement {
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
        typeof item === 'string' ? <SectionHeader title={formatDay(item)} /> : <AlertRow alert={item} isWide={isWide} />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
      onEndReached={onEndReached}
      {...refreshProps}
    />
  );
}
