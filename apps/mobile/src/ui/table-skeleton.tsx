import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { useScreenGutter } from './screen';
import { Skeleton, SkeletonGroup } from './skeleton';
import { Column, Row } from './stack';
import { getCellStyle, type TableColumn } from './table-columns';
import { HeaderRow } from './table-header';
import { useTableLayout } from './table-layout';
import { TableRow } from './table-row';
import { createStyles } from './theme';
import { radii } from './tokens';

const ROW_COUNT = 6;
const LEADING_RADII = { avatar: radii.full, icon: 10 };

interface TableSkeletonProps {
  columns: readonly TableColumn<never>[];
  /** The shape at the start of each row. */
  leading?: keyof typeof LEADING_RADII;
}

interface RowLayoutProps {
  columns: readonly TableColumn<never>[];
  isCompact: boolean;
}

/** A loading `DataTable` with the same `columns`. */
export function TableSkeleton({ columns, leading }: TableSkeletonProps): ReactElement {
  const styles = useStyles();
  const { visibleColumns, isCompact, measureContainer } = useTableLayout(columns);
  const rowLayout = { columns: visibleColumns, isCompact };
  return (
    <View style={[styles.container, { paddingHorizontal: useScreenGutter() }]} onLayout={measureContainer}>
      <View style={styles.table}>
        <SkeletonGroup>
          <HeaderRow isCompact={isCompact}>
            <SkeletonCells {...rowLayout} title={<Skeleton width={72} height={10} />} height={10} />
          </HeaderRow>
          {range(ROW_COUNT).map((index) => (
            <SkeletonRow key={index} {...rowLayout} index={index} leading={leading} isLast={index === ROW_COUNT - 1} />
          ))}
        </SkeletonGroup>
      </View>
    </View>
  );
}

/** The last row of a `DataTable` while it loads the next page. */
export function NextPageSkeleton(rowLayout: RowLayoutProps): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonRow {...rowLayout} index={0} isLast />
    </SkeletonGroup>
  );
}

interface SkeletonRowProps extends TableSkeletonProps, RowLayoutProps {
  index: number;
  isLast: boolean;
}

function SkeletonRow({ columns, isCompact, index, leading, isLast }: SkeletonRowProps): ReactElement {
  const styles = useStyles();
  const title = (
    <Row gap="md">
      {leading && <Skeleton width={36} height={36} radius={LEADING_RADII[leading]} />}
      <Column flex={1} gap="sm">
        <Skeleton width={index % 2 === 0 ? 140 : 112} style={styles.bar} />
        <Skeleton width={index % 2 === 0 ? 76 : 92} height={10} style={styles.bar} />
      </Column>
    </Row>
  );
  return (
    <TableRow isCompact={isCompact} isLast={isLast}>
      <Row gap="md">
        <SkeletonCells columns={columns} isCompact={isCompact} title={title} height={isCompact ? 22 : 14} />
      </Row>
    </TableRow>
  );
}

interface SkeletonCellsProps extends RowLayoutProps {
  /** The content of the first flexible column. */
  title: ReactElement;
  /** The height of the bar in each other column. */
  height: number;
}

function SkeletonCells({ columns, isCompact, title, height }: SkeletonCellsProps): ReactElement | ReactElement[] {
  const fontScale = useFontScale();
  if (isCompact) {
    return (
      <>
        <Column flex={1}>{title}</Column>
        <Skeleton width={64} height={height} />
      </>
    );
  }

  const titleColumn = columns.find(({ width }) => width === undefined);
  return columns.map((column) => (
    <View key={column.id} style={getCellStyle(column, fontScale)}>
      {column === titleColumn ? title : <Skeleton width="65%" height={height} />}
    </View>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexShrink: 1 },
  table: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  bar: { maxWidth: '100%' },
}));
