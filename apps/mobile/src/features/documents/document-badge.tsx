import type { FleetDocument } from '@fleet/contract/documents';
import { countDaysBetween, type LocalDate } from '@fleet/domain/calendar';
import { getDocumentState } from '@fleet/domain/document-expiry';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Badge } from '../../ui/badge';
import { DOCUMENT_STATE_BADGES } from './document-labels';

/** Derives the state from today's date, so that cached rows stay right after midnight. */
export function ExpiryBadge({ expiresOn }: { expiresOn: LocalDate }): ReactElement {
  const { today } = useFormat();
  const state = getDocumentState(expiresOn, today);
  const badge = DOCUMENT_STATE_BADGES[state];
  if (state !== 'expiring') return <Badge {...badge} />;

  const remainingDayCount = countDaysBetween(today, expiresOn);
  const label = remainingDayCount === 0 ? 'Expires today' : `${formatCount(remainingDayCount, 'day')} left`;
  return <Badge tone={badge.tone} label={label} />;
}

export function DocumentBadge({ document }: { document: FleetDocument }): ReactElement {
  switch (document.approvalStatus) {
    case 'pending':
      return <Badge tone="info" label="In review" />;
    case 'replaced':
      return <Badge label="Replaced" />;
    case 'current':
      return <ExpiryBadge expiresOn={document.expiresOn} />;
  }
}
