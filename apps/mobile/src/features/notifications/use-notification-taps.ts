import { recordReferenceSchema } from '@fleet/contract/alerts';
import { useRouter, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { useAccount } from '../../session/session-hooks';
import { getRecordHref } from './record-href';

/** Opens the record of each tapped notification, including a tap from before the app started or the user signed in. */
export function useNotificationTaps(): void {
  const { notifications } = usePlatform();
  const { role } = useAccount().user;
  const router = useRouter();
  const [routeGroup] = useSegments();
  // Until then, the redirect to the role's home screen would replace the record.
  const hasReachedHome = routeGroup === '(manager)' || routeGroup === '(driver)';

  useEffect(() => {
    if (!hasReachedHome) return;
    return notifications.subscribeToTaps((data) => {
      const reference = recordReferenceSchema.safeParse(data);
      if (reference.success) router.navigate(getRecordHref(reference.data, role), { withAnchor: true });
    });
  }, [notifications, router, role, hasReachedHome]);
}
