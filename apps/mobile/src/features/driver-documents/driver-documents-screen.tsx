import type { FleetDocument } from '@fleet/contract/documents';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useAccount } from '../../session/session-hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useRefreshProps } from '../../ui/refresh-props';
import { Screen, ScreenHeader, useScreenGutter } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { useOwnerDocumentsQuery } from '../documents/document-hooks';
import { ExpiringDocumentBanner } from '../documents/expiring-document-banner';
import { QueryErrorState } from '../query-errors/query-error';
import { DocumentCard, DocumentCardSkeleton } from './document-card';
import { OwnDocumentSheet } from './own-document-sheet';
import { QueuedDocuments, useQueuedDocuments } from './queued-documents';
import { UploadDocumentSheet } from './upload-document-sheet';

type OpenSheet = { kind: 'view'; document: FleetDocument } | { kind: 'upload'; renewedDocument?: FleetDocument };

export function DriverDocumentsScreen(): ReactElement {
  const gutter = useScreenGutter();
  const documentsQuery = useOwnerDocumentsQuery(useAccount().user.id);
  const queuedDocuments = useQueuedDocuments();
  const { refetch } = documentsQuery;
  const refreshProps = useRefreshProps(refetch);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const queuedCount = queuedDocuments.length;

  // A document that leaves the outbox is on the server by then.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [queuedCount, refetch]);

  function renderDocuments(): ReactNode {
    if (documentsQuery.isPending) return <DocumentCardSkeleton />;
    if (documentsQuery.isLoadingError) {
      return <QueryErrorState title="Couldn't load your documents" query={documentsQuery} />;
    }
    const documents = documentsQuery.data;
    if (documents.length === 0) {
      const message = "Add a photo of your license, and you'll be reminded before it expires.";
      return queuedCount > 0 ? null : (
        <EmptyState icon={IdCard} tone="info" title="No documents yet" message={message} />
      );
    }
    return documents.map((document) => (
      <DocumentCard key={document.id} document={document} onPress={() => setOpenSheet({ kind: 'view', document })} />
    ));
  }

  return (
    <Screen>
      <ScreenHeader title="Documents" />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={{ flexGrow: 1, gap: spacing.md, paddingHorizontal: gutter }}
      >
        <ExpiringDocumentBanner onPress={(renewedDocument) => setOpenSheet({ kind: 'upload', renewedDocument })} />
        {queuedCount > 0 && <QueuedDocuments documents={queuedDocuments} />}
        {renderDocuments()}
      </ScrollView>
      <Button
        size="large"
        icon={Plus}
        label="Add a document"
        onPress={() => setOpenSheet({ kind: 'upload' })}
        style={{ margin: gutter }}
      />
      {openSheet?.kind === 'view' && (
        <OwnDocumentSheet
          document={openSheet.document}
          onRenew={() => setOpenSheet({ kind: 'upload', renewedDocument: openSheet.document })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'upload' && (
        <UploadDocumentSheet renewedDocument={openSheet.renewedDocument} onClose={closeSheet} />
      )}
    </Screen>
  );
}
