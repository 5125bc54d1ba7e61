import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { spacing } from './tokens';

/**
 * A layout event can arrive after the list has become shorter, and FlashList throws for the row's former index.
 * This cell passes the event to its current handler, and drops it once the cell is unmounted.
 */
function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event: LayoutChangeEvent) => onLayoutRef.current?.(event)} />;
}

/** A virtualised list of realtime rows. `data` is frozen during a touch, so a press cannot hit a row that has moved. */
export function LiveList<Item>({ data, ...listProps }: FlashListProps<Item>): ReactElement {
  const [frozenData, setFrozenData] = useState<typeof data>();
  const unfreezeData = (): void => setFrozenData(undefined);

  return (
    <View
      style={styles.list}
      onTouchStart={() => setFrozenData(data)}
      onTouchEnd={unfreezeData}
      onTouchCancel={unfreezeData}
    >
      <FlashList
        data={frozenData ?? data}
        CellRendererComponent={ListCell}
        // A new row does not move the rows of a scrolled list, and appears at once at the top of an unscrolled one.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xl }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
