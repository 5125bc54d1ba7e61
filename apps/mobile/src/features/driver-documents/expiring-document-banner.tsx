import type { FleetDocument } from '@fleet/contract/documents';
import { describeExpiry, DOCUMENT_TYPE_LABELS, getDocumentState } from '@fleet/domain/document-expiry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { useOwnerDocumentsQuery } from '../documents/document-hooks';
import { DOCUMENT_STATUS_BADGES, DOCUMENT_TYPE_ICONS } from '../documents/document-labels';
import { useQueuedDocuments } from './queued-documents';

interface ExpiringDocumentBannerProps {
  /** By default, a press opens the Documents tab. */
  onPress?: (document: FleetDocument) => void;
}

function openDocumentsTab(): void {
  router.navigate('/driver/documents');
}

/** Warns the signed-in driver of their current document that expires first. Renders nothing while all are valid. */
export function ExpiringDocumentBanner({
  onPress = openDocumentsTab,
}: ExpiringDocumentBannerProps): ReactElement | null {
  const { today } = useFormat();
  const { data: documents = [] } = useOwnerDocumentsQuery(useAccount().user.id);
  const queuedDocuments = useQueuedDocuments();
  const document = documents.find(({ approvalStatus }) => approvalStatus === 'current');
  const state = document && getDocumentState(document.expiresOn, today);
  if (!state || state === 'valid') return null;

  const { type, expiresOn } = document;
  const name = type === 'other' ? `document ${document.number}` : DOCUMENT_TYPE_LABELS[type].toLowerCase();
  const title = `Your ${name} ${describeExpiry(expiresOn, today)}`;
  const icon = DOCUMENT_TYPE_ICONS[type];
  const { tone } = DOCUMENT_STATUS_BADGES[state];
  if (documents.some((renewal) => renewal.type === type && renewal.approvalStatus === 'pending')) {
    return <Banner tone={tone} icon={icon} title={title} message="Your renewal is waiting for approval." />;
  }
  if (queuedDocuments.some(({ fields, isRejected }) => fields.type === type && !isRejected)) {
    return <Banner tone={tone} icon={icon} title={title} message="Your renewal is waiting to upload." />;
  }

  const isBlockingDispatch = state === 'expired' && type === 'driver_license';
  const message = isBlockingDispatch ? "You won't get trips until a renewed one is approved." : undefined;
  return <Banner tone={tone} icon={icon} title={title} message={message} onPress={() => onPress(document)} />;
}
