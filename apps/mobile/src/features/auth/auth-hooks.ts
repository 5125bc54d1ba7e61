import type { LoginInput, RedeemCodeInput, Session } from '@fleet/contract/auth';
import type { CreateOrganisationInput } from '@fleet/contract/organisations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi, useSession } from '../../session/session-hooks';

function useSessionMutation<Input>(
  requestSession: (input: Input) => Promise<Session>,
): UseMutationResult<void, Error, Input> {
  const session = useSession();
  return useMutation({
    mutationFn: async (input) => session.signIn(await requestSession(input)),
    meta: { isErrorHandled: true },
  });
}

export function useSignInMutation(): UseMutationResult<void, Error, LoginInput> {
  const api = useApi();
  return useSessionMutation((body) => unwrap(api.POST('/auth/login', { body })));
}

export function useRedeemCodeMutation(): UseMutationResult<void, Error, RedeemCodeInput> {
  const api = useApi();
  return useSessionMutation((body) => unwrap(api.POST('/auth/redeem-code', { body })));
}

export function useCreateOrganisationMutation(): UseMutationResult<void, Error, CreateOrganisationInput> {
  const api = useApi();
  return useSessionMutation((body) => unwrap(api.POST('/organisations', { body })));
}

export function useForgotPasswordMutation(): UseMutationResult<unknown, Error, { email: string }> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/auth/forgot-password', { body })),
    meta: { isErrorHandled: true },
  });
}
