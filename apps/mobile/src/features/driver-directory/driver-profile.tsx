import type { Driver } from '@fleet/contract/drivers';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { DetailPanel } from '../../ui/detail-panel';
import { useLayoutSize } from '../../ui/layout-size';
import { SegmentedControl } from '../../ui/segmented-control';
import { OwnerDocuments } from '../documents/owner-documents';
import { formatVehicle, getDriverBadge } from '../drivers/driver-labels';
import { DriverStatusBadge } from '../drivers/driver-status-badge';
import { IssueBanner } from '../drivers/issue-banner';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from '../reports/periods';
import { ContactSection } from '../users/contact-section';
import { DriverActions } from './driver-actions';
import { DriverPerformance } from './driver-performance';

interface DriverProfileProps {
  driver: Driver;
  period: RecentPeriod;
  onPeriodChange: (period: RecentPeriod) => void;
  onClose: () => void;
}

export function DriverProfile({ driver, period, onPeriodChange, onClose }: DriverProfileProps): ReactElement {
  const isBesideTable = useLayoutSize() === 'expanded';
  const hasSignedIn = !driver.isInvitationPending;

  return (
    <DetailPanel
      label="Driver profile"
      leading={<Avatar name={driver.name} tone={getDriverBadge(driver).tone} size={56} />}
      title={driver.name}
      subtitle={formatVehicle(driver)}
      subtitleAccessory={<DriverStatusBadge driver={driver} />}
      onClose={onClose}
      summary={
        <>
          <DriverActions driver={driver} />
          <DriverNotices driver={driver} />
          {hasSignedIn && !isBesideTable && (
            <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
          )}
          {hasSignedIn && (
            <DriverPerformance key={period} driverId={driver.id} dayCount={DAY_COUNT_BY_PERIOD[period]} />
          )}
        </>
      }
    >
      <OwnerDocuments ownerType="driver" ownerId={driver.id} ownerName={driver.name} />
      <ContactSection email={driver.email} phone={driver.phone} />
    </DetailPanel>
  );
}

function DriverNotices({ driver }: { driver: Driver }): ReactElement {
  const { openTripId } = driver;
  return (
    <>
      {driver.issueReason !== null && <IssueBanner driverId={driver.id} reason={driver.issueReason} />}
      {driver.isInvitationPending && (
        <Banner
          tone="warning"
          icon={Mail}
          title="Hasn't used their invitation code yet"
          message="It works for 24 hours. An admin can resend it."
        />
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
