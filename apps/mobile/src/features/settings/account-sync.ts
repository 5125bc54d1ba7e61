import { useQuery } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi, useSession } from '../../session/session-hooks';

/** Keeps the stored account current when the user or the organisation changes elsewhere. Mount it while signed in. */
export function AccountSync(): null {
  const api = useApi();
  const session = useSession();

  async function syncAccount(): Promise<null> {
    await session.updateAccount(await unwrap(api.GET('/me')));
    return null;
  }

  // One query for each realtime resource that the account contains.
  useQuery({ queryKey: ['user', 'me'], queryFn: syncAccount });
  useQuery({ queryKey: ['organisation', 'me'], queryFn: syncAccount });
  return null;
}
