import { useState, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { SectionNotice } from '../../ui/detail-panel';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { QueryErrorBanner } from '../query-errors/query-error';
import type { DocumentDraft, NamedOwner } from './document-draft';
import { useOwnerDocumentsQuery } from './document-hooks';
import { DocumentRow } from './document-row';
import { DocumentSheet } from './document-sheet';

/** The Documents section of a driver's or a vehicle's panel. */
export function OwnerDocuments(owner: NamedOwner): ReactElement {
  const documentsQuery = useOwnerDocumentsQuery(owner.ownerId);
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState<DocumentDraft>();

  function renderContent(): ReactNode {
    if (documentsQuery.isPending) return <ListSkeleton rowCount={2} />;
    if (documentsQuery.isLoadingError) {
      return (
        <SectionNotice>
          <QueryErrorBanner title="Couldn't load the documents" query={documentsQuery} />
        </SectionNotice>
      );
    }
    if (documentsQuery.data.length === 0) {
      return (
        <SectionNotice>
          <Text color="textMuted">No documents yet.</Text>
        </SectionNotice>
      );
    }
    return documentsQuery.data.map((document) => <DocumentRow key={document.id} document={document} />);
  }

  return (
    <>
      <SectionHeader
        title="Documents"
        action={{
          label: 'Add',
          accessibilityLabel: 'Add a document',
          isDisabled: !isOnline,
          onPress: () => setDraft({ action: 'add', owner }),
        }}
      />
      {renderContent()}
      {draft && <DocumentSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
