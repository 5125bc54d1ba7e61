import type { DocumentFilter } from '@fleet/contract/documents';
import { DOCUMENT_STATES } from '@fleet/domain/document-expiry';
import type { ReactElement } from 'react';
import { ChipBar } from '../../ui/chip';
import { FilterChip } from '../../ui/select-field';
import { DOCUMENT_STATUS_BADGES, DOCUMENT_TYPE_OPTIONS, type DocumentStatus } from './document-labels';

const OWNER_TYPE_OPTIONS = [
  { value: 'driver', label: 'Drivers' },
  { value: 'vehicle', label: 'Vehicles' },
] as const;

const STATUSES: DocumentStatus[] = [...DOCUMENT_STATES, 'pending', 'replaced'];
const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: DOCUMENT_STATUS_BADGES[value].label }));

function getStatusFilter(status: DocumentStatus | undefined): DocumentFilter {
  if (status === undefined) return {};
  if (status === 'pending' || status === 'replaced') return { approvalStatus: status };
  return { state: status, approvalStatus: 'current' };
}

interface DocumentFilterBarProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export function DocumentFilterBar({ filter, onChange }: DocumentFilterBarProps): ReactElement {
  const { ownerType, type, state, approvalStatus } = filter;
  return (
    <ChipBar>
      <FilterChip
        label="Owner"
        allLabel="Drivers and vehicles"
        options={OWNER_TYPE_OPTIONS}
        value={ownerType}
        onChange={(value) => onChange({ ...filter, ownerType: value })}
      />
      <FilterChip
        label="Type"
        allLabel="All types"
        options={DOCUMENT_TYPE_OPTIONS}
        value={type}
        onChange={(value) => onChange({ ...filter, type: value })}
      />
      <FilterChip
        label="Status"
        allLabel="All except replaced"
        options={STATUS_OPTIONS}
        value={approvalStatus === 'current' ? state : approvalStatus}
        onChange={(status) => onChange({ ownerType, type, ...getStatusFilter(status) })}
      />
    </ChipBar>
  );
}
