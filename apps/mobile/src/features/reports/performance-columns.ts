import type { Performance } from '@fleet/domain/performance';
import type { Formatter } from '../../format/formatter';
import { formatNumber } from '../../format/text';
import type { TableColumn } from '../../ui/table-columns';
import { formatAverageMinutes, formatRate } from './report-format';

export const TRIPS_COLUMN: TableColumn<Performance> = {
  id: 'trips',
  header: 'Trips',
  width: 56,
  align: 'right',
  renderCell: (row) => formatNumber(row.tripCount),
  getSortValue: (row) => row.tripCount,
};

export const ON_TIME_COLUMN: TableColumn<Performance> = {
  id: 'onTime',
  header: 'On time',
  width: 76,
  align: 'right',
  renderCell: (row) => formatRate(row.onTimeRate),
  getSortValue: (row) => row.onTimeRate,
};

export const AVERAGE_DELIVERY_COLUMN: TableColumn<Performance> = {
  id: 'averageDelivery',
  header: 'Avg. delivery',
  width: 112,
  align: 'right',
  minTableWidth: 960,
  renderCell: (row) => formatAverageMinutes(row.averageDeliveryMinutes),
  getSortValue: (row) => row.averageDeliveryMinutes,
};

export const FAILED_COLUMN: TableColumn<Performance> = {
  id: 'failed',
  header: 'Failed',
  width: 68,
  align: 'right',
  minTableWidth: 960,
  renderCell: (row) => formatNumber(row.failedCount),
  getSortValue: (row) => row.failedCount,
};

const MIN_MONEY_COLUMN_WIDTH = 104;
const TABULAR_CHARACTER_WIDTH = 9.2;

/** Wide enough for the longest amount in `rows`. The column's id is its header. */
export function createMoneyColumn<Row>(
  header: string,
  getAmountMinor: (row: Row) => number,
  rows: readonly Row[],
  { formatMoney }: Formatter,
): TableColumn<Row> {
  const largestMinor = rows.reduce((largest, row) => Math.max(largest, Math.abs(getAmountMinor(row))), 0);
  const width = Math.max(MIN_MONEY_COLUMN_WIDTH, formatMoney(-largestMinor).length * TABULAR_CHARACTER_WIDTH);
  return {
    id: header,
    header,
    width,
    align: 'right',
    renderCell: (row) => formatMoney(getAmountMinor(row)),
    getSortValue: getAmountMinor,
  };
}
