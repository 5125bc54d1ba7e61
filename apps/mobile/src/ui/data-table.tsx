import type { RowData } from '@tanstack/react-table';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContentInsets } from './insets';
import { IsRowWideContext } from './list-row';
import { LiveList } from './live-list';
import { useRefreshProps } from './refresh-props';
import { useScreenGutter } from './screen';
import { useSortedRows, type TableColumn, type TableSort } from './table-columns';
import { ColumnHeaders, CompactHeader } from './table-header';
import { useTableLayout } from './table-layout';
import { TableCells, TableRow } from './table-row';
import { NextPageSkeleton } from './table-skeleton';

/** At the default text size. */
const MIN_WIDE_ROW_WIDTH = 320;

interface DataTableProps<Row> {
  /** Heads the compact rows, for example "12 drivers". */
  title: string;
  rows: readonly Row[];
  columns: readonly TableColumn<Row>[];
  getRowId: (row: Row) => string;
  /** The content of a row on a phone, usually a `RowContent`. */
  renderCompactRow: (row: Row) => ReactNode;
  initialSort?: TableSort;
  selectedRowId?: string;
  onRowPress?: (row: Row) => void;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Content above the table. With it, the column headers scroll with the rows. */
  header?: ReactNode;
}

/** A virtualised, sortable table that fills its parent and applies the screen's gutter. */
export function DataTable<Row extends RowData>({
  title,
  rows,
  columns,
  getRowId,
  renderCompactRow,
  initialSort,
  selectedRowId,
  onRowPress,
  onEndReached,
  isLoadingMore,
  onRefresh,
  header,
}: DataTableProps<Row>): ReactElement {
  const gutter = useScreenGutter();
  const insets = useContentInsets();
  const refreshProps = useRefreshProps(onRefresh);
  const [sort, setSort] = useState(initialSort);
  const sortedRows = useSortedRows(rows, columns, sort);
  const { unscaledWidth, visibleColumns, isCompact, measureContainer } = useTableLayout(columns);

  const headerRow = isCompact ? (
    <CompactHeader title={title} columns={columns} sort={sort} onSortChange={setSort} />
  ) : (
    <ColumnHeaders columns={visibleColumns} sort={sort} onSortChange={setSort} />
  );

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactElement {
    return (
      <TableRow
        isCompact={isCompact}
        isLast={index === sortedRows.length - 1 && !isLoadingMore}
        isSelected={getRowId(row) === selectedRowId}
        onPress={onRowPress && (() => onRowPress(row))}
      >
        {isCompact ? (
          <IsRowWideContext value={unscaledWidth >= MIN_WIDE_ROW_WIDTH}>{renderCompactRow(row)}</IsRowWideContext>
        ) : (
          <TableCells row={row} columns={visibleColumns} />
        )}
      </TableRow>
    );
  }

  return (
    <View style={{ flex: 1 }} onLayout={measureContainer}>
      {!header && <View style={{ paddingHorizontal: gutter }}>{headerRow}</View>}
      <LiveList
        // A new order restarts the list at its first row, unless the header row would scroll away with it.
        key={header ? undefined : JSON.stringify(sort)}
        data={sortedRows}
        keyExtractor={getRowId}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: insets.bottom + gutter }}
        ListHeaderComponent={
          header ? (
            <View>
              {header}
              {headerRow}
            </View>
          ) : null
        }
        ListFooterComponent={isLoadingMore ? <NextPageSkeleton columns={visibleColumns} isCompact={isCompact} /> : null}
        onEndReached={onEndReached}
        {...refreshProps}
      />
    </View>
  );
}
