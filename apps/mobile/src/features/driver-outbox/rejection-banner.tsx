import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/error-messages';
import { useOutboxEntries } from '../../driver/driver-hooks';
import { formatCount } from '../../format/text';
import { Banner } from '../../ui/banner';

/** Shows the number of rejected outbox entries and the cause of the oldest. Renders nothing without one. */
export function RejectionBanner(): ReactElement | null {
  const rejectionCodes = useOutboxEntries().flatMap(({ rejectionCode }) => rejectionCode ?? []);
  const [firstCode] = rejectionCodes;
  if (!firstCode) return null;
  return (
    <Banner
      tone="danger"
      title={`${formatCount(rejectionCodes.length, 'update')} not accepted`}
      message={getErrorCodeMessage(firstCode)}
      onPress={() => router.push('/driver/outbox')}
    />
  );
}
