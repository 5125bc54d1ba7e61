import { HOUR_MS } from '@fleet/domain/time';
import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { isDefinitiveRejection } from '../api/api-error';
import { getErrorMessage } from '../api/error-messages';
import { showErrorToast } from '../ui/toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Updates only the changed records of a large list, which is otherwise refetched whole. */
      refetchRecords?: (ids: string[]) => Promise<void>;
    };
    mutationMeta: {
      /** The caller shows the error itself, so no toast is needed. */
      isErrorHandled?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With the default network mode, an offline query would load forever and an offline write would be sent
    // whenever the network returns. Both fail at once instead, and the screen says why.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: HOUR_MS,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && onlineManager.isOnline() && !isDefinitiveRejection(error),
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorHandled) showErrorToast(getErrorMessage(error));
      },
    }),
  });
}
