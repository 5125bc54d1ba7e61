import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { NO_PADDING, type MapPadding } from '../../platform/map';
import { useIsTextLarge } from '../../ui/font-scale';
import { useContentInsets } from '../../ui/insets';
import { createStyles } from '../../ui/theme';
import { radii, shadows, sizes, spacing } from '../../ui/tokens';
import type { MapScene } from '../map/map-scene';
import { SceneMap } from '../map/scene-map';
import { InlineContentContext } from './map-panel';
import { StreetBackdrop } from './street-backdrop';
import { usePanelPosition, type PanelPosition } from './use-panel-position';

const MAX_PANEL_WIDTH = 560;

interface MapLayoutProps {
  scene: MapScene | undefined;
  header: ReactNode;
  /** `MapPanel`, or a component that renders it. It stays mounted when the panel's position changes. */
  children: ReactNode;
}

/**
 * A map behind a floating header and a panel. The camera keeps clear of both. When the panel fills the screen, the
 * header and the map scroll inside it.
 */
export function MapLayout({ scene, header, children }: MapLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();
  const position = usePanelPosition();
  const leftPanelWidth = useIsTextLarge() ? MAX_PANEL_WIDTH : sizes.panel;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelSize, setPanelSize] = useState({ width: 0, height: 0 });

  const panelStyles: Record<PanelPosition, StyleProp<ViewStyle>> = {
    bottom: [styles.sheet, styles.bottomPanel],
    bottomLeft: [styles.sheet, { width: leftPanelWidth, marginLeft: spacing.lg }],
    left: [styles.leftPanel, { width: leftPanelWidth + insets.left, paddingTop: insets.top, paddingLeft: insets.left }],
    fullScreen: { flex: 1, paddingTop: insets.top },
  };
  const coveredEdge = position === 'bottom' ? { bottom: panelSize.height } : { left: panelSize.width };
  const inlineContent =
    position === 'fullScreen' ? { header, map: <DriverMap scene={scene} padding={NO_PADDING} /> } : undefined;

  return (
    <View style={[styles.screen, position === 'left' && styles.sideBySide]}>
      {!inlineContent && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <DriverMap scene={scene} padding={{ ...insets, top: headerHeight, ...coveredEdge }} />
          </View>
          <View
            style={[
              styles.header,
              { paddingTop: insets.top + spacing.md, marginRight: insets.right },
              position === 'bottom' && styles.centeredHeader,
              position === 'bottomLeft' && { width: leftPanelWidth + 2 * spacing.lg },
              position === 'left' && { flex: 1, alignSelf: 'flex-start' },
            ]}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {header}
          </View>
        </>
      )}
      <View style={[styles.panel, panelStyles[position]]} onLayout={(event) => setPanelSize(event.nativeEvent.layout)}>
        <InlineContentContext value={inlineContent}>{children}</InlineContentContext>
      </View>
    </View>
  );
}

function DriverMap({ scene, padding }: { scene: MapScene | undefined; padding: MapPadding }): ReactElement {
  if (!scene) return <StreetBackdrop padding={padding} />;
  return <SceneMap scene={scene} padding={padding} hasControls={false} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', rowGap: spacing.md, backgroundColor: colors.background },
  sideBySide: { flexDirection: 'row-reverse' },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  centeredHeader: { width: '100%', maxWidth: MAX_PANEL_WIDTH + 2 * spacing.lg, alignSelf: 'center' },
  panel: { backgroundColor: colors.surface },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  // `maxHeight` leaves room for the pins between the header and the panel.
  bottomPanel: { width: '100%', maxWidth: MAX_PANEL_WIDTH, maxHeight: '70%', alignSelf: 'center' },
  leftPanel: { maxWidth: '55%', boxShadow: shadows.floating },
}));
