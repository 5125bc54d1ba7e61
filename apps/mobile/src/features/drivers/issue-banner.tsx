import type { ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { useClearIssueMutation } from './driver-hooks';

export function IssueBanner({ driverId, reason }: { driverId: string; reason: string }): ReactElement {
  const isOnline = useIsOnline();
  const clearIssue = useClearIssueMutation();
  return (
    <Banner
      tone="danger"
      title={reason}
      action={{
        label: 'Clear',
        accessibilityLabel: 'Clear issue',
        isDisabled: !isOnline,
        isLoading: clearIssue.isPending,
        onPress: () => clearIssue.mutate(driverId),
      }}
    />
  );
}
