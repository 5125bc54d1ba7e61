import type { DocumentDetail } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { Avatar } from '../../ui/avatar';
import { DetailPanel } from '../../ui/detail-panel';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { PanelHeader } from '../../ui/panel-header';
import { SectionHeader } from '../../ui/section-header';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii, spacing } from '../../ui/tokens';
import { QueryErrorState } from '../query-errors/query-error';
import { DocumentActions } from './document-actions';
import { DocumentBadge } from './document-badge';
import type { DocumentDraft } from './document-draft';
import { DocumentFacts } from './document-facts';
import { useDocumentQuery, useOwnerDocumentsQuery } from './document-hooks';
import { DOCUMENT_TYPE_ICONS, OWNER_TYPE_LABELS } from './document-labels';
import { DocumentNotice } from './document-notice';
import { DocumentRow } from './document-row';
import { DocumentSheet } from './document-sheet';
import { FileGrid } from './file-grid';

interface DocumentPanelProps {
  documentId: string;
  /** `undefined` closes the panel. */
  onSelect: (documentId: string | undefined) => void;
}

export function DocumentPanel({ documentId, onSelect }: DocumentPanelProps): ReactElement {
  const documentQuery = useDocumentQuery(documentId);
  const { data: document, error } = documentQuery;
  const [draft, setDraft] = useState<DocumentDraft>();
  const closePanel = (): void => onSelect(undefined);

  if (!document || hasErrorCode(error, 'not_found')) {
    return (
      <>
        <PanelHeader title="Document" onClose={closePanel} />
        <MissingDocumentState query={documentQuery} />
      </>
    );
  }

  const { type, ownerType, ownerId, ownerName } = document;
  return (
    <DetailPanel
      label="Document"
      leading={<IconTile icon={DOCUMENT_TYPE_ICONS[type]} size={56} />}
      title={DOCUMENT_TYPE_LABELS[type]}
      subtitle={ownerName}
      subtitleAccessory={<DocumentBadge document={document} />}
      onClose={closePanel}
      summary={
        <>
          <DocumentActions document={document} onOpenDraft={setDraft} onDeleted={closePanel} />
          <DocumentNotice document={document} />
          <DocumentFacts document={document} />
          <FileGrid files={document.files} />
        </>
      }
    >
      <SectionHeader title="Belongs to" />
      <ListRow
        leading={ownerType === 'driver' ? <Avatar name={ownerName} /> : <IconTile icon={Truck} />}
        title={ownerName}
        subtitle={OWNER_TYPE_LABELS[ownerType]}
        hasChevron
        onPress={() => router.navigate(ownerType === 'driver' ? `/drivers?id=${ownerId}` : `/vehicles?id=${ownerId}`)}
      />
      {type !== 'other' && <OtherVersions document={document} />}
      {draft && <DocumentSheet draft={draft} onClose={() => setDraft(undefined)} onSaved={onSelect} />}
    </DetailPanel>
  );
}

function MissingDocumentState({ query }: { query: UseQueryResult }): ReactElement {
  if (hasErrorCode(query.error, 'not_found')) return <EmptyState icon={FileX} title="This document was deleted" />;
  if (query.isError) return <QueryErrorState title="Couldn't load the document" query={query} />;
  return (
    <SkeletonGroup style={{ gap: spacing.lg, paddingHorizontal: spacing.xl }}>
      <Skeleton height={44} radius={radii.control} />
      <Skeleton height={64} radius={radii.control} />
      <Skeleton height={220} radius={radii.control} />
    </SkeletonGroup>
  );
}

/** The owner's other documents of the same type: pending and current ones first, then the history, latest expiry first. */
function OtherVersions({ document }: { document: DocumentDetail }): ReactElement | null {
  const { id, ownerId, type } = document;
  const { data: activeDocuments = [] } = useOwnerDocumentsQuery(ownerId, { type });
  const { data: replacedDocuments = [] } = useOwnerDocumentsQuery(ownerId, { type, approvalStatus: 'replaced' });
  const versions = [...replacedDocuments, ...activeDocuments].filter((version) => version.id !== id).reverse();
  if (versions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Other versions" />
      {versions.map((version) => (
        <DocumentRow key={version.id} document={version} title={`No. ${version.number}`} />
      ))}
    </>
  );
}
