import { useFocusEffect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useLayoutSize } from './layout-size';
import { Screen } from './screen';
import { createStyles } from './theme';
import { shadows, sizes } from './tokens';

interface DetailLayoutProps {
  /** The panel's content. Without it, the panel is closed. */
  detail: ReactNode;
  onCloseDetail: () => void;
  children: ReactNode;
}

/**
 * A screen with a detail panel: beside the content in landscape, over its edge in portrait, and covering it on a
 * phone. The tree is the same in all three, so rotation keeps the panel's state.
 */
export function DetailLayout({ detail, onCloseDetail, children }: DetailLayoutProps): ReactElement {
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const isOpen = Boolean(detail);
  const isCovering = isOpen && layoutSize !== 'expanded';

  useFocusEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseDetail();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <View style={styles.layout}>
      <View aria-hidden={isCovering} style={[styles.content, isOpen && layoutSize === 'compact' && styles.hidden]}>
        <Screen>{children}</Screen>
      </View>
      {isOpen && layoutSize === 'medium' && (
        <Pressable aria-hidden tabIndex={-1} onPress={onCloseDetail} style={styles.scrim} />
      )}
      {isOpen && (
        <View style={styles[layoutSize]}>
          <Screen background="surface">{detail}</Screen>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  hidden: { opacity: 0 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  expanded: { width: sizes.panel, borderLeftWidth: 1, borderLeftColor: colors.border },
  medium: { ...StyleSheet.absoluteFill, left: 'auto', width: sizes.panel, boxShadow: shadows.floating },
  compact: { ...StyleSheet.absoluteFill },
}));
