import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_PADDING, type MapPadding } from '../../platform/map';
import { useContentInsets } from '../../ui/insets';
import { MapPlaceholder } from '../map/map-placeholder';
import type { MapScene } from '../map/map-scene';
import { SceneMap } from '../map/scene-map';
import { InlineContentContext } from './map-panel';
import { useMapLayoutStyles } from './use-map-layout-styles';
import { usePanelPosition } from './use-panel-position';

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
  const insets = useContentInsets();
  const position = usePanelPosition();
  const styles = useMapLayoutStyles(position);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelSize, setPanelSize] = useState({ width: 0, height: 0 });

  const coveredEdge = position === 'bottom' ? { bottom: panelSize.height } : { left: panelSize.width };
  const inlineContent =
    position === 'fullScreen' ? { header, map: <DriverMap scene={scene} padding={NO_PADDING} /> } : undefined;

  return (
    <View style={styles.screen}>
      {!inlineContent && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <DriverMap scene={scene} padding={{ ...insets, top: headerHeight, ...coveredEdge }} />
          </View>
          <View style={styles.header} onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        </>
      )}
      <View style={styles.panel} onLayout={(event) => setPanelSize(event.nativeEvent.layout)}>
        <InlineContentContext value={inlineContent}>{children}</InlineContentContext>
      </View>
    </View>
  );
}

function DriverMap({ scene, padding }: { scene: MapScene | undefined; padding: MapPadding }): ReactElement {
  if (!scene) return <MapPlaceholder icon={Truck} padding={padding} />;
  return <SceneMap scene={scene} padding={padding} hasControls={false} />;
}
