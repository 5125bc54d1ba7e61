import type { EligibleCandidate, IneligibleCandidate } from '@fleet/contract/dispatch';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatMinutes } from '../../format/durations';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useDriver } from '../drivers/driver-hooks';
import { describeIneligibility } from './ineligibility';

const WARNING_LABELS = {
  declined: 'Declined this trip',
  expired: "Didn't answer this trip",
  license_missing: 'No license on file',
  insurance_expired: 'Insurance expired',
} as const;

export function TravelEstimate({ etaMinutes, distanceKm }: { etaMinutes: number; distanceKm: number }): ReactElement {
  const { formatDistance } = useFormat();
  return (
    <Column align="flex-end">
      <Text weight="semibold" isTabular>
        {formatMinutes(etaMinutes)}
      </Text>
      <Text variant="secondary" color="textMuted" isTabular>
        {formatDistance(distanceKm * 1000)}
      </Text>
    </Column>
  );
}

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

  return (
    <ListRow
      leading={<Avatar name={candidate.driverName} tone="success" size={40} />}
      title={candidate.driverName}
      titleAccessory={isBestMatch && <Badge label="Best match" tone="info" />}
      subtitle={joinDetails(driver?.vehicleMakeModel, `${formatCount(candidate.tripCountToday, 'trip')} today`)}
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
