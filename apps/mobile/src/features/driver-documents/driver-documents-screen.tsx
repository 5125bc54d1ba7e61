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
import { useDocumentDraftStorage } from '../documents/use-document-draft-storage';
import { useIsPhoneLandscape } from '../driver-shell/use-is-phone-landscape';
import { QueryErrorState } from '../query-errors/query-error';
import { DocumentCard, DocumentCardSkeleton } from './document-card';
import { ExpiringDocumentBanner } from './expiring-document-banner';
import { OwnDocumentSheet } from './own-document-sheet';
import { QueuedDocuments, useQueuedDocuments } from './queued-documents';
import { UploadDocumentSheet } from './upload-document-sheet';

export function DriverDocumentsScreen(): ReactElement {
  const gutter = useScreenGutter();
  const isLandscape = useIsPhoneLandscape();
  const { user } = useAccount();
  const documentsQuery = useOwnerDocumentsQuery(user.id);
  const queuedDocuments = useQueuedDocuments();
  const { refetch } = documentsQuery;
  const refreshProps = useRefreshProps(refetch);
  const [viewedDocument, setViewedDocument] = useState<FleetDocument>();
  const [draft, setDraft] = useState(useDocumentDraftStorage().findDraft);
  const queuedCount = queuedDocuments.length;

  // A document that leaves the outbox is on the server by then.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [queuedCount, refetch]);

  function addDocument(): void {
    setDraft({ action: 'add', owner: { ownerType: 'driver', ownerId: user.id, ownerName: user.name } });
  }

  function renewDocument(document: FleetDocument): void {
    setViewedDocument(undefined);
    setDraft({ action: 'renew', document });
  }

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
      <DocumentCard key={document.id} document={document} onPress={() => setViewedDocument(document)} />
    ));
  }

  const addProps = { icon: Plus, label: 'Add a document', onPress: addDocument };

  return (
    <Screen>
      <ScreenHeader title="Documents" actions={isLandscape && <Button {...addProps} />} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.md,
          paddingHorizontal: gutter,
          paddingBottom: isLandscape ? gutter : 0,
        }}
      >
        <ExpiringDocumentBanner onPress={renewDocument} />
        {queuedCount > 0 && <QueuedDocuments documents={queuedDocuments} />}
        {renderDocuments()}
      </ScrollView>
      {!isLandscape && <Button {...addProps} size="large" style={{ margin: gutter }} />}
      {viewedDocument && (
        <OwnDocumentSheet
          document={viewedDocument}
          onRenew={() => renewDocument(viewedDocument)}
          onClose={() => setViewedDocument(undefined)}
        />
      )}
      {draft && <UploadDocumentSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
