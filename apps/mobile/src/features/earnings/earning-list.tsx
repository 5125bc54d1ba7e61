import type { DriverPerformance, Earning } from '@fleet/contract/reports';
import { getLocalDate, type DateRange } from '@fleet/domain/calendar';
import { FlashList } from '@shopify/flash-list';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useRefreshProps } from '../../ui/refresh-props';
import { useScreenGutter } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { QueryErrorState } from '../query-errors/query-error';
import { useEarningsQuery } from '../reports/report-hooks';
import { EarningRow } from './earning-row';

/** The height of the summary card with its chart. The cards that are side by side in landscape share it. */
export const MIN_CARD_HEIGHT = 246;

interface EarningListProps {
  range: DateRange;
  /** Supplies the total of each day, whose trips may not all be loaded. */
  days: DriverPerformance['days'];
  header: ReactElement | undefined;
  onRefresh: () => Promise<unknown>;
}

/** The signed-in driver's delivered trips, in one card per day. */
export function EarningList({ range, days, header, onRefresh }: EarningListProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const gutter = useScreenGutter();
  const { user, organisation } = useAccount();
  const earningsQuery = useEarningsQuery(user.id, range);
  const refreshProps = useRefreshProps(() => Promise.all([onRefresh(), earningsQuery.refetch()]));
  const earnings = earningsQuery.data ?? [];
  const dates = earnings.map((earning) => getLocalDate(earning.deliveredAt, organisation.timeZone));

  function renderEarning({ item, index }: { item: Earning; index: number }): ReactElement {
    const day = days.find(({ date }) => date === dates[index]);
    const isFirstOfDay = dates[index] !== dates[index - 1];
    const isLastOfDay = dates[index] !== dates[index + 1];
    return (
      <View>
        {isFirstOfDay && day && (
          <SectionHeader
            title={format.formatDay(day.date)}
            trailing={
              <Text variant="secondary" weight="semibold" color="textMuted" isTabular>
                {format.formatMoney(day.earningsMinor)}
              </Text>
            }
            style={[styles.row, styles.dayHeader]}
          />
        )}
        <EarningRow earning={item} format={format} style={[styles.row, isLastOfDay && styles.lastRow]} />
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (earningsQuery.isLoadingError) {
      return <QueryErrorState title="Couldn't load your trips" query={earningsQuery} />;
    }
    if (earningsQuery.isPending) {
      return (
        <Card isFlush style={styles.skeleton}>
          <ListSkeleton rowCount={4} hasAvatar={false} />
        </Card>
      );
    }
    return (
      <Card style={styles.emptyCard}>
        <EmptyState
          icon={Wallet}
          title="No deliveries"
          message="Deliver a trip to see its pay here, or choose another period."
        />
      </Card>
    );
  }

  return (
    <FlashList
      tabIndex={0}
      data={earnings}
      keyExtractor={(earning) => earning.tripId}
      renderItem={renderEarning}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={earningsQuery.isFetchingNextPage ? <ListSkeleton rowCount={1} hasAvatar={false} /> : null}
      onEndReached={() => void earningsQuery.fetchNextPage({ cancelRefetch: false })}
      {...refreshProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dayHeader: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { marginBottom: spacing.lg, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  skeleton: { marginBottom: spacing.lg },
  emptyCard: { minHeight: MIN_CARD_HEIGHT, marginBottom: spacing.lg },
}));
