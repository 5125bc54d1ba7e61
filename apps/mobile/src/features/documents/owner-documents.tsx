import type { DocumentOwner } from '@fleet/contract/documents';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Column, Divider } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useOwnerDocumentsQuery } from './document-hooks';
import { DocumentRow } from './document-row';
import { AddDocumentSheet } from './document-sheets';

/** The Documents section of a driver's or a vehicle's panel. */
export function OwnerDocuments(owner: DocumentOwner): ReactElement {
  const documentsQuery = useOwnerDocumentsQuery(owner.ownerId);
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);

  function renderContent(): ReactNode {
    if (documentsQuery.isPending) return <ListSkeleton rowCount={2} />;
    if (documentsQuery.isLoadingError) {
      const action = { label: 'Retry', onPress: () => void documentsQuery.refetch() };
      return (
        <Notice>
          <Banner tone="danger" title={getErrorMessage(documentsQuery.error)} action={action} />
        </Notice>
      );
    }
    if (documentsQuery.data.length === 0) {
      return (
        <Notice>
          <Text color="textMuted">No documents yet.</Text>
        </Notice>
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
          onPress: () => setIsAdding(true),
        }}
      />
      {renderContent()}
      {isAdding && <AddDocumentSheet owner={owner} onClose={() => setIsAdding(false)} />}
    </>
  );
}

function Notice({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <Column padding="xl">{children}</Column>
      <Divider />
    </>
  );
}
