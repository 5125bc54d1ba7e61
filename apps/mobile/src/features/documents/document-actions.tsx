import type { DocumentDetail } from '@fleet/contract/documents';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, IconButton } from '../../ui/button';
import { useEqualWidthStyle } from '../../ui/equal-width';
import { Row } from '../../ui/stack';
import type { DocumentDraft } from './document-draft';
import { useApproveDocumentMutation } from './document-hooks';
import { useDocumentDeletion } from './use-document-deletion';

interface DocumentActionsProps {
  document: DocumentDetail;
  onOpenDraft: (draft: DocumentDraft) => void;
  onDeleted: () => void;
}

export function DocumentActions(props: DocumentActionsProps): ReactElement {
  return props.document.approvalStatus === 'pending' ? <PendingActions {...props} /> : <ApprovedActions {...props} />;
}

function PendingActions({ document, onOpenDraft, onDeleted }: DocumentActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const equalWidthStyle = useEqualWidthStyle();
  const approval = useApproveDocumentMutation(document.id);
  const rejection = useDocumentDeletion(document.id, {
    verb: 'Reject',
    consequence: `It is deleted, and ${document.ownerName} is asked to upload it again.`,
    successMessage: 'Document rejected',
    onDeleted,
  });

  return (
    <Row gap="sm" align="stretch" isWrapping>
      <Button
        icon={Check}
        label="Approve"
        isDisabled={!isOnline}
        isLoading={approval.isPending}
        onPress={approval.mutate}
        style={equalWidthStyle}
      />
      <Button {...rejection.buttonProps} variant="dangerSecondary" style={equalWidthStyle} />
      <IconButton
        icon={Pencil}
        label="Edit"
        isDisabled={!isOnline}
        onPress={() => onOpenDraft({ action: 'edit', document })}
      />
    </Row>
  );
}

function ApprovedActions({ document, onOpenDraft, onDeleted }: DocumentActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const equalWidthStyle = useEqualWidthStyle();
  const isRenewable = document.approvalStatus === 'current' && document.type !== 'other';
  const deletion = useDocumentDeletion(document.id, {
    verb: 'Delete',
    consequence: isRenewable
      ? 'Its files and alerts are deleted too. If it replaced another, that one counts again.'
      : 'Its files and alerts are deleted too.',
    successMessage: 'Document deleted',
    onDeleted,
  });

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {isRenewable && (
        <Button
          variant={document.state === 'valid' ? 'secondary' : 'primary'}
          icon={RefreshCw}
          label="Renew"
          isDisabled={!isOnline}
          onPress={() => onOpenDraft({ action: 'renew', document })}
          style={equalWidthStyle}
        />
      )}
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        isDisabled={!isOnline}
        onPress={() => onOpenDraft({ action: 'edit', document })}
        style={equalWidthStyle}
      />
      <IconButton {...deletion.buttonProps} icon={Trash2} />
    </Row>
  );
}
