import type { IneligibleCandidate } from '@fleet/contract/dispatch';
import { getElapsedMs } from '@fleet/domain/time';
import { formatDuration } from '../../format/durations';
import type { Formatter } from '../../format/formatter';
import type { ColorName } from '../../ui/tokens';

/** A busy driver becomes eligible again without any action by a manager. */
export function isDriverBusy({ reason }: IneligibleCandidate): boolean {
  return reason === 'on_trip' || reason === 'offer_pending';
}

export function describeIneligibility(
  { reason, licenseExpiresOn, fixAt }: IneligibleCandidate,
  now: Date,
  format: Formatter,
): [text: string, color: ColorName] {
  switch (reason) {
    case 'license_expired':
      return [
        licenseExpiresOn ? `License expired on ${format.formatDate(licenseExpiresOn)}` : 'License expired',
        'danger',
      ];
    case 'issue':
      return ['Has an open issue', 'danger'];
    case 'stale_location':
      return [fixAt ? `No location for ${formatDuration(getElapsedMs(fixAt, now))}` : 'No location yet', 'warning'];
    case 'offer_pending':
      return ['Answering an offer', 'textMuted'];
    case 'on_trip':
      return ['On a trip', 'textMuted'];
  }
}
