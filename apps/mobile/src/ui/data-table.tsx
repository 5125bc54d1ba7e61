import type { RowData } from '@tanstack/react-table';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './card';
import { useFontScale } from './font-scale';
import { useContentInsets } from './insets';
import { useLayoutSize } from './layout-size';
import { LiveList } from './live-list';
import { useRefreshProps } from './refresh-props';
import { useScreenGutter } from './screen';
import { ListSkeleton } from './skeleton';
import { getCellStyle, getRequiredWidth, useSortedRows, type TableColumn, type TableSort } from './table-columns';
import { ColumnHeaders, CompactHeader } from './table-header';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';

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
export function DataTable<Row extends RowData>(props: DataTableProps<Row>): ReactElement {
  const { title, columns, getRowId, selectedRowId, onRowPress, header } = props;
  const styles = useStyles();
  const gutter = useScreenGutter();
  const insets = useContentInsets();
  const windowSize = useWindowDimensions();
  const fontScale = useFontScale();
  const refreshProps = useRefreshProps(props.onRefresh);
  const [containerWidth, setContainerWidth] = useState(windowSize.width);
  const [sort, setSort] = useState(props.initialSort);
  const rows = useSortedRows(props.rows, columns, sort);

  const tableWidth = (containerWidth - 2 * gutter) / fontScale;
  const visibleColumns = columns.filter(({ minTableWidth = 0 }) => tableWidth >= minTableWidth);
  const isCompact = useLayoutSize() === 'compact' || tableWidth < getRequiredWidth(visibleColumns);

  // A new order restarts the list at its first row, unless the column headers would scroll away with it.
  const listKey = header ? undefined : JSON.stringify(sort);

  const tableHeader = (
    <View style={styles.header}>
      {isCompact ? (
        <CompactHeader title={title} columns={columns} sort={sort} onSortChange={setSort} />
      ) : (
        <ColumnHeaders columns={visibleColumns} sort={sort} onSortChange={setSort} />
      )}
    </View>
  );

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactElement {
    const style = [
      styles.row,
      isCompact && styles.compactRow,
      index === rows.length - 1 && styles.lastRow,
      getRowId(row) === selectedRowId && styles.selectedRow,
    ];
    const content = isCompact ? props.renderCompactRow(row) : <Cells row={row} columns={visibleColumns} />;
    if (!onRowPress) return <View style={style}>{content}</View>;
    return (
      <Touchable feedback="highlight" onPress={() => onRowPress(row)} style={style}>
        {content}
      </Touchable>
    );
  }

  return (
    <View style={styles.container} onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}>
      {!header && <View style={{ paddingHorizontal: gutter }}>{tableHeader}</View>}
      <LiveList
        key={listKey}
        data={rows}
        keyExtractor={getRowId}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: insets.bottom + gutter }}
        ListHeaderComponent={
          header ? (
            <View>
              {header}
              {tableHeader}
            </View>
          ) : null
        }
        ListFooterComponent={props.isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
        onEndReached={props.onEndReached}
        {...refreshProps}
      />
    </View>
  );
}

function Cells<Row>({ row, columns }: { row: Row; columns: readonly TableColumn<Row>[] }): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View style={styles.cells}>
      {columns.map((column) => {
        const content = column.renderCell(row);
        return (
          <View key={column.id} style={getCellStyle(column, fontScale)}>
            {typeof content === 'string' ? (
              <Text isTabular={column.align === 'right'} align={column.align} maxLineCount={2}>
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        );
      })}
    </View>
  );
}

export function TableSkeleton({ hasAvatar }: { hasAvatar?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush style={[styles.skeleton, { marginHorizontal: useScreenGutter() }]}>
      <View style={styles.skeletonHeader} />
      <ListSkeleton rowCount={8} hasAvatar={hasAvatar} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  header: {
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {
    justifyContent: 'center',
    minHeight: 63,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactRow: { paddingHorizontal: spacing.lg },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  selectedRow: { backgroundColor: colors.surfaceSelected },
  cells: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeleton: { flexShrink: 1 },
  skeletonHeader: { height: 45, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
