// The manager's sheets. They save directly, and saving approves the document.
import type { DocumentDetail, DocumentOwner, FleetDocument } from '@fleet/contract/documents';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { showSuccessToast } from '../../ui/toast';
import { DocumentFormSheet } from './document-form-sheet';
import { useSaveDocumentMutation } from './document-hooks';

interface AddDocumentSheetProps {
  owner?: DocumentOwner;
  /** Supplies the owner, the type and the number. */
  renewedDocument?: FleetDocument;
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (documentId: string) => void;
}

export function AddDocumentSheet({ owner, renewedDocument, onClose, onSaved }: AddDocumentSheetProps): ReactElement {
  const saveDocument = useSaveDocumentMutation(undefined);
  return (
    <DocumentFormSheet
      title={renewedDocument ? 'Renew document' : 'Add a document'}
      subtitle={renewedDocument?.ownerName}
      submitLabel="Save"
      initialValues={renewedDocument ? pick(renewedDocument, ['ownerType', 'ownerId', 'type', 'number']) : { ...owner }}
      onSave={async (draft) => {
        const { id } = await saveDocument.mutateAsync(draft);
        showSuccessToast('Document saved');
        onClose();
        onSaved?.(id);
      }}
      onClose={onClose}
    />
  );
}

export function EditDocumentSheet({
  document,
  onClose,
}: {
  document: DocumentDetail;
  onClose: () => void;
}): ReactElement {
  const saveDocument = useSaveDocumentMutation(document.id);
  return (
    <DocumentFormSheet
      title="Edit document"
      subtitle={document.ownerName}
      submitLabel={document.approvalStatus === 'pending' ? 'Save and approve' : 'Save'}
      initialValues={{
        ...pick(document, ['ownerType', 'ownerId', 'type', 'number', 'expiresOn', 'files']),
        issuedOn: document.issuedOn ?? '',
      }}
      approvedType={document.approvalStatus === 'pending' ? undefined : document.type}
      onSave={async (draft) => {
        await saveDocument.mutateAsync(draft);
        showSuccessToast('Changes saved');
        onClose();
      }}
      onClose={onClose}
    />
  );
}
