import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { darkColors, radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';
import { ZoomableView } from './zoomable-view';

export interface ViewerImage {
  url: string;
  /** Shown until the full image has loaded. */
  thumbnailUrl?: string | null;
  title: string;
  caption?: string;
}

interface ImageViewerProps {
  images: ViewerImage[];
  initialIndex?: number;
  onClose: () => void;
}

/** Full screen and dark in both themes. It is open while it is mounted. */
export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [failedUrl, setFailedUrl] = useState<string>();
  const image = images[index];
  if (!image) return null;
  const caption = failedUrl === image.url ? "Couldn't load the full image. Check your connection." : image.caption;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={image.title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <View style={styles.texts}>
            <Text role="heading" variant="subheading" color="onRail">
              {image.title}
            </Text>
            {caption ? (
              <Text variant="secondary" color="onRailMuted">
                {caption}
              </Text>
            ) : null}
          </View>
          <ViewerButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ZoomableView key={index}>
          <Image
            source={{ uri: image.url }}
            placeholder={image.thumbnailUrl ? { uri: image.thumbnailUrl } : undefined}
            accessibilityLabel={image.title}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            onError={() => setFailedUrl(image.url)}
            style={styles.image}
          />
        </ZoomableView>
        {images.length > 1 && (
          <View style={styles.bar}>
            <ViewerButton
              icon={ChevronLeft}
              label="Previous image"
              onPress={() => setIndex((index + images.length - 1) % images.length)}
            />
            <Text weight="semibold" color="onRail" isTabular>{`${index + 1} of ${images.length}`}</Text>
            <ViewerButton
              icon={ChevronRight}
              label="Next image"
              onPress={() => setIndex((index + 1) % images.length)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ViewerButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ViewerButton({ icon, label, onPress }: ViewerButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color="onRail" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.rail },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  texts: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: darkColors.surfaceMuted,
  },
});
