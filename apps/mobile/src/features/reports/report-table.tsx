import type { DateRange } from '@fleet/domain/calendar';
import type { Revenue } from '@fleet/domain/performance';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { DataTable } from '../../ui/data-table';
import { useLayoutSize } from '../../ui/layout-size';
import { RowContent } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { useScreenGutter } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { QueryErrorBanner } from '../query-errors/query-error';
import { createMoneyColumn, FAILED_COLUMN, ON_TIME_COLUMN, TRIPS_COLUMN } from './performance-columns';
import { formatRate } from './report-format';
import { useCustomerReportQuery, useDriverReportQuery } from './report-hooks';

export type Breakdown = 'driver' | 'customer';
type ReportRow = Revenue & { name: string; driverId?: string; active?: boolean };

const BREAKDOWN_OPTIONS = [
  { value: 'driver', label: 'By driver' },
  { value: 'customer', label: 'By customer' },
] as const;

/** The bars are relative to the row with the highest fees. */
function createFeeShareColumn(rows: ReportRow[], totalFeeMinor: number): TableColumn<ReportRow> {
  const maxFeeMinor = rows.reduce((max, { feeMinor }) => Math.max(max, feeMinor), 1);
  return {
    id: 'feeShare',
    header: 'Share of fees',
    minTableWidth: 1040,
    renderCell: ({ feeMinor }) => (
      <Row gap="sm">
        <ProgressBar ratio={feeMinor / maxFeeMinor} />
        <Text variant="secondary" color="textMuted" isTabular style={styles.feeShare}>
          {formatRate(totalFeeMinor === 0 ? null : feeMinor / totalFeeMinor)}
        </Text>
      </Row>
    ),
  };
}

function createColumns(
  breakdown: Breakdown,
  rows: ReportRow[],
  totalFeeMinor: number,
  format: Formatter,
  hasAvatars: boolean,
): TableColumn<ReportRow>[] {
  return [
    {
      id: 'name',
      flex: 1.8,
      header: breakdown === 'driver' ? 'Driver' : 'Customer',
      renderCell: (row) => (
        <RowContent
          leading={hasAvatars && <Avatar name={row.name} size={32} />}
          title={row.name}
          subtitle={row.active === false ? 'Deactivated' : null}
        />
      ),
      getSortValue: (row) => row.name,
    },
    createFeeShareColumn(rows, totalFeeMinor),
    TRIPS_COLUMN,
    { ...ON_TIME_COLUMN, minTableWidth: 680 },
    FAILED_COLUMN,
    createMoneyColumn('Fees', (row) => row.feeMinor, rows, format),
    createMoneyColumn('Driver pay', (row) => row.earningsMinor, rows, format),
    {
      ...createMoneyColumn('Margin', (row) => row.marginMinor, rows, format),
      minTableWidth: 640,
      renderCell: ({ marginMinor }) => (
        <Text isTabular align="right" color={marginMinor < 0 ? 'danger' : 'text'}>
          {format.formatMoney(marginMinor)}
        </Text>
      ),
    },
  ];
}

function CompactReportRow({ row, format }: { row: ReportRow; format: Formatter }): ReactElement {
  return (
    <RowContent
      title={row.name}
      subtitle={joinDetails(
        row.active === false && 'Deactivated',
        formatCount(row.tripCount, 'trip'),
        row.onTimeRate !== null && `${formatRate(row.onTimeRate)} on time`,
      )}
      trailing={
        <Text weight="semibold" isTabular>
          {format.formatMoney(row.feeMinor)}
        </Text>
      }
    >
      <Text variant="secondary" color="textMuted">
        {joinDetails(`Pay ${format.formatMoney(row.earningsMinor)}`, `Margin ${format.formatMoney(row.marginMinor)}`)}
      </Text>
    </RowContent>
  );
}

/** In a narrower table the On time column needs the width of the avatars. */
function useCanShowAvatars(): boolean {
  return useLayoutSize() === 'expanded';
}

interface ReportTableProps {
  range: DateRange;
  totalFeeMinor: number;
  /** Scrolls with the table, above it. */
  overview: ReactNode;
  breakdown: Breakdown;
  onBreakdownChange: (breakdown: Breakdown) => void;
  onRefresh: () => Promise<unknown>;
}

export function ReportTable({
  range,
  totalFeeMinor,
  overview,
  breakdown,
  onBreakdownChange,
  onRefresh,
}: ReportTableProps): ReactElement {
  const format = useFormat();
  const hasAvatars = useCanShowAvatars() && breakdown === 'driver';
  const driverQuery = useDriverReportQuery(range);
  const customerQuery = useCustomerReportQuery(range, breakdown === 'customer');
  const query = breakdown === 'driver' ? driverQuery : customerQuery;
  const rows: ReportRow[] = query.data?.items ?? [];
  const totalRowCount = breakdown === 'driver' ? rows.length : (customerQuery.data?.customerCount ?? 0);

  const header = (
    <Column gap="md" style={styles.header}>
      {overview}
      <SegmentedControl
        role="tab"
        label="Breakdown"
        options={BREAKDOWN_OPTIONS}
        value={breakdown}
        onChange={onBreakdownChange}
        style={styles.breakdown}
      />
      {query.isLoadingError && <QueryErrorBanner title={`Couldn't load the figures by ${breakdown}`} query={query} />}
      {totalRowCount > rows.length && (
        <Banner
          tone="neutral"
          title={`The top ${rows.length} of ${formatNumber(totalRowCount)} customers, by fees`}
          message="Export the trips to see every customer."
        />
      )}
    </Column>
  );

  return (
    <DataTable
      title={formatCount(rows.length, breakdown)}
      header={header}
      rows={rows}
      columns={createColumns(breakdown, rows, totalFeeMinor, format, hasAvatars)}
      getRowId={(row) => row.driverId ?? row.name}
      renderCompactRow={(row) => <CompactReportRow row={row} format={format} />}
      initialSort={{ columnId: 'Fees', isDescending: true }}
      isLoadingMore={query.isPending}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    />
  );
}

export function ReportTableSkeleton({ overview }: { overview: ReactNode }): ReactElement {
  const gutter = useScreenGutter();
  const format = useFormat();
  const hasAvatars = useCanShowAvatars();
  const columns = createColumns('driver', [], 0, format, hasAvatars);
  return (
    <View style={styles.skeleton}>
      <Column gap="md" style={[styles.header, { paddingHorizontal: gutter }]}>
        {overview}
        <SkeletonGroup style={styles.breakdown}>
          <Skeleton height={sizes.touchTarget} radius={radii.control} />
        </SkeletonGroup>
      </Column>
      <TableSkeleton columns={columns} leading={hasAvatars ? 'avatar' : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  breakdown: { maxWidth: 400, marginTop: spacing.sm },
  feeShare: { minWidth: 36 },
  skeleton: { flex: 1, overflow: 'hidden' },
});
