import type { Proof } from '@fleet/contract/proofs';
import { chunk } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { usePlatform } from '../../platform/platform-context';
import { Icon } from '../../ui/icon';
import { ImageViewer } from '../../ui/image-viewer';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PROOF_REQUIREMENT_LABELS } from '../trips/trip-labels';
import { ProofImage } from './proof-image';

interface ProofTileProps {
  proof: Proof;
  isLarge: boolean;
  onPress: () => void;
}

function ProofTile({ proof, isLarge, onPress }: ProofTileProps): ReactElement {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  const { kind, thumbnailUrl } = proof;
  const isPdf = thumbnailUrl === null;
  const hasImage = !isPdf && failedUrl !== thumbnailUrl;
  const isSignature = kind === 'signature';

  return (
    <Touchable
      aria-label={hasImage ? `View ${kind}` : undefined}
      onPress={onPress}
      style={[
        styles.tile,
        isLarge ? styles.largeTile : styles.smallTile,
        isLarge && isSignature && styles.largeSignatureTile,
      ]}
    >
      {hasImage ? (
        <ProofImage proof={proof} url={thumbnailUrl} isLarge={isLarge} onError={() => setFailedUrl(thumbnailUrl)} />
      ) : (
        <>
          <Icon icon={isPdf ? FileText : ImageOff} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {isPdf ? 'Open PDF' : `Couldn't load the ${kind}`}
          </Text>
        </>
      )}
    </Touchable>
  );
}

function TileGrid({ tiles }: { tiles: ReactElement[] }): ReactElement {
  return (
    <Column gap="sm">
      {chunk(tiles, 2).map(([firstTile, secondTile], rowIndex) => (
        <Row key={rowIndex} gap="sm">
          <Column flex={1}>{firstTile}</Column>
          <Column flex={1}>{secondTile}</Column>
        </Row>
      ))}
    </Column>
  );
}

/**
 * Thumbnails that open full screen. A PDF opens in the system's viewer.
 * They form a grid, or with `isLarge` share the height of the parent column.
 */
export function ProofTiles({ proofs, isLarge = false }: { proofs: Proof[]; isLarge?: boolean }): ReactElement {
  const { links } = usePlatform();
  const { formatDateTime } = useFormat();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const imageProofs = proofs.filter(({ thumbnailUrl }) => thumbnailUrl !== null);

  function openProof(proof: Proof): void {
    if (imageProofs.includes(proof)) setViewedIndex(imageProofs.indexOf(proof));
    else void links.openUrl(proof.url);
  }

  const tiles = proofs.map((proof) => (
    <ProofTile key={proof.id} proof={proof} isLarge={isLarge} onPress={() => openProof(proof)} />
  ));
  return (
    <>
      {isLarge ? tiles : <TileGrid tiles={tiles} />}
      {viewedIndex !== undefined && (
        <ImageViewer
          images={imageProofs.map(({ url, thumbnailUrl, kind, recipientName, capturedAt }) => ({
            // The original of a signature can be transparent, which is invisible on the viewer's dark background.
            url: kind === 'signature' && thumbnailUrl ? thumbnailUrl : url,
            thumbnailUrl,
            title: PROOF_REQUIREMENT_LABELS[kind],
            caption: joinDetails(recipientName && `Received by ${recipientName}`, formatDateTime(capturedAt)),
          }))}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  smallTile: { aspectRatio: 1.6 },
  largeTile: { flexGrow: 4, minHeight: 268, borderRadius: radii.card },
  largeSignatureTile: { flexGrow: 1, minHeight: 88 },
}));
