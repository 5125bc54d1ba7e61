import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOutboxEntries } from '../../driver/driver-hooks';
import type { OutboxItem } from '../../outbox/outbox-item';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import { DOCUMENT_TYPE_ICONS } from '../documents/document-labels';

type QueuedDocument = Extract<OutboxItem, { kind: 'document' }> & { isRejected: boolean };

/** The documents that are still in the outbox. */
export function useQueuedDocuments(): QueuedDocument[] {
  return useOutboxEntries().flatMap(({ item, rejectionCode }) =>
    item.kind === 'document' ? [{ ...item, isRejected: Boolean(rejectionCode) }] : [],
  );
}

export function QueuedDocuments({ documents }: { documents: QueuedDocument[] }): ReactElement {
  return (
    <Card isFlush>
      {documents.map(({ id, fields, isRejected }, index) => (
        <ListRow
          key={id}
          leading={<IconTile icon={DOCUMENT_TYPE_ICONS[fields.type]} size={44} />}
          title={DOCUMENT_TYPE_LABELS[fields.type]}
          subtitle={isRejected ? 'Tap to retry or delete' : 'Saved, waiting to upload'}
          trailing={isRejected ? <Badge tone="danger" label="Not accepted" /> : <Badge label="Waiting" />}
          hasDivider={index < documents.length - 1}
          onPress={() => router.push('/driver/outbox')}
          style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.lg }}
        />
      ))}
    </Card>
  );
}
