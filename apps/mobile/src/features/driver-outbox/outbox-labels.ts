import type { TripEventInput } from '@fleet/contract/trips';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ProofKind } from '@fleet/domain/proof';
import type { OutboxItem } from '../../outbox/outbox-item';
import type { IconComponent } from '../../ui/icon';

export const EVENT_LABELS: Record<TripEventInput['type'], string> = {
  accepted: 'Accepted',
  declined: 'Declined',
  at_pickup: 'Arrived at pickup',
  picked_up: 'Picked up',
  at_dropoff: 'Arrived at drop-off',
  delivered: 'Delivered',
  failed: 'Not completed',
  cancelled: 'Cancelled',
  issue: 'Problem report',
};

export const PROOF_KIND_LABELS: Record<ProofKind, string> = { photo: 'Photo', signature: 'Signature' };
export const PROOF_KIND_ICONS: Record<ProofKind, IconComponent> = { photo: Camera, signature: Signature };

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
      return { icon: type === 'issue' ? TriangleAlert : Route, title: EVENT_LABELS[type], detail: item.trip.ref, at };
    }
    case 'proof': {
      const { kind, capturedAt } = item.fields;
      return { icon: PROOF_KIND_ICONS[kind], title: PROOF_KIND_LABELS[kind], detail: item.trip.ref, at: capturedAt };
    }
    case 'issue':
      return { icon: TriangleAlert, title: EVENT_LABELS.issue, detail: item.fields.reason };
    case 'document':
      return { icon: FileText, title: 'Document', detail: item.fields.number };
  }
}
