import type {
  DeleteOrganisationInput,
  OrganisationSettings,
  UpdateOrganisationInput,
} from '@fleet/contract/organisations';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi, useSession } from '../../session/session-hooks';

/** False while the query is pending. The server enforces the lock. */
export function useIsCurrencyLocked(): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['organisation', 'settings'],
    queryFn: () => unwrap(api.GET('/organisation')),
  });
  return data?.isCurrencyLocked ?? false;
}

export function useUpdateOrganisationMutation(): UseMutationResult<
  OrganisationSettings,
  Error,
  UpdateOrganisationInput
> {
  const api = useApi();
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrap(api.PATCH('/organisation', { body })),
    onSuccess: async (organisation) => {
      await session.updateAccount({ organisation });
      // The time zone decides the day of every figure and the state of every document.
      void queryClient.invalidateQueries();
    },
    meta: { isErrorHandled: true },
  });
}

export function useDeleteOrganisationMutation(): UseMutationResult<unknown, Error, DeleteOrganisationInput> {
  const api = useApi();
  const session = useSession();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/organisation/deletion', { body })),
    onSuccess: session.signOut,
    meta: { isErrorHandled: true },
  });
}
