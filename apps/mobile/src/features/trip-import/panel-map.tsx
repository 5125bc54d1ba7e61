import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import type { StopEditor } from '../address-search/use-stop-editor';
import { SceneMap } from '../map/scene-map';

/** A map above a panel's fields. It grows while a pin is placed, and gives its room to open suggestions. */
export function PanelMap({ stopEditor: { scene, searchedKind } }: { stopEditor: StopEditor }): ReactElement | null {
  const styles = useStyles();
  if (searchedKind) return null;
  // A label would be clipped at the edge of so small a map.
  const stops = scene.stops?.map((stop) => ({ ...stop, label: undefined }));
  return (
    // A new size needs a new fit of the camera.
    <View key={String(scene.isPanelCollapsed)} style={[styles.frame, scene.isPanelCollapsed && styles.expanded]}>
      <SceneMap scene={{ ...scene, stops }} hasControls={false} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: 190,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  expanded: { height: '55%' },
}));
