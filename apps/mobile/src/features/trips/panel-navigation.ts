import { router } from 'expo-router';

/** The anchor puts the Dashboard under the panel when it is opened from another tab. */
function openPanel(href: `/dashboard/${string}`): void {
  router.push(href, { withAnchor: true });
}

export function openTripDetail(tripId: string): void {
  openPanel(`/dashboard/trips/${tripId}`);
}

export function openTripDispatch(tripId: string): void {
  openPanel(`/dashboard/trips/${tripId}/dispatch`);
}

export function openTripEditor(tripId: string): void {
  openPanel(`/dashboard/trips/${tripId}/edit`);
}

export function openNewTrip(template?: { kind: 'retryOf' | 'duplicateOf'; tripId: string }): void {
  openPanel(template ? `/dashboard/new-trip?${template.kind}=${template.tripId}` : '/dashboard/new-trip');
}

/** Returns to the previous panel. After a deep link there may be none, so it falls back to the Dashboard. */
export function closePanel(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/dashboard');
}
