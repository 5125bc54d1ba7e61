import type { ChangePasswordInput, UpdateAccountInput } from '@fleet/contract/auth';
import type { AlertPrefs } from '@fleet/contract/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi, useSession } from '../../session/session-hooks';

function useAccountUpdate(): (body: UpdateAccountInput) => Promise<void> {
  const api = useApi();
  const session = useSession();
  return async (body) => session.updateAccount(await unwrap(api.PATCH('/me', { body })));
}

export function useUpdateProfileMutation(): UseMutationResult<void, Error, UpdateAccountInput> {
  return useMutation({ mutationFn: useAccountUpdate(), meta: { isErrorHandled: true } });
}

export function useUpdateAlertPrefsMutation(): UseMutationResult<void, Error, Partial<AlertPrefs>> {
  const updateAccount = useAccountUpdate();
  // Mutations of one scope run in order, so an earlier response never overwrites a later one.
  return useMutation({ mutationFn: (alertPrefs) => updateAccount({ alertPrefs }), scope: { id: 'alert-prefs' } });
}

export function useChangePasswordMutation(): UseMutationResult<unknown, Error, ChangePasswordInput> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/me/password', { body })),
    meta: { isErrorHandled: true },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, { password: string }> {
  const api = useApi();
  const session = useSession();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/me/deletion', { body })),
    onSuccess: session.signOut,
    meta: { isErrorHandled: true },
  });
}
