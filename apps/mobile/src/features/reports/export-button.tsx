import type { DateRange } from '@fleet/domain/calendar';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { ActionSheet } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { useExportMutation } from './report-hooks';

export function ExportButton({ range }: { range: DateRange }): ReactElement {
  const isOnline = useIsOnline();
  const exportMutation = useExportMutation(range);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Button
        icon={Share}
        label="Export"
        isDisabled={!isOnline}
        isLoading={exportMutation.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title="Export as CSV"
          actions={[
            {
              label: 'Driver pay',
              description: 'One row per driver, ready for payroll',
              icon: Wallet,
              onPress: () => exportMutation.mutate('pay'),
            },
            {
              label: 'Trips',
              description: 'One row per trip, with its fee and pay',
              icon: Route,
              onPress: () => exportMutation.mutate('trips'),
            },
          ]}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
