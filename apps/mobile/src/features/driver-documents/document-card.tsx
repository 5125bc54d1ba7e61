import type { FleetDocument } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { DocumentBadge } from '../documents/document-badge';
import { DocumentFacts } from '../documents/document-facts';
import { DOCUMENT_TYPE_ICONS } from '../documents/document-labels';

export function DocumentCard({ document, onPress }: { document: FleetDocument; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card style={{ gap: spacing.md }}>
        <RowContent
          leading={<IconTile icon={DOCUMENT_TYPE_ICONS[document.type]} size={44} />}
          title={DOCUMENT_TYPE_LABELS[document.type]}
          subtitle={formatCount(document.fileKeys.length, 'file')}
          trailing={<DocumentBadge document={document} />}
        />
        <DocumentFacts document={document} />
      </Card>
    </Touchable>
  );
}

export function DocumentCardSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonGroup style={{ gap: spacing.md }}>
        <Row gap="md">
          <Skeleton width={44} height={44} radius={radii.control} />
          <Column gap="sm" flex={1}>
            <Skeleton width={120} />
            <Skeleton width={48} height={10} />
          </Column>
          <Skeleton width={64} height={22} />
        </Row>
        <Skeleton height={100} radius={radii.control} />
      </SkeletonGroup>
    </Card>
  );
}
