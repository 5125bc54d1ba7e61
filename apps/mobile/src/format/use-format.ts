import { getLocalDate } from '@fleet/domain/calendar';
import { MINUTE_MS } from '@fleet/domain/time';
import { useAccount } from '../session/session-hooks';
import { useNow } from '../session/use-now';
import { createFormatter, type Formatter } from './formatter';

export function useFormat(): Formatter {
  const { organisation } = useAccount();
  const now = useNow(MINUTE_MS);
  const today = getLocalDate(now, organisation.timeZone);
  return createFormatter(organisation, today);
}
