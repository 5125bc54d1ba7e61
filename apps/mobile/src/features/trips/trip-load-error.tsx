import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ApiError } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { EmptyState, ErrorState } from '../../ui/empty-state';

/** A deleted trip stays in the cache after its refetch fails, so only the error shows that it no longer exists. */
export function isTripMissing(error: Error | null): boolean {
  return error instanceof ApiError && error.errorCode === 'not_found';
}

export function TripLoadError({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactElement {
  if (isTripMissing(error)) {
    return <EmptyState icon={SearchX} title="This trip no longer exists" message="A manager may have deleted it." />;
  }
  return <ErrorState title="Couldn't load this trip" message={getErrorMessage(error)} onRetry={onRetry} />;
}
