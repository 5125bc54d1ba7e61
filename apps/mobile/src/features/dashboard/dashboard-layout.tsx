import { Stack, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { MapPadding } from '../../platform/map';
import { useIsTextLarge } from '../../ui/font-scale';
import { useContentInsets } from '../../ui/insets';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { SceneMap } from '../map/scene-map';
import { createMapSceneStore, MapSceneContext, type MapSceneStore } from '../map/use-map-scene';
import { usePanelLayout } from '../trips/panel-layout';
import { PanelFrame } from './panel-frame';
import { getCoveredHeight, getSheetHeights } from './sheet-position';
import { useFleetCamera } from './use-fleet-camera';
import { useFleetDrivers } from './use-fleet-drivers';
import { useSheetPosition } from './use-sheet-position';

function DashboardMap({ sceneStore, padding }: { sceneStore: MapSceneStore; padding: MapPadding }): ReactElement {
  // A panel that a link opens publishes no scene until its data has loaded.
  const initialScene = useFleetCamera();
  return <SceneMap scene={useStore(sceneStore) ?? initialScene} padding={padding} />;
}

/** One map that stays mounted, and a stack of panels. The focused panel decides what the map shows. */
export function DashboardLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useContentInsets();
  const panelLayout = usePanelLayout();
  const isTextLarge = useIsTextLarge();
  const isTripPanelOpen = usePathname().startsWith('/dashboard/');
  const isFleetShown = useFleetDrivers()?.length !== 0 && !isTripPanelOpen;
  const windowHeight = useWindowDimensions().height;
  const [layoutHeight, setLayoutHeight] = useState(windowHeight);
  const [sceneStore] = useState(createMapSceneStore);
  const [sheetPosition, setSheetPosition] = useSheetPosition(sceneStore);

  const availableHeight = layoutHeight - insets.top - spacing.md;
  const sheetHeights = getSheetHeights(availableHeight, { layout: panelLayout, isFleetShown, isTextLarge });
  const coveredHeight = getCoveredHeight(panelLayout, sheetHeights, sheetPosition);
  const mapPadding = panelLayout === 'side' ? { ...insets, right: 0 } : { ...insets, bottom: coveredHeight };

  return (
    <View
      style={styles.layout}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLayoutHeight(layout.height)}
    >
      <DashboardMap sceneStore={sceneStore} padding={mapPadding} />
      <PanelFrame heights={sheetHeights} position={sheetPosition} onPositionChange={setSheetPosition}>
        <MapSceneContext value={sceneStore}>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }} />
        </MapSceneContext>
      </PanelFrame>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1, flexDirection: 'row' } });
