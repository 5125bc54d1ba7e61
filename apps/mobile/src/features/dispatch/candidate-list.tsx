import type { Candidates, EligibleCandidate, IneligibleCandidate } from '@fleet/contract/dispatch';
import { sortBy } from 'es-toolkit';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { LiveList } from '../../ui/live-list';
import { SectionHeader } from '../../ui/section-header';
import { EligibleRow, IneligibleRow } from './candidate-rows';
import { isDriverBusy } from './ineligibility';

type CandidateItem = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'eligible'; candidate: EligibleCandidate; isBestMatch: boolean }
  | { type: 'ineligible'; candidate: IneligibleCandidate }
  | { type: 'empty' }
);

function listItems({ eligible, ineligible }: Candidates): CandidateItem[] {
  const items: CandidateItem[] = [
    eligible.length > 0
      ? { key: 'eligible', type: 'header', title: 'Available · tap to assign' }
      : { key: 'empty', type: 'empty' },
  ];
  for (const [index, candidate] of eligible.entries()) {
    items.push({ key: candidate.driverId, type: 'eligible', candidate, isBestMatch: index === 0 });
  }
  if (ineligible.length > 0) items.push({ key: 'ineligible', type: 'header', title: "Can't take this trip" });
  for (const candidate of sortBy(ineligible, [isDriverBusy])) {
    items.push({ key: candidate.driverId, type: 'ineligible', candidate });
  }
  return items;
}

interface CandidateListProps {
  candidates: Candidates;
  /** Scrolls with the list. */
  header: ReactElement;
  assigningDriverId: string | undefined;
  isDisabled: boolean;
  onAssign: (driverId: string) => void;
}

export function CandidateList({
  candidates,
  header,
  assigningDriverId,
  isDisabled,
  onAssign,
}: CandidateListProps): ReactElement {
  const items = listItems(candidates);

  function renderItem({ item }: { item: CandidateItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return <SectionHeader title={item.title} />;
      case 'eligible':
        return (
          <EligibleRow
            candidate={item.candidate}
            isBestMatch={item.isBestMatch}
            isAssigning={item.candidate.driverId === assigningDriverId}
            isDisabled={isDisabled}
            onPress={() => onAssign(item.candidate.driverId)}
          />
        );
      case 'ineligible':
        return <IneligibleRow candidate={item.candidate} />;
      case 'empty':
        return (
          <EmptyState
            icon={UserX}
            title="No driver is available"
            message="Drivers appear here as soon as they start a shift or finish a trip."
          />
        );
    }
  }

  return (
    <LiveList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A keyboard can still scroll the list when no row is enabled.
      tabIndex={0}
      ListHeaderComponent={header}
    />
  );
}
