import type { Invitation, InviteInput, UpdateUserInput, User } from '@fleet/contract/users';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useAccount, useApi } from '../../session/session-hooks';

/** What a team member and a driver have in common. */
export type ManagedUser = Pick<User, 'id' | 'role' | 'name' | 'email' | 'phone' | 'active' | 'isInvitationPending'>;

/** The admins and managers. The query runs only for an admin. */
export function useTeamQuery(): UseQueryResult<User[]> {
  const api = useApi();
  const isAdmin = useAccount().user.role === 'admin';
  return useQuery({
    queryKey: ['user', 'team'],
    queryFn: async () => (await unwrap(api.GET('/users'))).items,
    enabled: isAdmin,
  });
}

/** False until the team has loaded. */
export function useIsLastAdmin(): boolean {
  const { user } = useAccount();
  const admins = useTeamQuery().data?.filter(
    ({ role, active, isInvitationPending }) => role === 'admin' && active && !isInvitationPending,
  );
  return admins?.length === 1 && admins[0]?.id === user.id;
}

function useUserMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
  meta?: MutationMeta,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ['user'] });
      void queryClient.invalidateQueries({ queryKey: ['driver'] });
    },
  });
}

export function useInviteMutation(): UseMutationResult<Invitation, Error, InviteInput> {
  const api = useApi();
  return useUserMutation((body) => unwrap(api.POST('/invite', { body })), { isErrorHandled: true });
}

export function useUpdateUserMutation(id: string): UseMutationResult<User, Error, UpdateUserInput> {
  const api = useApi();
  return useUserMutation((body) => unwrap(api.PATCH('/users/{id}', { params: { path: { id } }, body })), {
    isErrorHandled: true,
  });
}

// The input of each mutation below is the user's id.

export function useResendInvitationMutation(): UseMutationResult<Invitation, Error, string> {
  const api = useApi();
  return useUserMutation((id) => unwrap(api.POST('/users/{id}/invitation', { params: { path: { id } } })));
}

export function useCancelInvitationMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useUserMutation((id) => unwrap(api.DELETE('/users/{id}/invitation', { params: { path: { id } } })));
}

export function useDeactivateUserMutation(): UseMutationResult<User, Error, string> {
  const api = useApi();
  return useUserMutation((id) => unwrap(api.POST('/users/{id}/deactivate', { params: { path: { id } } })));
}

export function useReactivateUserMutation(): UseMutationResult<User, Error, string> {
  const api = useApi();
  return useUserMutation((id) => unwrap(api.POST('/users/{id}/reactivate', { params: { path: { id } } })));
}
