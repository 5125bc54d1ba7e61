import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { OutboxItem, QueuedEventType } from '../../outbox/outbox-item';
import type { IconComponent } from '../../ui/icon';
import { PROOF_KIND_ICONS, PROOF_KIND_LABELS } from '../proof-capture/proof-kind-labels';

export const DRIVER_EVENTS: Record<QueuedEventType, { label: string; icon: IconComponent }> = {
  at_pickup: { label: 'Arrived at pickup', icon: Package },
  picked_up: { label: 'Picked up', icon: PackageCheck },
  at_dropoff: { label: 'Arrived at drop-off', icon: Flag },
  delivered: { label: 'Delivered', icon: CircleCheck },
  failed: { label: 'Not completed', icon: CircleX },
  issue: { label: 'Problem report', icon: TriangleAlert },
};

interface ItemDescription {
  icon: IconComponent;
  title: string;
  detail: string;
  at?: string;
}

export function describeItem(item: OutboxItem): ItemDescription {
  switch (item.kind) {
    case 'trip_event': {
      const { type, at } = item.fields;
      return { icon: DRIVER_EVENTS[type].icon, title: DRIVER_EVENTS[type].label, detail: item.trip.ref, at };
    }
    case 'proof': {
      const { kind, capturedAt } = item.fields;
      return { icon: PROOF_KIND_ICONS[kind], title: PROOF_KIND_LABELS[kind], detail: item.trip.ref, at: capturedAt };
    }
    case 'issue':
      return { icon: TriangleAlert, title: DRIVER_EVENTS.issue.label, detail: item.fields.reason };
    case 'document':
      return { icon: FileText, title: 'Document', detail: item.fields.number };
  }
}
