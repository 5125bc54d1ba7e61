import { useState, type ReactElement } from 'react';
import { showSuccessToast } from '../../ui/toast';
import type { DocumentDraft, DocumentFormOutput } from './document-draft';
import { DocumentFormSheet } from './document-form-sheet';
import { useSaveDocumentMutation } from './document-hooks';
import { useDocumentDraftStorage } from './use-document-draft-storage';

interface DocumentSheetProps {
  draft: DocumentDraft;
  onClose: () => void;
  onSaved?: (documentId: string) => void;
}

/** The manager's form. It saves directly, and saving approves the document. */
export function DocumentSheet({ draft, onClose, onSaved }: DocumentSheetProps): ReactElement {
  const editedDocument = draft.action === 'edit' ? draft.document : undefined;
  const saveMutation = useSaveDocumentMutation(editedDocument?.id);

  async function saveDocument(output: DocumentFormOutput): Promise<void> {
    const { id } = await saveMutation.mutateAsync(output);
    showSuccessToast(editedDocument ? 'Changes saved' : 'Document saved');
    onSaved?.(id);
  }

  return (
    <DocumentFormSheet
      draft={draft}
      subtitle={draft.action === 'add' ? draft.owner?.ownerName : draft.document.ownerName}
      submitLabel={editedDocument?.approvalStatus === 'pending' ? 'Save and approve' : 'Save'}
      onSave={saveDocument}
      onClose={onClose}
    />
  );
}

/** Reopens the form that was open when the app was last killed. */
export function RestoredDocumentSheet(): ReactElement | undefined {
  const [draft, setDraft] = useState(useDocumentDraftStorage().findDraft);
  return draft && <DocumentSheet draft={draft} onClose={() => setDraft(undefined)} />;
}
