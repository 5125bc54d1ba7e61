import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { loadNextPage } from '../../api/load-next-page';
import { Banner } from '../../ui/banner';
import { ErrorState } from '../../ui/empty-state';

interface QueryErrorProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

/** Replaces the content of a failed query with its cause and Retry. */
export function QueryErrorState({ title, query }: QueryErrorProps): ReactElement {
  return <ErrorState title={title} message={getErrorMessage(query.error)} onRetry={query.refetch} />;
}

/** For a failed query that supplies only one part of a screen. */
export function QueryErrorBanner({
  title,
  query,
  style,
}: QueryErrorProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Banner
      tone="warning"
      title={title}
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
      style={style}
    />
  );
}

interface NextPageErrorBannerProps {
  title: string;
  query: UseInfiniteQueryResult;
}

/** Takes its own line in a `ScreenToolbar`. Renders nothing unless the request for the next page failed. */
export function NextPageErrorBanner({ title, query }: NextPageErrorBannerProps): ReactElement | null {
  if (!query.isFetchNextPageError) return null;
  const action = { label: 'Retry', onPress: () => loadNextPage(query) };
  return <Banner tone="warning" title={title} action={action} style={{ width: '100%' }} />;
}
