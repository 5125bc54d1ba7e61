import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useFontScale } from './font-scale';
import { useLayoutSize } from './layout-size';
import { useScreenGutter } from './screen';
import { getRequiredWidth, type TableColumn } from './table-columns';

interface TableLayout<Row> {
  /** The table's width divided by the font scale. */
  unscaledWidth: number;
  /** The columns that fit `unscaledWidth`. */
  visibleColumns: TableColumn<Row>[];
  /** One cell per row replaces `visibleColumns`. */
  isCompact: boolean;
  /** The `onLayout` handler of the view that contains the table and its gutters. */
  measureContainer: (event: LayoutChangeEvent) => void;
}

export function useTableLayout<Row>(columns: readonly TableColumn<Row>[]): TableLayout<Row> {
  const [containerWidth, setContainerWidth] = useState(useWindowDimensions().width);
  const isPhone = useLayoutSize() === 'compact';
  const unscaledWidth = (containerWidth - 2 * useScreenGutter()) / useFontScale();
  const visibleColumns = columns.filter(({ minTableWidth = 0 }) => unscaledWidth >= minTableWidth);
  return {
    unscaledWidth,
    visibleColumns,
    isCompact: isPhone || unscaledWidth < getRequiredWidth(visibleColumns),
    measureContainer: (event) => setContainerWidth(event.nativeEvent.layout.width),
  };
}
