import type { User } from '@fleet/contract/users';
import type { Tone } from '../../ui/tokens';

export function getAccountBadge({ active, isInvitationPending }: Pick<User, 'active' | 'isInvitationPending'>): {
  label: string;
  tone: Tone;
} {
  if (!active) return { label: 'Deactivated', tone: 'neutral' };
  return isInvitationPending ? { label: 'Invited', tone: 'warning' } : { label: 'Active', tone: 'success' };
}
