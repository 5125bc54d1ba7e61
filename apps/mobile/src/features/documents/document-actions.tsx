import type { DocumentDetail } from '@fleet/contract/documents';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, IconButton } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { Row } from '../../ui/stack';
import { showSuccessToast } from '../../ui/toast';
import { useApproveDocumentMutation, useDeleteDocumentMutation } from './document-hooks';
import { AddDocumentSheet, EditDocumentSheet } from './document-sheets';

interface DocumentActionsProps {
  document: DocumentDetail;
  /** Called with the renewal's id, or with `undefined` after a deletion. */
  onSelect: (documentId: string | undefined) => void;
}

function describeDeletion({ approvalStatus, ownerName, type }: DocumentDetail): string {
  if (approvalStatus === 'pending') return `It is deleted, and ${ownerName} is asked to upload it again.`;
  const hasPredecessors = approvalStatus === 'current' && type !== 'other';
  return `Its files and alerts are deleted too.${hasPredecessors ? ' If it replaced another, that one counts again.' : ''}`;
}

export function DocumentActions({ document, onSelect }: DocumentActionsProps): ReactElement {
  const isDisabled = !useIsOnline();
  const approveDocument = useApproveDocumentMutation(document.id);
  const deleteDocument = useDeleteDocumentMutation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'renew'>();
  const isPending = document.approvalStatus === 'pending';
  const deleteLabel = isPending ? 'Reject' : 'Delete';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${deleteLabel} this document?`,
      message: describeDeletion(document),
      confirmLabel: deleteLabel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteDocument.mutate(document.id, {
      onSuccess: () => {
        showSuccessToast(isPending ? 'Document rejected' : 'Document deleted');
        onSelect(undefined);
      },
    });
  }

  const editButton = { label: 'Edit', icon: Pencil, isDisabled, onPress: () => setOpenSheet('edit') };
  const deleteButton = {
    label: deleteLabel,
    isDisabled,
    isLoading: deleteDocument.isPending,
    onPress: () => void confirmDeletion(),
  };

  return (
    <Row gap="sm" isWrapping>
      {isPending && (
        <>
          <Button
            icon={Check}
            label="Approve"
            isDisabled={isDisabled}
            isLoading={approveDocument.isPending}
            onPress={() =>
              approveDocument.mutate(undefined, { onSuccess: () => showSuccessToast('Document approved') })
            }
            style={styles.wideButton}
          />
          <Button {...deleteButton} variant="dangerSecondary" style={styles.wideButton} />
          <IconButton {...editButton} />
        </>
      )}
      {document.approvalStatus === 'current' && document.type !== 'other' && (
        <Button
          variant={document.state === 'valid' ? 'secondary' : 'primary'}
          icon={RefreshCw}
          label="Renew"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('renew')}
          style={styles.wideButton}
        />
      )}
      {!isPending && (
        <>
          <Button {...editButton} variant="secondary" style={styles.wideButton} />
          <IconButton {...deleteButton} icon={Trash2} />
        </>
      )}
      {openSheet === 'edit' && <EditDocumentSheet document={document} onClose={() => setOpenSheet(undefined)} />}
      {openSheet === 'renew' && (
        <AddDocumentSheet renewedDocument={document} onClose={() => setOpenSheet(undefined)} onSaved={onSelect} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  wideButton: { flexGrow: 1, flexBasis: 120 },
});
