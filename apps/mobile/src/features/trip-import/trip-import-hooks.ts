import {
  importPreviewSchema,
  type ColumnMapping,
  type ImportDefaults,
  type ImportPreview,
  type ImportProgress,
  type ImportResult,
  type ImportTripsInput,
} from '@fleet/contract/trip-imports';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';
import { unwrap } from '../../api/unwrap';
import type { LocalFile } from '../../platform/files';
import { useApi } from '../../session/session-hooks';
import { useShareDownload } from '../../session/use-share-download';

const PROGRESS_POLL_INTERVAL_MS = 300;

export interface PreviewRequest {
  file: LocalFile;
  mapping: ColumnMapping;
  defaults: ImportDefaults;
}

/** A mutation, although it changes nothing: a query would upload the file again on every reconnection. */
export function usePreviewMutation(
  onSuccess: (preview: ImportPreview, request: PreviewRequest) => void,
): UseMutationResult<ImportPreview, Error, PreviewRequest> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ file, mapping, defaults }) => {
      const fields = { mapping: JSON.stringify(mapping), defaults: JSON.stringify(defaults) };
      return api.upload('/trip-imports/preview', { file, fields }, importPreviewSchema);
    },
    onSuccess,
    meta: { isErrorHandled: true },
  });
}

export function useImportMutation(onSuccess: () => void): UseMutationResult<ImportResult, Error, ImportTripsInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/trip-imports', { body })),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ['trip'] });
      onSuccess();
    },
  });
}

/** Polls while it is mounted. Keeps the last value, because only the server process that does the work reports one. */
export function useImportProgress(): ImportProgress | null | undefined {
  const api = useApi();
  const instanceId = useId();
  return useQuery({
    queryKey: ['import-progress', instanceId],
    queryFn: async ({ client, queryKey }): Promise<ImportProgress | null> => {
      const { progress } = await unwrap(api.GET('/trip-imports/progress'));
      return progress ?? client.getQueryData<ImportProgress>(queryKey) ?? null;
    },
    refetchInterval: PROGRESS_POLL_INTERVAL_MS,
    gcTime: 0,
  }).data;
}

export function useTemplateMutation(): UseMutationResult<void, Error, void> {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: () =>
      shareDownload({ path: '/trip-imports/template.csv', fileName: 'trips.csv', mimeType: 'text/csv' }),
  });
}
