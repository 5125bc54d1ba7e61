import { useIsOnline } from '../../realtime/use-is-online';
import type { ButtonProps } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { showSuccessToast } from '../../ui/toast';
import { useDeleteDocumentMutation } from './document-hooks';

interface DeletionOptions {
  /** The label of the button and of its confirmation. */
  verb: 'Delete' | 'Reject' | 'Withdraw';
  consequence: string;
  successMessage: string;
  onDeleted: () => void;
}

/** Returns the props of a button that deletes the document after a confirmation, and the last failure. */
export function useDocumentDeletion(
  documentId: string,
  { verb, consequence, successMessage, onDeleted }: DeletionOptions,
): { buttonProps: ButtonProps; error: Error | null } {
  const isOnline = useIsOnline();
  const { mutate: deleteDocument, isPending, error } = useDeleteDocumentMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${verb} this document?`,
      message: consequence,
      confirmLabel: verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteDocument(documentId, {
      onSuccess: () => {
        showSuccessToast(successMessage);
        onDeleted();
      },
    });
  }

  return {
    buttonProps: { label: verb, isDisabled: !isOnline, isLoading: isPending, onPress: () => void confirmDeletion() },
    error,
  };
}
