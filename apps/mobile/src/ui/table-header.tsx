import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { useFontScale } from './font-scale';
import { Icon } from './icon';
import { SelectSheet } from './select-field';
import { getCellStyle, getNextSort, type TableColumn, type TableSort } from './table-columns';
import { Text } from './text';
import { sizes, spacing } from './tokens';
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

export function ColumnHeaders<Row>({ columns, sort, onSortChange }: TableHeaderProps<Row>): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.header}>
      {columns.map((column) => {
        const columnSort = sort?.columnId === column.id ? sort : undefined;
        const cellStyle = [styles.cell, getCellStyle(column, fontScale)];
        const title = (
          <View style={styles.title}>
            <Text
              variant="secondary"
              weight={columnSort ? 'semibold' : 'medium'}
              color={columnSort ? 'text' : 'textMuted'}
            >
              {column.header}
            </Text>
            {columnSort && <Icon icon={columnSort.isDescending ? ArrowDown : ArrowUp} size={14} />}
          </View>
        );
        return column.getSortValue ? (
          <Touchable
            key={column.id}
            aria-label={describeSort(column.header, columnSort)}
            onPress={() => onSortChange(getNextSort(sort, column))}
            style={cellStyle}
          >
            {title}
          </Touchable>
        ) : (
          <View key={column.id} style={cellStyle}>
            {title}
          </View>
        );
      })}
    </View>
  );
}

/** Replaces the column headers where a table is a list of rows. */
export function CompactHeader<Row>({
  title,
  columns,
  sort,
  onSortChange,
}: TableHeaderProps<Row> & { title: string }): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const sortableColumns = columns.filter((column) => column.getSortValue);
  const sortedColumn = columns.find((column) => column.id === sort?.columnId);
  const columnById = new Map(columns.map((column) => [column.id, column]));

  return (
    <View style={[styles.header, styles.compactHeader]}>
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
          onChange={(columnId) => {
            const column = columnById.get(columnId);
            if (column) onSortChange(getNextSort(sort, column));
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
  },
  compactHeader: { paddingHorizontal: spacing.lg },
  compactTitle: { flex: 1 },
  cell: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
