import { clamp } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDriverServices } from '../../driver/driver-hooks';
import type { ProofDraft } from '../../driver/proof-drafts';
import { saveOrShowError } from '../../driver/save-or-show-error';
import type { ImageSource, LocalFile } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { Button } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { ImageViewer } from '../../ui/image-viewer';
import { useLayoutSize, type LayoutSize } from '../../ui/layout-size';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { PickFailureBanner, type PickFailure } from '../file-picking/pick-failure-banner';
import { SourceTile } from '../file-picking/source-tile';
import { PhotoTile } from './photo-tile';

const SOURCES = [
  { source: 'camera', icon: Camera, label: 'Take photo' },
  { source: 'gallery', icon: Images, label: 'From gallery' },
] as const;
const MAX_PHOTO_COUNT = 4;
const MIN_TILE_HEIGHT = 112;
const MAX_TILE_HEIGHTS: Record<LayoutSize, number> = { compact: 176, medium: 400, expanded: 176 };
/** The rest of the proof screen. The tiles get the remaining window height, so that the signature pad stays in view. */
const RESERVED_HEIGHT = 560;

export function PhotoPicker({ draft, isInvalid }: { draft: ProofDraft; isInvalid: boolean }): ReactElement {
  const { imagePicker, files } = usePlatform();
  const { proofDrafts, tripActions } = useDriverServices();
  const [failure, setFailure] = useState<PickFailure>();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const isTextLarge = useIsTextLarge();
  const windowHeight = useWindowDimensions().height;
  const maxTileHeight = MAX_TILE_HEIGHTS[useLayoutSize()];
  const tileSize = { minHeight: clamp(windowHeight - RESERVED_HEIGHT, MIN_TILE_HEIGHT, maxTileHeight) };
  const { trip, photos } = draft;
  const canAddPhoto = photos.length < MAX_PHOTO_COUNT;
  const images = photos.map(({ file }, index) => ({ file, url: files.getUri(file.path), title: `Photo ${index + 1}` }));

  async function pickPhoto(source: ImageSource): Promise<void> {
    // Android can kill the app while the camera is open. A stored draft makes it reopen on this screen.
    if (!saveOrShowError(() => proofDrafts.updateDraft(trip, {}))) return;
    const result = await imagePicker.pickImage(source);
    setFailure(result.status === 'failed' ? result.reason : undefined);
    if (result.status === 'picked') saveOrShowError(() => tripActions.addPhoto(trip, result.file, source));
  }

  function removePhoto({ path }: LocalFile): void {
    const remainingPhotos = photos.filter(({ file }) => file.path !== path);
    if (saveOrShowError(() => proofDrafts.updateDraft(trip, { photos: remainingPhotos }))) void files.remove(path);
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" isWrapping>
        {images.map(({ file, url, title }, index) => (
          <PhotoTile
            key={file.path}
            url={url}
            title={title}
            onView={() => setViewedIndex(index)}
            onRemove={() => removePhoto(file)}
            style={[styles.photo, photos.length === 2 && styles.narrowPhoto, tileSize]}
          />
        ))}
        {canAddPhoto && !isTextLarge && (
          <View style={[photos.length === 0 ? styles.sourceRow : styles.sourceColumn, tileSize]}>
            {SOURCES.map(({ source, icon, label }) => (
              <SourceTile
                key={source}
                icon={icon}
                label={label}
                isInvalid={isInvalid}
                onPress={() => void pickPhoto(source)}
              />
            ))}
          </View>
        )}
      </Row>
      {canAddPhoto &&
        isTextLarge &&
        SOURCES.map(({ source, label }) => (
          <Button key={source} variant="secondary" label={label} onPress={() => void pickPhoto(source)} />
        ))}
      {failure && <PickFailureBanner failure={failure} />}
      {viewedIndex !== undefined && (
        <ImageViewer images={images} initialIndex={viewedIndex} onClose={() => setViewedIndex(undefined)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, flexBasis: '40%' },
  // Two photos share their row with the source tiles, which would otherwise wrap alone.
  narrowPhoto: { flexBasis: '25%' },
  sourceRow: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  sourceColumn: { width: 112, gap: spacing.sm },
});
