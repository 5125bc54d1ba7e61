import type { FleetDocument } from '@fleet/contract/documents';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner';
import { formatFullDate } from './document-labels';

/** Explains the document's status to a manager, where the badge alone does not. */
export function DocumentNotice({ document }: { document: FleetDocument }): ReactElement | null {
  const { approvalStatus, state, type, expiresOn } = document;
  if (approvalStatus === 'pending') {
    const message = 'It counts once you approve it. Check the details against the files.';
    return <Banner title="Uploaded by the driver" message={message} />;
  }
  if (approvalStatus === 'replaced') return <Banner tone="neutral" title="A newer document replaced this one" />;
  const isLicense = type === 'driver_license';
  if (state === 'expired' && isLicense) {
    return (
      <Banner
        tone="danger"
        title="Renewal needed"
        message="This driver can't be dispatched until the license is renewed."
      />
    );
  }
  if (state !== 'expiring') return null;
  const message = isLicense
    ? `Without a renewal, this driver can't be dispatched after ${formatFullDate(expiresOn)}.`
    : `Renew it by ${formatFullDate(expiresOn)}.`;
  return <Banner tone="warning" title="Expiring" message={message} />;
}
