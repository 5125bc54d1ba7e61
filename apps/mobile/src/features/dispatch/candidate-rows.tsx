import type { EligibleCandidate, IneligibleCandidate } from '@fleet/contract/dispatch';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { ListRow, useJoinedDetails } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useDriver } from '../drivers/driver-hooks';
import { describeIneligibility } from './ineligibility';
import { TravelEstimate } from './travel-estimate';

const WARNING_LABELS = {
  declined: 'Declined this trip',
  expired: "Didn't answer this trip",
  license_missing: 'No license on file',
  insurance_expired: 'Insurance expired',
} as const;

interface EligibleRowProps {
  candidate: EligibleCandidate;
  isBestMatch: boolean;
  isAssigning: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function EligibleRow({
  candidate,
  isBestMatch,
  isAssigning,
  isDisabled,
  onPress,
}: EligibleRowProps): ReactElement {
  const { colors } = useTheme();
  const driver = useDriver(candidate.driverId);
  const warnings = [candidate.previousOfferOutcome, ...candidate.warnings].map((key) => key && WARNING_LABELS[key]);
  const warningText = joinDetails(...warnings);
  const tripCountText = `${formatCount(candidate.tripCountToday, 'trip')} today`;
  const subtitle = useJoinedDetails(driver?.vehicleMakeModel ?? '', tripCountText);

  return (
    <ListRow
      leading={<Avatar name={candidate.driverName} tone="success" size={40} />}
      title={candidate.driverName}
      titleAccessory={isBestMatch && <Badge label="Best match" tone="info" />}
      subtitle={subtitle}
      trailing={
        isAssigning ? (
          <ActivityIndicator aria-label="Assigning" color={colors.text} />
        ) : (
          <TravelEstimate {...candidate} />
        )
      }
      isSelected={isBestMatch}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      {warningText !== '' && (
        <Text variant="secondary" color="warning">
          {warningText}
        </Text>
      )}
    </ListRow>
  );
}

export function IneligibleRow({ candidate }: { candidate: IneligibleCandidate }): ReactElement {
  const now = useNow();
  const format = useFormat();
  const [reason, reasonColor] = describeIneligibility(candidate, now, format);
  return (
    <ListRow
      leading={<Avatar name={candidate.driverName} size={40} />}
      title={candidate.driverName}
      titleColor="textMuted"
      subtitle={reason}
      subtitleColor={reasonColor}
    />
  );
}
