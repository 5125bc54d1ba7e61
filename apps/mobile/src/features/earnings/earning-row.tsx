import type { Earning } from '@fleet/contract/reports';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { joinDetails } from '../../format/text';
import { ListRow, useJoinedDetails } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface EarningRowProps {
  earning: Earning;
  format: Formatter;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function EarningRow({ earning, format, onPress, style }: EarningRowProps): ReactElement {
  const subtitle = useJoinedDetails(
    joinDetails(format.formatTime(earning.deliveredAt), format.formatDistance(earning.distanceKm * 1000)),
    earning.ref,
  );
  return (
    <ListRow
      title={earning.customerName}
      subtitle={subtitle}
      trailing={
        <Text weight="semibold" isTabular>
          {format.formatMoney(earning.driverPayMinor)}
        </Text>
      }
      onPress={onPress}
      style={style}
    />
  );
}
