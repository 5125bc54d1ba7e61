import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../ui/font-scale';
import { FooterBar } from '../../ui/footer-bar';
import { useContentInsets } from '../../ui/insets';
import { createStyles } from '../../ui/theme';
import { radii, shadows, spacing } from '../../ui/tokens';
import type { MapScene } from '../map/map-scene';
import { SceneMap } from '../map/scene-map';
import { StreetBackdrop } from './street-backdrop';

const MAX_CONTENT_WIDTH = 560;

/** With large text, the header scrolls inside the panel: over the map it would leave the panel no height. */
const PanelHeaderContext = createContext<ReactNode>(null);

interface MapLayoutProps {
  scene: MapScene | undefined;
  /** Floats over the top of the map. */
  header: ReactNode;
  /** `MapPanel`, or a component that renders it. */
  children: ReactNode;
}

/** A full-screen map between a floating header and a bottom panel. The camera keeps clear of both. */
export function MapLayout({ scene, header, children }: MapLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();
  const isTextLarge = useIsTextLarge();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const padding = { top: headerHeight, bottom: panelHeight, left: insets.left, right: insets.right };

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        {scene ? (
          <SceneMap scene={scene} padding={padding} hasControls={false} />
        ) : (
          <StreetBackdrop padding={padding} />
        )}
      </View>
      <View
        style={[styles.column, styles.header, { paddingTop: insets.top + spacing.md }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {!isTextLarge && header}
      </View>
      <View
        style={[styles.column, styles.panel, !isTextLarge && styles.limitedPanel]}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <PanelHeaderContext value={isTextLarge && header}>{children}</PanelHeaderContext>
      </View>
    </View>
  );
}

/** The content scrolls when it does not fit. `actions` stay at the bottom, within reach of the thumb. */
export function MapPanel({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const header = use(PanelHeaderContext);
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !actions && styles.lastContent]}
      >
        {header}
        {children}
      </ScrollView>
      {actions ? <FooterBar hasDivider={false}>{actions}</FooterBar> : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', gap: spacing.md, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Leaves room for the pins between the header and the panel.
  limitedPanel: { maxHeight: '70%' },
  content: { gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  lastContent: { paddingBottom: spacing.xl },
}));
