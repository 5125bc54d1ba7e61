import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { closePanel } from '../trips/panel-navigation';
import { TripLoadError } from '../trips/trip-load-error';
import { TripFormSkeleton } from './trip-form-skeleton';

/** The editor's header above content that replaces its form. */
export function EditorPlaceholder({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column flex={1}>
      <PanelHeader title={title} onBack={closePanel} />
      {children}
    </Column>
  );
}

export function LoadingEditor({ title, query }: { title: string; query: UseQueryResult }): ReactElement {
  return (
    <EditorPlaceholder title={title}>
      {query.isError ? <TripLoadError error={query.error} onRetry={query.refetch} /> : <TripFormSkeleton />}
    </EditorPlaceholder>
  );
}
