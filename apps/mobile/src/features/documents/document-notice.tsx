import type { FleetDocument } from '@fleet/contract/documents';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner';
import { formatFullDate } from './document-labels';

/** Tells a manager what the document's status means for dispatch. Renders nothing when it has no effect. */
export function DocumentNotice({ document }: { document: FleetDocument }): ReactElement | null {
  const { approvalStatus, state, type, expiresOn } = document;
  if (approvalStatus === 'pending') {
    const message = 'It counts once you approve it. Check the details against the files.';
    return <Banner title="Uploaded by the driver" message={message} />;
  }
  if (approvalStatus === 'replaced') return <Banner tone="neutral" title="A newer document replaced this one" />;
  if (type !== 'driver_license' || state === 'valid') return null;
  if (state === 'expired') {
    return <Banner tone="danger" title="This driver can't be dispatched until the license is renewed" />;
  }
  const title = `Without a renewal, this driver can't be dispatched after ${formatFullDate(expiresOn)}`;
  return <Banner tone="warning" title={title} />;
}
