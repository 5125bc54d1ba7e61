import type { Candidates, EligibleCandidate, IneligibleCandidate } from '@fleet/contract/dispatch';
import type { UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { EmptyState } from '../../ui/empty-state';
import { LiveList } from '../../ui/live-list';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { QueryErrorState } from '../query-errors/query-error';
import { EligibleRow, IneligibleRow } from './candidate-rows';
import { isDriverBusy } from './ineligibility';

type CandidateItem = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'eligible'; candidate: EligibleCandidate; isBestMatch: boolean }
  | { type: 'ineligible'; candidate: IneligibleCandidate }
  | { type: 'empty' }
);

function listEligibleItems(candidates: EligibleCandidate[], isOnline: boolean): CandidateItem[] {
  if (candidates.length === 0) return [{ key: 'empty', type: 'empty' }];
  return [
    { key: 'eligible', type: 'header', title: isOnline ? 'Available · tap to assign' : 'Available when last online' },
    ...candidates.map((candidate, index): CandidateItem => ({
      key: candidate.driverId,
      type: 'eligible',
      candidate,
      isBestMatch: index === 0,
    })),
  ];
}

function listIneligibleItems(candidates: IneligibleCandidate[]): CandidateItem[] {
  if (candidates.length === 0) return [];
  return [
    { key: 'ineligible', type: 'header', title: "Can't take this trip" },
    ...sortBy(candidates, [isDriverBusy]).map((candidate): CandidateItem => ({
      key: candidate.driverId,
      type: 'ineligible',
      candidate,
    })),
  ];
}

function RankingSkeleton(): ReactElement {
  return (
    <>
      <SectionHeader title="Finding the nearest drivers" />
      <ListSkeleton rowCount={4} />
    </>
  );
}

function NoDriverState(): ReactElement {
  return (
    <EmptyState
      icon={UserX}
      title="No driver is available"
      message="Drivers appear here as soon as they start a shift or finish a trip."
    />
  );
}

interface CandidateListProps {
  query: UseQueryResult<Candidates>;
  /** Scrolls with the list. */
  header: ReactElement | undefined;
  /** The driver who has the trip is not listed. */
  currentDriverId: string | null;
  assigningDriverId: string | undefined;
  isDisabled: boolean;
  onAssign: (driverId: string) => void;
}

export function CandidateList({
  query,
  header,
  currentDriverId,
  assigningDriverId,
  isDisabled,
  onAssign,
}: CandidateListProps): ReactElement {
  const isOnline = useIsOnline();
  const items: CandidateItem[] = query.data
    ? [
        ...listEligibleItems(query.data.eligible, isOnline),
        ...listIneligibleItems(query.data.ineligible.filter(({ driverId }) => driverId !== currentDriverId)),
      ]
    : [];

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
        return <NoDriverState />;
    }
  }

  const hasDriverRow = items.some(({ type }) => type === 'eligible' || type === 'ineligible');
  if (!hasDriverRow && !query.isPending) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.stateContent}>
        {header}
        {query.isLoadingError ? <QueryErrorState title="Couldn't rank the drivers" query={query} /> : <NoDriverState />}
      </ScrollView>
    );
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
      ListEmptyComponent={RankingSkeleton}
    />
  );
}

const styles = StyleSheet.create({ stateContent: { flexGrow: 1 } });
