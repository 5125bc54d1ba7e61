import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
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
