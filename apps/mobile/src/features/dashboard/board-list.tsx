import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { useContentInsets } from '../../ui/insets';
import { LiveList } from '../../ui/live-list';
import { useRefreshProps } from '../../ui/refresh-props';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import type { BoardItem, BoardSection, CurrentSection } from './trip-board';
import { ActiveTripRow, RecentTripRow, UnassignedTripRow } from './trip-rows';

const EMPTY_SECTION_MESSAGES: Record<CurrentSection, string> = {
  unassigned: 'No trip is waiting for a driver.',
  active: 'Trips appear here once they are dispatched.',
};

function BoardHeader({ section, tripCount }: { section: BoardSection; tripCount: number }): ReactElement {
  const isOnline = useIsOnline();
  if (section === 'active') return <SectionHeader title={`Active · ${formatNumber(tripCount)}`} />;
  if (section === 'recent') {
    return <SectionHeader title="Recent" action={{ label: 'All trips', onPress: () => router.navigate('/trips') }} />;
  }
  const dispatchAll = {
    label: 'Dispatch all',
    icon: Zap,
    isDisabled: !isOnline,
    onPress: () => router.push('/dashboard/dispatch-all'),
  };
  return (
    <SectionHeader title={`Unassigned · ${formatNumber(tripCount)}`} action={tripCount > 0 ? dispatchAll : undefined} />
  );
}

interface BoardListProps {
  items: BoardItem[];
  now: Date;
  selectedDriverId: string | undefined;
  footer: ReactElement | undefined;
  onToggleSection: (section: CurrentSection) => void;
  onRefresh: () => Promise<unknown>;
}

export function BoardList({
  items,
  now,
  selectedDriverId,
  footer,
  onToggleSection,
  onRefresh,
}: BoardListProps): ReactElement {
  const insets = useContentInsets();
  const refreshProps = useRefreshProps(onRefresh);

  function renderItem({ item }: { item: BoardItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return <BoardHeader section={item.section} tripCount={item.tripCount} />;
      case 'unassigned':
        return <UnassignedTripRow trip={item.trip} timing={item.timing} now={now} isFirst={item.isFirst} />;
      case 'active': {
        const isSelected = item.trip.driverId === selectedDriverId;
        return <ActiveTripRow trip={item.trip} timing={item.timing} now={now} isSelected={isSelected} />;
      }
      case 'recent':
        return <RecentTripRow trip={item.trip} />;
      case 'empty':
        return (
          <Text color="textMuted" align="center" style={styles.emptySection}>
            {EMPTY_SECTION_MESSAGES[item.section]}
          </Text>
        );
      case 'toggle':
        return (
          <Button
            variant="link"
            label={item.hiddenCount > 0 ? `Show ${formatNumber(item.hiddenCount)} more` : 'Show fewer'}
            onPress={() => onToggleSection(item.section)}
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
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ emptySection: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxxl } });
