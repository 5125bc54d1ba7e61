import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPadding } from '../../platform/map';
import { Icon } from '../../ui/icon';
import { createStyles } from '../../ui/theme';

/** Covers a map whose area is not known yet. */
export function MapPlaceholder({ padding }: { padding: MapPadding }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <View style={[styles.visibleArea, padding]}>
        <Icon icon={MapIcon} size={48} color="inputBorder" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { backgroundColor: colors.surfaceMuted },
  visibleArea: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
}));
