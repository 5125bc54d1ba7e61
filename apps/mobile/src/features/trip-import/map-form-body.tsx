import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '../../ui/form-scroll-view';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import type { StopEditor } from '../address-search/use-stop-editor';
import { SceneMap } from '../map/scene-map';

/**
 * A map above a panel's fields. It scrolls with them, is fixed and larger while a pin is placed, and is hidden while
 * address suggestions are open.
 */
export function MapFormBody({ stopEditor, children }: { stopEditor: StopEditor; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { scene, searchedKind } = stopEditor;
  // A label would be clipped at the edge of a small map.
  const stops = scene.stops?.map((stop) => ({ ...stop, label: undefined }));
  const map = <SceneMap scene={{ ...scene, stops }} hasControls={false} />;

  return (
    <>
      {scene.isPanelCollapsed && <View style={[styles.frame, styles.fixedFrame]}>{map}</View>}
      <FormScrollView>
        {!scene.isPanelCollapsed && !searchedKind && <View style={styles.frame}>{map}</View>}
        {children}
      </FormScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { height: 190, overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  fixedFrame: { height: '55%', marginHorizontal: spacing.xl, marginBottom: spacing.lg },
}));
