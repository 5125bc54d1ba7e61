import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { createStyles } from '../../ui/theme';
import { radii, sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface PhotoTileProps {
  url: string;
  title: string;
  onView: () => void;
  onRemove: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ url, title, onView, onRemove, style }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      <Touchable aria-label={`View ${title}`} onPress={onView} style={StyleSheet.absoluteFill}>
        <Image source={url} accessibilityLabel={title} contentFit="cover" style={StyleSheet.absoluteFill} />
      </Touchable>
      <Touchable aria-label={`Remove ${title}`} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon icon={X} size={16} color="white" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeIcon: { padding: 6, borderRadius: radii.full, backgroundColor: colors.rail },
}));
