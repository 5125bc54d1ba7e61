import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from './layout-size';
import { useScreenGutter } from './screen';
import { Skeleton, SkeletonGroup } from './skeleton';
import { Column, Row } from './stack';
import { HeaderRow } from './table-header';
import { TableRow } from './table-row';
import { createStyles } from './theme';
import { radii } from './tokens';

const ROW_COUNT = 6;
const FIRST_COLUMN_FLEX = 2.5;
const MIDDLE_COLUMN_COUNT = 3;
const LEADING_RADII = { avatar: radii.full, icon: 10 };

type LeadingShape = keyof typeof LEADING_RADII;

/** A loading `DataTable`. `leading` is the shape at the start of each row. */
export function TableSkeleton({ leading }: { leading?: LeadingShape }): ReactElement {
  const styles = useStyles();
  const isCompact = useLayoutSize() === 'compact';
  return (
    <View style={[styles.table, { marginHorizontal: useScreenGutter() }]}>
      <SkeletonGroup>
        <HeaderRow isCompact={isCompact}>
          <Column flex={FIRST_COLUMN_FLEX}>
            <Skeleton width={72} height={10} />
          </Column>
          {!isCompact && <MiddleCells width={48} height={10} />}
          <Skeleton width={64} height={10} />
        </HeaderRow>
        {range(ROW_COUNT).map((index) => (
          <SkeletonRow
            key={index}
            index={index}
            leading={leading}
            isCompact={isCompact}
            isLast={index === ROW_COUNT - 1}
          />
        ))}
      </SkeletonGroup>
    </View>
  );
}

/** The last row of a `DataTable` while it loads the next page. */
export function NextPageSkeleton({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonRow index={0} isCompact={isCompact} isLast />
    </SkeletonGroup>
  );
}

interface SkeletonRowProps {
  index: number;
  leading?: LeadingShape;
  isCompact: boolean;
  isLast: boolean;
}

function SkeletonRow({ index, leading, isCompact, isLast }: SkeletonRowProps): ReactElement {
  return (
    <TableRow isCompact={isCompact} isLast={isLast}>
      <Row gap="md">
        <Row gap="md" flex={FIRST_COLUMN_FLEX}>
          {leading && <Skeleton width={36} height={36} radius={LEADING_RADII[leading]} />}
          <Column gap="sm">
            <Skeleton width={index % 2 === 0 ? 140 : 112} />
            <Skeleton width={index % 2 === 0 ? 76 : 92} height={10} />
          </Column>
        </Row>
        {!isCompact && <MiddleCells width={72} height={12} />}
        <Skeleton width={64} height={22} />
      </Row>
    </TableRow>
  );
}

function MiddleCells(size: { width: number; height: number }): ReactElement[] {
  return range(MIDDLE_COLUMN_COUNT).map((index) => (
    <Column key={index} flex={1}>
      <Skeleton {...size} />
    </Column>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  table: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
}));
