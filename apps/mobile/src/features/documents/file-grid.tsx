import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFiles } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ImageViewer, type ViewerImage } from '../../ui/image-viewer';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { isLocalFile, type DraftFile } from './document-draft';

interface FileTile extends ViewerImage {
  key: string;
  file: DraftFile;
}

/** `thumbnailUrl` is null for a PDF. */
function toTile(file: DraftFile, index: number, localFiles: LocalFiles): FileTile {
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
  /** Adds a remove button to each file, and makes the tiles smaller. */
  onRemove?: (file: DraftFile) => void;
}

/** A photo opens full screen, and a stored PDF opens in the system's viewer. */
export function FileGrid({ files, onRemove }: FileGridProps): ReactElement {
  const styles = useStyles();
  const { files: localFiles, links } = usePlatform();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const tiles = files.map((file, index) => toTile(file, index, localFiles));
  const photos = tiles.filter(({ thumbnailUrl }) => thumbnailUrl);
  const tileStyle = onRemove ? styles.smallTile : [styles.largeTile, tiles.length > 1 && styles.halfTile];

  function renderTile(tile: FileTile): ReactElement {
    const { key, file, title, url, thumbnailUrl } = tile;
    return (
      <View key={key} style={[styles.tile, tileStyle]}>
        <Touchable
          aria-label={`View ${title}`}
          disabled={!thumbnailUrl && isLocalFile(file)}
          onPress={() => (thumbnailUrl ? setViewedIndex(photos.indexOf(tile)) : void links.openUrl(url))}
          style={styles.content}
        >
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
              <Text variant="caption" weight="semibold" color="textMuted" maxLineCount={1}>
                {title}
              </Text>
            </>
          )}
        </Touchable>
        {onRemove && (
          <IconButton
            size="small"
            variant="floating"
            icon={X}
            label={`Remove ${title}`}
            onPress={() => onRemove(file)}
            style={styles.remove}
          />
        )}
      </View>
    );
  }

  return (
    <Row gap="sm" align="flex-start" isWrapping>
      {tiles.map(renderTile)}
      {viewedIndex !== undefined && (
        <ImageViewer images={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(undefined)} />
      )}
    </Row>
  );
}

/** The proportions of an identity card. */
const TILE_ASPECT_RATIO = 1.586;

const useStyles = createStyles(({ colors }) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  largeTile: { width: '100%', aspectRatio: TILE_ASPECT_RATIO },
  halfTile: { width: '48.6%' },
  smallTile: { width: 132, height: 96 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
  remove: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
