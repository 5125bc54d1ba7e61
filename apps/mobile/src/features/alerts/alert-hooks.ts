import type { Alert, AlertListQuery } from '@fleet/contract/alerts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useAccount, useApi } from '../../session/session-hooks';

export type AlertFilter = AlertListQuery['filter'];

/** The alerts of every loaded page, newest first. */
export function useAlertsQuery(filter: AlertFilter): UseInfiniteQueryResult<Alert[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['alert', 'list', filter],
    queryFn: ({ pageParam }) =>
      unwrap(api.GET('/alerts', { params: { query: { filter, cursor: pageParam || undefined } } })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** 0 until the count has loaded. */
export function useUnreadAlertCount(): number {
  const api = useApi();
  const { alertPrefs } = useAccount().user;
  const { data } = useQuery({
    // The server counts only the kinds that `alertPrefs` switches on.
    queryKey: ['alert', 'unread-count', alertPrefs],
    queryFn: () => unwrap(api.GET('/alerts/unread-count')),
    placeholderData: keepPreviousData,
  });
  return data?.unreadCount ?? 0;
}

function useAlertMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: ['alert'] }) });
}

/** The input is the alert's id. */
export function useMarkAlertReadMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useAlertMutation((id) => unwrap(api.POST('/alerts/{id}/read', { params: { path: { id } } })));
}

export function useMarkAllAlertsReadMutation(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useAlertMutation(() => unwrap(api.POST('/alerts/read-all')));
}
