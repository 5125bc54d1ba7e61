import type { ProofRequirement } from '@fleet/domain/proof';
import type { TripState } from '@fleet/domain/trip-state';
import type { StopKind } from '@fleet/domain/trip-stops';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

export const TRIP_STATE_LABELS: Record<TripState, string> = {
  unassigned: 'Unassigned',
  assigned: 'Assigned',
  accepted: 'To pickup',
  at_pickup: 'At pickup',
  picked_up: 'To drop-off',
  at_dropoff: 'At drop-off',
  delivered: 'Delivered',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

export const TRIP_STATE_TONES: Record<TripState, Tone> = {
  unassigned: 'warning',
  assigned: 'info',
  accepted: 'info',
  at_pickup: 'info',
  picked_up: 'info',
  at_dropoff: 'info',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export const PROOF_REQUIREMENT_LABELS: Record<ProofRequirement, string> = {
  photo: 'Photo',
  signature: 'Signature',
  both: 'Both',
};

export const STOP_LABELS: Record<StopKind, string> = { pickup: 'Pickup', dropoff: 'Drop-off' };

export const STOP_ICONS: Record<StopKind, IconComponent> = { pickup: Package, dropoff: Flag };
