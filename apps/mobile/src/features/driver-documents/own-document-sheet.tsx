import type { FleetDocument } from '@fleet/contract/documents';
import { describeExpiry, DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { upperFirst } from 'es-toolkit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { Sheet } from '../../ui/sheet';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { showSuccessToast } from '../../ui/toast';
import { radii } from '../../ui/tokens';
import { DocumentFacts } from '../documents/document-facts';
import { useDeleteDocumentMutation, useDocumentQuery } from '../documents/document-hooks';
import { FileGrid } from '../documents/file-grid';
import { QueryErrorBanner } from '../query-errors/query-error';

interface OwnDocumentSheetProps {
  document: FleetDocument;
  onRenew: () => void;
  onClose: () => void;
}

export function OwnDocumentSheet({ document, onRenew, onClose }: OwnDocumentSheetProps): ReactElement {
  const { today } = useFormat();
  const isOnline = useIsOnline();
  const deleteDocument = useDeleteDocumentMutation();
  const isPending = document.approvalStatus === 'pending';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this document?',
      message: 'It is deleted before a manager reviews it.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteDocument.mutate(document.id, {
      onSuccess: () => {
        showSuccessToast('Document withdrawn');
        onClose();
      },
    });
  }

  const footer = isPending ? (
    <Button
      variant="dangerSecondary"
      label="Withdraw"
      isDisabled={!isOnline}
      isLoading={deleteDocument.isPending}
      onPress={() => void confirmWithdrawal()}
      style={{ flex: 1 }}
    />
  ) : (
    <Button icon={RefreshCw} label="Renew" onPress={onRenew} style={{ flex: 1 }} />
  );

  return (
    <Sheet
      title={DOCUMENT_TYPE_LABELS[document.type]}
      subtitle={
        isPending ? 'Waiting for a manager to approve it' : upperFirst(describeExpiry(document.expiresOn, today))
      }
      footer={footer}
      onClose={onClose}
    >
      {deleteDocument.error && <Banner tone="danger" title={getErrorMessage(deleteDocument.error)} />}
      <DocumentFacts document={document} />
      <DocumentFiles documentId={document.id} />
    </Sheet>
  );
}

function DocumentFiles({ documentId }: { documentId: string }): ReactElement {
  const documentQuery = useDocumentQuery(documentId);
  if (documentQuery.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={200} radius={radii.control} />
      </SkeletonGroup>
    );
  }
  if (documentQuery.isLoadingError) return <QueryErrorBanner title="Couldn't load the files" query={documentQuery} />;
  return <FileGrid files={documentQuery.data.files} />;
}
