import type { User } from '@fleet/contract/users';
import type { Tone } from '../../ui/tokens';

export function getMemberStatus({ active, isInvitationPending }: User): { label: string; tone: Tone } {
  if (!active) return { label: 'Deactivated', tone: 'neutral' };
  return isInvitationPending ? { label: 'Invited', tone: 'warning' } : { label: 'Active', tone: 'success' };
}
