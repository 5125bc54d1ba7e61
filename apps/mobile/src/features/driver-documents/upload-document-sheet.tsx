import type { ReactElement } from 'react';
import { useDriverServices } from '../../driver/driver-hooks';
import { usePlatform } from '../../platform/platform-context';
import { useIsOnline } from '../../realtime/use-is-online';
import { showSuccessToast } from '../../ui/toast';
import { isLocalFile, type DocumentDraft, type DocumentFormOutput } from '../documents/document-draft';
import { DocumentFormSheet } from '../documents/document-form-sheet';

/** The driver's form. It saves to the outbox, so it works without a connection. */
export function UploadDocumentSheet({ draft, onClose }: { draft: DocumentDraft; onClose: () => void }): ReactElement {
  const { outbox } = useDriverServices();
  const { createId } = usePlatform();
  const isOnline = useIsOnline();

  async function enqueueDocument({ files, ...fields }: DocumentFormOutput): Promise<void> {
    const outboxFiles = files.filter(isLocalFile).map((file) => ({ id: createId(), file }));
    outbox.enqueue([{ kind: 'document', id: createId(), fields, files: outboxFiles }]);
    showSuccessToast(isOnline ? 'Saved, uploading now' : 'Saved, waiting to upload');
  }

  return (
    <DocumentFormSheet
      draft={draft}
      subtitle="It counts once a manager approves it."
      submitLabel="Send for approval"
      worksOffline
      onSave={enqueueDocument}
      onClose={onClose}
    />
  );
}
