import type { FleetDocument } from '@fleet/contract/documents';
import { describeExpiry, DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { upperFirst } from 'es-toolkit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { useFormat } from '../../format/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii } from '../../ui/tokens';
import { DocumentFacts } from '../documents/document-facts';
import { useDocumentQuery } from '../documents/document-hooks';
import { FileGrid } from '../documents/file-grid';
import { useDocumentDeletion } from '../documents/use-document-deletion';
import { QueryErrorBanner } from '../query-errors/query-error';

interface OwnDocumentSheetProps {
  document: FleetDocument;
  onRenew: () => void;
  onClose: () => void;
}

export function OwnDocumentSheet({ document, onRenew, onClose }: OwnDocumentSheetProps): ReactElement {
  const { today } = useFormat();
  const withdrawal = useDocumentDeletion(document.id, {
    verb: 'Withdraw',
    consequence: 'It is deleted before a manager reviews it.',
    successMessage: 'Document withdrawn',
    onDeleted: onClose,
  });
  const isPending = document.approvalStatus === 'pending';

  const footer = isPending ? (
    <Button {...withdrawal.buttonProps} variant="dangerSecondary" style={{ flex: 1 }} />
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
      {withdrawal.error && <Banner tone="danger" title={getErrorMessage(withdrawal.error)} />}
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
