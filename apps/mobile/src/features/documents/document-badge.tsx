import type { FleetDocument } from '@fleet/contract/documents';
import { countDaysBetween, type LocalDate } from '@fleet/domain/calendar';
import { getDocumentState } from '@fleet/domain/document-expiry';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Badge } from '../../ui/badge';
import { DOCUMENT_STATUS_BADGES } from './document-labels';

/** Derives the state from today's date, so that cached rows stay correct after midnight. */
export function ExpiryBadge({ expiresOn }: { expiresOn: LocalDate }): ReactElement {
  const { today } = useFormat();
  const state = getDocumentState(expiresOn, today);
  const badge = DOCUMENT_STATUS_BADGES[state];
  if (state !== 'expiring') return <Badge {...badge} />;

  const remainingDayCount = countDaysBetween(today, expiresOn);
  const label = remainingDayCount === 0 ? 'Expires today' : `${formatCount(remainingDayCount, 'day')} left`;
  return <Badge tone={badge.tone} label={label} />;
}

export function DocumentBadge({ document }: { document: FleetDocument }): ReactElement {
  const { approvalStatus, expiresOn } = document;
  if (approvalStatus === 'current') return <ExpiryBadge expiresOn={expiresOn} />;
  return <Badge {...DOCUMENT_STATUS_BADGES[approvalStatus]} />;
}
