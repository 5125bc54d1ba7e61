import type { Proof } from '@fleet/contract/proofs';
import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { PROOF_REQUIREMENT_LABELS } from '../trips/trip-labels';

const BACKDROP_BLUR_RADIUS = 32;
const MIN_VISIBLE_RATIO = 0.85;

interface ProofImageProps {
  proof: Proof;
  url: string;
  isLarge: boolean;
  onError: () => void;
}

/** Fills its parent. */
export function ProofImage({ proof, url, isLarge, onError }: ProofImageProps): ReactElement {
  const { colors } = useTheme();
  const imageProps: ImageProps = {
    // The signed link changes with every response, but the file never does.
    source: { uri: url, cacheKey: `${proof.fileKey}:thumbnail` },
    accessibilityLabel: PROOF_REQUIREMENT_LABELS[proof.kind],
    onError,
    style: StyleSheet.absoluteFill,
  };
  if (proof.kind === 'signature') {
    return <Image {...imageProps} contentFit="contain" style={[imageProps.style, { backgroundColor: colors.white }]} />;
  }
  return isLarge ? <LargePhoto {...imageProps} /> : <Image {...imageProps} contentFit="cover" />;
}

/** Covers its parent if `MIN_VISIBLE_RATIO` of the photo stays visible. Otherwise it is whole, over a blurred copy. */
function LargePhoto(imageProps: ImageProps): ReactElement {
  const [photoAspectRatio, setPhotoAspectRatio] = useState(0);
  const [tileAspectRatio, setTileAspectRatio] = useState(1);
  const visibleRatio = Math.min(photoAspectRatio, tileAspectRatio) / Math.max(photoAspectRatio, tileAspectRatio);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setTileAspectRatio(layout.width / layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Image
        source={imageProps.source}
        accessibilityLabel=""
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={styles.backdrop}
      />
      <Image
        {...imageProps}
        contentFit={visibleRatio >= MIN_VISIBLE_RATIO ? 'cover' : 'contain'}
        onLoad={({ source }) => setPhotoAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends past the tile, because a blur fades the image's edges.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS },
});
