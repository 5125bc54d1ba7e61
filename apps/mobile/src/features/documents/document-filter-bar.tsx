import type { DocumentFilter } from '@fleet/contract/documents';
import { DOCUMENT_STATES } from '@fleet/domain/document-expiry';
import type { ReactElement } from 'react';
import { ChipBar } from '../../ui/chip';
import { FilterChip } from '../../ui/select-field';
import { DOCUMENT_STATE_BADGES, DOCUMENT_TYPE_OPTIONS } from './document-labels';

const OWNER_TYPE_OPTIONS = [
  { value: 'driver', label: 'Drivers' },
  { value: 'vehicle', label: 'Vehicles' },
] as const;

/** One chip sets both `state` and `approvalStatus`, to match the single badge of a row. */
const STATUS_OPTIONS: { value: Pick<DocumentFilter, 'state' | 'approvalStatus'>; label: string }[] = [
  ...DOCUMENT_STATES.map((state) => ({
    value: { state, approvalStatus: 'current' as const },
    label: DOCUMENT_STATE_BADGES[state].label,
  })),
  { value: { approvalStatus: 'pending' }, label: 'In review' },
  { value: { approvalStatus: 'replaced' }, label: 'Replaced' },
];

interface DocumentFilterBarProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export function DocumentFilterBar({ filter, onChange }: DocumentFilterBarProps): ReactElement {
  const { ownerType, type, state, approvalStatus } = filter;
  const statusOption = STATUS_OPTIONS.find(
    ({ value }) => value.state === state && value.approvalStatus === approvalStatus,
  );

  function selectStatus(label: string | undefined): void {
    onChange({ ownerType, type, ...STATUS_OPTIONS.find((option) => option.label === label)?.value });
  }

  return (
    <ChipBar>
      <FilterChip
        label="Belongs to"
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
        options={STATUS_OPTIONS.map(({ label }) => ({ value: label, label }))}
        value={statusOption?.label}
        onChange={selectStatus}
      />
    </ChipBar>
  );
}
