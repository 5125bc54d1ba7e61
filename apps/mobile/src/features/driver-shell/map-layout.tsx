import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NO_PADDING, type MapPadding } from '../../platform/map';
import { useIsTextLarge } from '../../ui/font-scale';
import { useContentInsets } from '../../ui/insets';
import { useLayoutSize } from '../../ui/layout-size';
import { createStyles } from '../../ui/theme';
import { radii, shadows, sizes, spacing } from '../../ui/tokens';
import type { MapScene } from '../map/map-scene';
import { SceneMap } from '../map/scene-map';
import { InlineContentContext } from './map-panel';
import { StreetBackdrop } from './street-backdrop';

const MAX_COLUMN_WIDTH = 560;

interface MapLayoutProps {
  scene: MapScene | undefined;
  header: ReactNode;
  /** `MapPanel`, or a component that renders it. */
  children: ReactNode;
}

/** A phone with large text or in landscape has no height for a map above the panel. */
function useIsPanelFullScreen(): boolean {
  const { width, height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  return useLayoutSize() === 'compact' && (isTextLarge || width > height);
}

/**
 * A map behind a floating header and a bottom panel. The camera keeps clear of both. When the panel fills the screen,
 * the header and the map scroll inside it. `children` stay mounted when the device rotates.
 */
export function MapLayout({ scene, header, children }: MapLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();
  const layoutSize = useLayoutSize();
  const isPanelFullScreen = useIsPanelFullScreen();
  const sideColumnWidth = useIsTextLarge() ? MAX_COLUMN_WIDTH : sizes.panel;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const isColumnAtSide = layoutSize === 'expanded';
  const columnStyle = isColumnAtSide ? { width: sideColumnWidth, marginLeft: spacing.xxl } : styles.centeredColumn;
  const mapPadding = isColumnAtSide
    ? { ...insets, left: sideColumnWidth + spacing.xxl }
    : { ...insets, top: headerHeight, bottom: panelHeight };
  const panelStyle = isPanelFullScreen
    ? [styles.fullScreenPanel, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]
    : [styles.sheet, columnStyle, !isColumnAtSide && styles.limitedSheet];
  const inlineContent = isPanelFullScreen
    ? { header, map: <DriverMap scene={scene} padding={NO_PADDING} /> }
    : undefined;

  return (
    <View style={styles.screen}>
      {!isPanelFullScreen && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <DriverMap scene={scene} padding={mapPadding} />
          </View>
          <View
            style={[
              styles.header,
              columnStyle,
              layoutSize === 'compact' && styles.insetHeader,
              { paddingTop: insets.top + spacing.md },
            ]}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {header}
          </View>
        </>
      )}
      <View style={panelStyle} onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}>
        <InlineContentContext value={inlineContent}>{children}</InlineContentContext>
      </View>
    </View>
  );
}

function DriverMap({ scene, padding }: { scene: MapScene | undefined; padding: MapPadding }): ReactElement {
  return scene ? (
    <SceneMap scene={scene} padding={padding} hasControls={false} />
  ) : (
    <StreetBackdrop padding={padding} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', gap: spacing.md, backgroundColor: colors.background },
  centeredColumn: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  header: { gap: spacing.sm, pointerEvents: 'box-none' },
  insetHeader: { paddingHorizontal: spacing.lg },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Leaves room for the pins between the header and the panel.
  limitedSheet: { maxHeight: '70%' },
  fullScreenPanel: { flex: 1, backgroundColor: colors.surface },
}));
