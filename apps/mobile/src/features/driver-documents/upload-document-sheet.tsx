import type { FleetDocument } from '@fleet/contract/documents';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useDriverServices } from '../../driver/driver-hooks';
import { usePlatform } from '../../platform/platform-context';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { showSuccessToast } from '../../ui/toast';
import { isLocalFile, type DocumentDraft } from '../documents/document-draft';
import { DocumentFormSheet } from '../documents/document-form-sheet';

interface UploadDocumentSheetProps {
  /** Supplies the type and the number. */
  renewedDocument?: FleetDocument;
  onClose: () => void;
}

/** Saves to the outbox, so it works without a connection. */
export function UploadDocumentSheet({ renewedDocument, onClose }: UploadDocumentSheetProps): ReactElement {
  const { user } = useAccount();
  const { outbox } = useDriverServices();
  const { createId } = usePlatform();
  const isOnline = useIsOnline();

  async function enqueueDocument({ files, ...fields }: DocumentDraft): Promise<void> {
    const outboxFiles = files.filter(isLocalFile).map((file) => ({ id: createId(), file }));
    outbox.enqueue([{ kind: 'document', id: createId(), fields, files: outboxFiles }]);
    showSuccessToast(isOnline ? 'Saved, uploading now' : 'Saved, waiting to upload');
    onClose();
  }

  return (
    <DocumentFormSheet
      title={renewedDocument ? 'Renew document' : 'Add a document'}
      subtitle="It counts once a manager approves it."
      submitLabel="Send for approval"
      worksOffline
      initialValues={{
        ownerType: 'driver',
        ownerId: user.id,
        ...(renewedDocument && pick(renewedDocument, ['type', 'number'])),
      }}
      onSave={enqueueDocument}
      onClose={onClose}
    />
  );
}
