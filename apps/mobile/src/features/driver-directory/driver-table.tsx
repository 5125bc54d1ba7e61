import type { Driver } from '@fleet/contract/drivers';
import type { DriverReport } from '@fleet/contract/reports';
import { getPerformance, sumTripTotals, type Performance } from '@fleet/domain/performance';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Avatar } from '../../ui/avatar';
import { DataTable } from '../../ui/data-table';
import { RowContent, useIsRowStacked } from '../../ui/list-row';
import { ScreenToolbar } from '../../ui/screen';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { DRIVER_STATUS_ORDER, getDriverBadge } from '../drivers/driver-labels';
import { DriverStatusBadge } from '../drivers/driver-status-badge';
import { QueryErrorBanner } from '../query-errors/query-error';
import {
  AVERAGE_DELIVERY_COLUMN,
  createMoneyColumn,
  FAILED_COLUMN,
  ON_TIME_COLUMN,
  TRIPS_COLUMN,
} from '../reports/performance-columns';
import { NO_VALUE } from '../reports/report-format';
import { useDriverReportQuery, useRecentDateRange } from '../reports/report-hooks';

interface DriverRow extends Performance {
  driver: Driver;
}

const NO_TRIPS_PERFORMANCE = getPerformance(sumTripTotals([]));

interface DriverIdentityProps {
  driver: Driver;
  /** Follows the plate. */
  detail?: string | false;
  trailing?: ReactNode;
}

function DriverIdentity({ driver, detail, trailing }: DriverIdentityProps): ReactElement {
  return (
    <RowContent
      leading={<Avatar name={driver.name} tone={getDriverBadge(driver).tone} />}
      title={driver.name}
      titleColor={driver.active ? 'text' : 'textMuted'}
      subtitle={joinDetails(driver.vehiclePlate ?? 'No vehicle', detail)}
      trailing={trailing}
    />
  );
}

function CompactDriverRow({ row, hasReport }: { row: DriverRow; hasReport: boolean }): ReactElement {
  const { driver, tripCount, earningsMinor } = row;
  const { formatMoney } = useFormat();
  const isStacked = useIsRowStacked();
  const trailing = (
    <View style={isStacked ? styles.trailingLine : styles.trailingColumn}>
      <DriverStatusBadge driver={driver} />
      <Text variant="secondary" weight="medium" isTabular>
        {hasReport ? formatMoney(earningsMinor) : NO_VALUE}
      </Text>
    </View>
  );
  return <DriverIdentity driver={driver} detail={hasReport && formatCount(tripCount, 'trip')} trailing={trailing} />;
}

function createRows(drivers: Driver[], report: DriverReport | undefined): DriverRow[] {
  const performanceByDriverId = new Map(report?.items.map((item) => [item.driverId, item]));
  return drivers.map((driver) => ({ ...(performanceByDriverId.get(driver.id) ?? NO_TRIPS_PERFORMANCE), driver }));
}

function getStatusRank({ driver }: DriverRow): number {
  if (!driver.active) return DRIVER_STATUS_ORDER.length + 1;
  return driver.isInvitationPending ? DRIVER_STATUS_ORDER.length : DRIVER_STATUS_ORDER.indexOf(driver.status);
}

/** Without a report, the figures show a dash: 0 would be a wrong value. */
function createColumns(rows: DriverRow[], format: Formatter, hasReport: boolean): TableColumn<DriverRow>[] {
  const figureColumns: TableColumn<DriverRow>[] = [
    TRIPS_COLUMN,
    ON_TIME_COLUMN,
    AVERAGE_DELIVERY_COLUMN,
    FAILED_COLUMN,
    createMoneyColumn('Earnings', (row) => row.earningsMinor, rows, format),
  ];
  return [
    {
      id: 'name',
      header: 'Driver',
      renderCell: ({ driver }) => <DriverIdentity driver={driver} />,
      getSortValue: ({ driver }) => driver.name,
    },
    {
      id: 'phone',
      header: 'Phone',
      width: 160,
      minTableWidth: 1000,
      renderCell: ({ driver }) => driver.phone ?? NO_VALUE,
    },
    {
      id: 'status',
      header: 'Status',
      width: 92,
      renderCell: ({ driver }) => <DriverStatusBadge driver={driver} />,
      getSortValue: getStatusRank,
    },
    ...figureColumns.map((column) => (hasReport ? column : { ...column, renderCell: () => NO_VALUE })),
  ];
}

/** React Compiler memoises this hook apart from `selectedDriverId`, so a selection does not sort the rows again. */
function useTableModel(
  drivers: Driver[],
  report: DriverReport | undefined,
): { rows: DriverRow[]; columns: TableColumn<DriverRow>[] } {
  const format = useFormat();
  const rows = createRows(drivers, report);
  return { rows, columns: createColumns(rows, format, report !== undefined) };
}

export function DriverTableSkeleton(): ReactElement {
  const format = useFormat();
  return <TableSkeleton columns={createColumns([], format, false)} leading="avatar" />;
}

interface DriverTableProps {
  drivers: Driver[];
  dayCount: number;
  selectedDriverId: string | undefined;
  onSelect: (driverId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function DriverTable({
  drivers,
  dayCount,
  selectedDriverId,
  onSelect,
  onRefresh,
}: DriverTableProps): ReactElement {
  const reportQuery = useDriverReportQuery(useRecentDateRange(dayCount));
  const hasReport = reportQuery.data !== undefined;
  const { rows, columns } = useTableModel(drivers, reportQuery.data);

  if (reportQuery.isPending) return <DriverTableSkeleton />;
  return (
    <>
      {reportQuery.isLoadingError && (
        <ScreenToolbar>
          <QueryErrorBanner title="Couldn't load trips and earnings" query={reportQuery} style={{ flex: 1 }} />
        </ScreenToolbar>
      )}
      <DataTable
        title={formatCount(rows.length, 'driver')}
        rows={rows}
        columns={columns}
        getRowId={(row) => row.driver.id}
        renderCompactRow={(row) => <CompactDriverRow row={row} hasReport={hasReport} />}
        initialSort={{ columnId: TRIPS_COLUMN.id, isDescending: true }}
        selectedRowId={selectedDriverId}
        onRowPress={(row) => onSelect(row.driver.id)}
        onRefresh={() => Promise.all([onRefresh(), reportQuery.refetch()])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  trailingColumn: { alignItems: 'flex-end', gap: spacing.xs },
  trailingLine: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
