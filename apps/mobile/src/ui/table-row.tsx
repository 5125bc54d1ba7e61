import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { getCellStyle, type TableColumn } from './table-columns';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface TableRowProps {
  isCompact: boolean;
  isLast: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** Each row draws its own part of the table's border, because a virtualised list has no element around its rows. */
export function TableRow({ isCompact, isLast, isSelected, onPress, children }: TableRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, isCompact && styles.compact, isLast && styles.last, isSelected && styles.selected];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable feedback="highlight" onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

export function TableCells<Row>({ row, columns }: { row: Row; columns: readonly TableColumn<Row>[] }): ReactElement {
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

const useStyles = createStyles(({ colors }) => ({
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
  compact: { paddingHorizontal: spacing.lg },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  selected: { backgroundColor: colors.surfaceSelected },
  cells: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
