import {
  createSortedRowModel,
  rowSortingFeature,
  tableFeatures,
  useTable,
  type ColumnDef,
  type RowData,
} from '@tanstack/react-table';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { spacing } from './tokens';

const MIN_FLEXIBLE_COLUMN_WIDTH = 100;

type SortValue = string | number;

export interface TableColumn<Row> {
  id: string;
  header: string;
  /** A fixed width at the default text size. Columns without one share the rest by `flex`. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
  /** The column is hidden in a narrower table. */
  minTableWidth?: number;
  /** A string is rendered as body text. */
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. Rows with `null` go last in both directions. */
  getSortValue?: (row: Row) => SortValue | null;
}

export interface TableSort {
  columnId: string;
  isDescending: boolean;
}

const features = tableFeatures({ rowSortingFeature, sortedRowModel: createSortedRowModel() });
const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

function compareValues(first: SortValue, second: SortValue): number {
  if (typeof first === 'number' && typeof second === 'number') return first - second;
  return collator.compare(String(first), String(second));
}

export function useSortedRows<Row extends RowData>(
  rows: readonly Row[],
  columns: readonly TableColumn<Row>[],
  sort: TableSort | undefined,
): Row[] {
  const columnDefinitions = columns.map(({ id, getSortValue }): ColumnDef<typeof features, Row> => ({
    id,
    accessorFn: (row) => getSortValue?.(row) ?? undefined,
    sortFn: (first, second) => compareValues(first.getValue<SortValue>(id), second.getValue<SortValue>(id)),
    sortUndefined: 'last',
  }));
  const sorting = sort ? [{ id: sort.columnId, desc: sort.isDescending }] : [];
  const table = useTable({ features, columns: columnDefinitions, data: rows, state: { sorting } });
  return table.getRowModel().rows.map((row) => row.original);
}

/** Reverses the order of the sorted column. Another column starts descending if it holds figures. */
export function getNextSort<Row>(sort: TableSort | undefined, column: TableColumn<Row>): TableSort {
  const isDescending = sort?.columnId === column.id ? !sort.isDescending : column.align === 'right';
  return { columnId: column.id, isDescending };
}

/** The width that the columns need when each flexible one has its minimum. */
export function getRequiredWidth<Row>(columns: readonly TableColumn<Row>[]): number {
  return sumBy(columns, ({ width = MIN_FLEXIBLE_COLUMN_WIDTH }) => width + spacing.md) + 2 * spacing.xl - spacing.md;
}

export function getCellStyle<Row>({ width, flex = 1, align }: TableColumn<Row>, fontScale: number): ViewStyle {
  const size = width === undefined ? { flex } : { width: width * fontScale };
  return { ...size, alignItems: align === 'right' ? 'flex-end' : 'stretch' };
}
