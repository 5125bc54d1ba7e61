import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFiles } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { Icon } from '../../ui/icon';
import { ImageViewer, type ViewerImage } from '../../ui/image-viewer';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { isLocalFile, type DraftFile } from './document-draft';

export const THUMBNAIL_SIZE = { width: 96, height: 64 };
/** The proportions of an identity card. */
const TILE_ASPECT_RATIO = 1.586;

/** `thumbnailUrl` is null for a PDF. */
interface FileTile extends ViewerImage {
  key: string;
  file: DraftFile;
}

function createTile(file: DraftFile, index: number, localFiles: LocalFiles): FileTile {
  const photoTitle = `Photo ${index + 1}`;
  if (!isLocalFile(file)) {
    return { ...file, key: file.fileKey, file, title: file.thumbnailUrl ? photoTitle : `PDF ${index + 1}` };
  }
  const url = localFiles.getUri(file.path);
  const isImage = file.mimeType.startsWith('image/');
  return { key: file.path, file, url, thumbnailUrl: isImage ? url : null, title: isImage ? photoTitle : file.name };
}

interface FileGridProps {
  files: DraftFile[];
  /** Shrinks the tiles to thumbnails, each with a remove button. */
  onRemove?: (file: DraftFile) => void;
  /** Follows the last tile, on its line if there is room. */
  children?: ReactNode;
}

/** A photo opens full screen, and a stored PDF opens in the system's viewer. */
export function FileGrid({ files, onRemove, children }: FileGridProps): ReactElement {
  const styles = useStyles();
  const { files: localFiles, links } = usePlatform();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const tiles = files.map((file, index) => createTile(file, index, localFiles));
  const photos = tiles.filter(({ thumbnailUrl }) => thumbnailUrl);
  const sizeStyle = onRemove ? styles.thumbnail : [styles.fullWidth, tiles.length > 1 && styles.halfWidth];

  function openTile(tile: FileTile): void {
    if (tile.thumbnailUrl) setViewedIndex(photos.indexOf(tile));
    else void links.openUrl(tile.url);
  }

  return (
    <Row gap="sm" align="flex-start" isWrapping>
      {tiles.map((tile) => (
        <View key={tile.key} style={sizeStyle}>
          <FilePreview tile={tile} onPress={() => openTile(tile)} />
          {onRemove && <RemoveButton label={`Remove ${tile.title}`} onPress={() => onRemove(tile.file)} />}
        </View>
      ))}
      {children}
      {viewedIndex !== undefined && (
        <ImageViewer images={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(undefined)} />
      )}
    </Row>
  );
}

function FilePreview({ tile, onPress }: { tile: FileTile; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { key, file, title, thumbnailUrl } = tile;
  const isLocalPdf = !thumbnailUrl && isLocalFile(file);
  return (
    <Touchable aria-label={`View ${title}`} disabled={isLocalPdf} onPress={onPress} style={styles.preview}>
      {thumbnailUrl ? (
        <Image
          source={{ uri: thumbnailUrl, cacheKey: key }}
          accessibilityLabel={title}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon icon={FileText} size={24} color="textMuted" />
          <Text
            variant="caption"
            weight="semibold"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** The circle is smaller than its touch target, so that it hides little of the thumbnail. */
function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.removeTarget}>
      <View style={styles.removeCircle}>
        <Icon icon={X} size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  fullWidth: { width: '100%', aspectRatio: TILE_ASPECT_RATIO },
  halfWidth: { width: '48.6%' },
  thumbnail: THUMBNAIL_SIZE,
  // Overhangs the corner, so that a press on the thumbnail's centre opens the file.
  removeTarget: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingTop: spacing.lg,
    paddingRight: spacing.lg,
  },
  removeCircle: {
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
}));
