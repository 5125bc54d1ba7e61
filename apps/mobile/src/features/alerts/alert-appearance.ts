import type { Alert, AlertKind } from '@fleet/contract/alerts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

interface AlertAppearance {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

const APPEARANCE_BY_KIND: Record<AlertKind, AlertAppearance> = {
  trip_event: { label: 'Failed', icon: PackageX, tone: 'danger' },
  late_trip: { label: 'Late', icon: ClockAlert, tone: 'danger' },
  driver_issue: { label: 'Driver issue', icon: TriangleAlert, tone: 'danger' },
  stale_location: { label: 'No location', icon: MapPinOff, tone: 'warning' },
  doc_expiring: { label: 'Expiring', icon: CalendarClock, tone: 'warning' },
  doc_expired: { label: 'Expired', icon: CalendarX, tone: 'danger' },
};
const ROUTINE_APPEARANCE: AlertAppearance = { label: 'Trip event', icon: PackageCheck, tone: 'success' };

export function getAlertAppearance({ kind, needsAttention }: Alert): AlertAppearance {
  return needsAttention ? APPEARANCE_BY_KIND[kind] : ROUTINE_APPEARANCE;
}
