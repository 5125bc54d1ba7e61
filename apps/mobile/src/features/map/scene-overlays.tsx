import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPadding } from '../../platform/map';
import { FixedBar } from '../../ui/fixed-bar';
import { spacing } from '../../ui/tokens';

/** The height that overlays keep free for the map's legal notice. */
export const LEGAL_NOTICE_HEIGHT = 28;

interface SceneOverlaysProps {
  padding: MapPadding;
  /** Puts the controls above the bottom overlay instead of beside it. */
  isNarrow: boolean;
  top: ReactNode;
  bottom: ReactNode;
  controls: ReactNode;
  onBottomHeightChange: (height: number) => void;
}

/** Everything that floats over a map. Touches between the overlays reach the map. */
export function SceneOverlays({
  padding,
  isNarrow,
  top,
  bottom,
  controls,
  onBottomHeightChange,
}: SceneOverlaysProps): ReactElement {
  return (
    <FixedBar style={[styles.overlays, padding]}>
      <View style={styles.top}>{top}</View>
      <View style={[styles.bottomGroup, isNarrow ? styles.stacked : styles.sideBySide]}>
        {bottom && (
          <View
            style={[styles.bottom, isNarrow ? styles.fullWidth : styles.remainingWidth]}
            onLayout={({ nativeEvent }) => onBottomHeightChange(nativeEvent.layout.height)}
          >
            {bottom}
          </View>
        )}
        {controls}
      </View>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  overlays: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingBottom: LEGAL_NOTICE_HEIGHT,
    pointerEvents: 'box-none',
  },
  top: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  bottomGroup: { alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none' },
  stacked: { flexDirection: 'column-reverse' },
  sideBySide: { flexDirection: 'row', justifyContent: 'flex-end' },
  bottom: { pointerEvents: 'box-none' },
  fullWidth: { alignSelf: 'stretch' },
  remainingWidth: { flex: 1 },
});
