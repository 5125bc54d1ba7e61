import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { FixedBar } from './fixed-bar';
import { useFontScale } from './font-scale';
import { Icon } from './icon';
import { SelectSheet } from './select-field';
import { getCellStyle, getNextSort, type TableColumn, type TableSort } from './table-columns';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface TableHeaderProps<Row> {
  columns: readonly TableColumn<Row>[];
  sort: TableSort | undefined;
  onSortChange: (sort: TableSort) => void;
}

function describeSort(header: string, sort: TableSort | undefined): string {
  if (!sort) return `Sort by ${header}`;
  return `Sorted by ${header}, ${sort.isDescending ? 'descending' : 'ascending'}`;
}

/** The top edge of a table. */
export function HeaderRow({ isCompact, children }: { isCompact?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  if (isCompact) return <FixedBar style={[styles.row, styles.compactRow]}>{children}</FixedBar>;
  // Not a FixedBar: the column widths must scale as the cells' do.
  return <View style={styles.row}>{children}</View>;
}

export function ColumnHeaders<Row>({ columns, sort, onSortChange }: TableHeaderProps<Row>): ReactElement {
  return (
    <HeaderRow>
      {columns.map((column) => (
        <ColumnHeader
          key={column.id}
          column={column}
          sort={sort?.columnId === column.id ? sort : undefined}
          onPress={() => onSortChange(getNextSort(sort, column))}
        />
      ))}
    </HeaderRow>
  );
}

interface ColumnHeaderProps<Row> {
  column: TableColumn<Row>;
  /** Undefined unless the table is sorted by `column`. */
  sort: TableSort | undefined;
  onPress: () => void;
}

function ColumnHeader<Row>({ column, sort, onPress }: ColumnHeaderProps<Row>): ReactElement {
  const styles = useStyles();
  const cellStyle = [styles.cell, getCellStyle(column, useFontScale())];
  const title = (
    <View style={styles.title}>
      <Text variant="secondary" weight={sort ? 'semibold' : 'medium'} color={sort ? 'text' : 'textMuted'}>
        {column.header}
      </Text>
      {sort && <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={14} />}
    </View>
  );

  if (!column.getSortValue) return <View style={cellStyle}>{title}</View>;
  return (
    <Touchable aria-label={describeSort(column.header, sort)} onPress={onPress} style={cellStyle}>
      {title}
    </Touchable>
  );
}

/** Replaces the column headers where a table is a list of rows. */
export function CompactHeader<Row>({
  title,
  columns,
  sort,
  onSortChange,
}: TableHeaderProps<Row> & { title: string }): ReactElement {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const sortableColumns = columns.filter((column) => column.getSortValue);
  const sortedColumn = columns.find((column) => column.id === sort?.columnId);

  function selectColumn(columnId: string): void {
    const column = columns.find(({ id }) => id === columnId);
    if (column) onSortChange(getNextSort(sort, column));
  }

  return (
    <HeaderRow isCompact>
      <Text variant="secondary" weight="semibold" color="textMuted" style={styles.compactTitle}>
        {title}
      </Text>
      {sortableColumns.length > 0 && (
        <Button
          variant="link"
          size="small"
          icon={sort?.isDescending ? ArrowDown : ArrowUp}
          label={sortedColumn?.header ?? 'Sort'}
          accessibilityLabel={sortedColumn && describeSort(sortedColumn.header, sort)}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <SelectSheet
          title="Sort by"
          options={sortableColumns.map((column) => ({ value: column.id, label: column.header }))}
          value={sort?.columnId}
          onChange={selectColumn}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </HeaderRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactRow: { paddingHorizontal: spacing.lg },
  compactTitle: { flex: 1 },
  cell: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
