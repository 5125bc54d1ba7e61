import type { Driver } from '@fleet/contract/drivers';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Icon, type IconComponent } from '../../ui/icon';
import { useContentInsets } from '../../ui/insets';
import { useLayoutSize } from '../../ui/layout-size';
import { PanelHeader } from '../../ui/panel-header';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column, Divider, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { OwnerDocuments } from '../documents/owner-documents';
import { DRIVER_STATUS_TONES, formatVehicle } from '../drivers/driver-labels';
import { DriverStatusBadge } from '../drivers/driver-status-badge';
import { IssueBanner } from '../drivers/issue-banner';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from '../reports/periods';
import { DriverActions } from './driver-actions';
import { DriverPerformance } from './driver-performance';

interface DriverProfileProps {
  driver: Driver;
  period: RecentPeriod;
  onPeriodChange: (period: RecentPeriod) => void;
  onClose: () => void;
}

export function DriverProfile({ driver, period, onPeriodChange, onClose }: DriverProfileProps): ReactElement {
  const insets = useContentInsets();
  const isBesideTable = useLayoutSize() === 'expanded';

  return (
    <ScrollView
      role="region"
      aria-label="Driver profile"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    >
      <PanelHeader
        leading={<Avatar name={driver.name} tone={DRIVER_STATUS_TONES[driver.status]} size={56} />}
        title={driver.name}
        subtitle={formatVehicle(driver)}
        subtitleAccessory={<DriverStatusBadge driver={driver} />}
        onClose={onClose}
      />
      <Column gap="lg" style={styles.summary}>
        <DriverActions driver={driver} />
        <DriverNotices driver={driver} />
        {!isBesideTable && (
          <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
        )}
        <DriverPerformance key={period} driverId={driver.id} dayCount={DAY_COUNT_BY_PERIOD[period]} />
      </Column>
      <Divider />
      <OwnerDocuments ownerType="driver" ownerId={driver.id} />
      <SectionHeader title="Contact" />
      <ContactLine icon={Mail} text={driver.email} />
      {driver.phone !== null && <ContactLine icon={Phone} text={driver.phone} />}
    </ScrollView>
  );
}

function DriverNotices({ driver }: { driver: Driver }): ReactElement {
  const { openTripId } = driver;
  return (
    <>
      {driver.issueReason !== null && <IssueBanner driverId={driver.id} reason={driver.issueReason} />}
      {driver.isInvitationPending && (
        <Banner tone="warning" icon={Mail} title="Hasn’t used their invitation code yet" />
      )}
      {openTripId !== null && (
        <Banner
          icon={Route}
          title="Open current trip"
          onPress={() => router.navigate(`/dashboard/trips/${openTripId}`)}
        />
      )}
    </>
  );
}

function ContactLine({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row gap="md" style={styles.contactLine}>
      <Icon icon={icon} size={18} color="textMuted" />
      <Text selectable style={styles.contactText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  contactLine: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  contactText: { flex: 1 },
});
