import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PanelHeader } from '../../ui/panel-header';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useIsPanelWide } from '../trips/panel-layout';
import { closePanel } from '../trips/panel-navigation';
import { TripLoadError } from '../trips/trip-load-error';
import { FormColumns } from './form-columns';

function FieldSkeletons({ labelWidths }: { labelWidths: number[] }): ReactElement[] {
  return labelWidths.map((width) => (
    <Column key={width} gap="sm">
      <Skeleton width={width} />
      <Skeleton height={sizes.input} radius={radii.control} />
    </Column>
  ));
}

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
  const isWide = useIsPanelWide();
  return (
    <EditorPlaceholder title={title}>
      {query.isError ? (
        <TripLoadError error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <FormColumns
            isWide={isWide}
            first={<FieldSkeletons labelWidths={[52, 64, 104]} />}
            second={<FieldSkeletons labelWidths={[72, 120, 40]} />}
          />
        </SkeletonGroup>
      )}
    </EditorPlaceholder>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.xl } });
