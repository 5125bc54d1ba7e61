import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Button, IconButton } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { PanelHeader } from '../../ui/panel-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import { useUnreadAlertCount } from '../alerts/alert-hooks';
import { AlertList } from '../alerts/alert-list';
import { useDueDocumentCount } from '../documents/document-hooks';
import { ExpiringDocumentList } from '../documents/expiring-document-list';
import { formatRate } from '../reports/report-format';
import { useTodaySummaryQuery } from '../reports/report-hooks';
import { openNewTrip } from '../trips/panel-navigation';
import { FleetScene } from './fleet-scene';
import { TripsTab } from './trips-tab';

type DashboardTab = 'trips' | 'alerts' | 'expiring';

function useTodaySummary(): string {
  const { data: summary } = useTodaySummaryQuery();
  const isNarrowPanel = useLayoutSize() === 'medium';
  if (!summary) return 'Today';
  if (summary.tripCount === 0) return 'No deliveries yet today';
  const deliveries = `${formatNumber(summary.tripCount)} ${isNarrowPanel ? 'today' : 'delivered today'}`;
  return joinDetails(deliveries, `${formatRate(summary.onTimeRate)} on time`);
}

export function DashboardPanel(): ReactElement {
  const { organisation } = useAccount();
  const isOnline = useIsOnline();
  const isCompact = useLayoutSize() === 'compact';
  const HeaderButton = useIsTextLarge() ? IconButton : Button;
  const todaySummary = useTodaySummary();
  const unreadAlertCount = useUnreadAlertCount();
  const expiringDocumentCount = useDueDocumentCount();
  const [tab, setTab] = useState<DashboardTab>('trips');
  const [selectedDriverId, setSelectedDriverId] = useState<string>();

  return (
    <View style={styles.panel}>
      <FleetScene selectedDriverId={selectedDriverId} onSelectDriver={setSelectedDriverId} />
      <PanelHeader
        title={organisation.name}
        maxTitleLineCount={isCompact ? 1 : 2}
        subtitle={todaySummary}
        trailing={
          <HeaderButton
            variant="primary"
            icon={Plus}
            label="New trip"
            isDisabled={!isOnline}
            onPress={() => openNewTrip()}
          />
        }
      />
      <SegmentedControl
        role="tab"
        label="Dashboard lists"
        options={[
          { value: 'trips', label: 'Trips' },
          { value: 'alerts', label: 'Alerts', unreadCount: unreadAlertCount },
          { value: 'expiring', label: 'Expiring', count: expiringDocumentCount },
        ]}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'trips' && <TripsTab selectedDriverId={selectedDriverId} />}
      {tab === 'alerts' && <AlertList />}
      {tab === 'expiring' && <ExpiringDocumentList />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  tabs: { marginHorizontal: spacing.xl, marginBottom: spacing.xs },
});
