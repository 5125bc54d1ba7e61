import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Button, IconButton } from '../../ui/button';
import { FixedBar } from '../../ui/fixed-bar';
import { useIsTextLarge } from '../../ui/font-scale';
import { PanelHeader } from '../../ui/panel-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { useUnreadAlertCount } from '../alerts/alert-hooks';
import { AlertList } from '../alerts/alert-list';
import { useDueDocumentCount } from '../documents/document-hooks';
import { ExpiringDocumentList } from '../documents/expiring-document-list';
import { formatRate } from '../reports/report-format';
import { useTodaySummaryQuery } from '../reports/report-hooks';
import { useIsPanelWide, usePanelLayout } from '../trips/panel-layout';
import { openNewTrip } from '../trips/panel-navigation';
import type { DriverSelection } from './fleet-camera';
import { FleetScene } from './fleet-scene';
import { TripsTab } from './trips-tab';

type DashboardTab = 'trips' | 'alerts' | 'expiring';

function useTodaySummary(): string {
  const { data: summary } = useTodaySummaryQuery();
  if (!summary) return 'Today';
  if (summary.tripCount === 0) return 'No deliveries yet today';
  const deliveries = `${formatNumber(summary.tripCount)} delivered today`;
  return joinDetails(deliveries, `${formatRate(summary.onTimeRate)} on time`);
}

export function DashboardPanel(): ReactElement {
  const { organisation } = useAccount();
  const isOnline = useIsOnline();
  const isBesideMap = usePanelLayout() === 'side';
  const isWide = useIsPanelWide();
  const HeaderButton = useIsTextLarge() ? IconButton : Button;
  const todaySummary = useTodaySummary();
  const unreadAlertCount = useUnreadAlertCount();
  const expiringDocumentCount = useDueDocumentCount();
  const [tab, setTab] = useState<DashboardTab>('trips');
  const [selection, setSelection] = useState<DriverSelection>();

  const tabs = (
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
      style={isWide ? styles.headerTabs : styles.tabs}
    />
  );

  return (
    <View style={styles.panel}>
      <FleetScene selection={selection} onSelectionChange={setSelection} />
      <PanelHeader
        title={organisation.name}
        maxTitleLineCount={isBesideMap ? 2 : 1}
        subtitle={todaySummary}
        trailing={
          <>
            {isWide && tabs}
            <HeaderButton
              variant="primary"
              icon={Plus}
              label="New trip"
              isDisabled={!isOnline}
              onPress={() => openNewTrip()}
            />
          </>
        }
      />
      {isWide ? <Divider /> : <FixedBar>{tabs}</FixedBar>}
      {tab === 'trips' && <TripsTab selectedDriverId={selection?.driverId} />}
      {tab === 'alerts' && <AlertList />}
      {tab === 'expiring' && <ExpiringDocumentList />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  tabs: { marginHorizontal: spacing.xl, marginBottom: spacing.xs },
  headerTabs: { width: 320 },
});
