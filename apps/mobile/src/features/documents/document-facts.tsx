import type { FleetDocument } from '@fleet/contract/documents';
import type { ReactElement } from 'react';
import { StatGroup } from '../../ui/stat-group';
import { formatFullDate } from './document-labels';

export function DocumentFacts({ document }: { document: FleetDocument }): ReactElement {
  return (
    <StatGroup
      stats={[
        { label: 'Number', value: document.number },
        { label: 'Issued', value: formatFullDate(document.issuedOn) },
        { label: 'Valid until', value: formatFullDate(document.expiresOn) },
      ]}
    />
  );
}
