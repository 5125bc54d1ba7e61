import type { DocumentDetail, DocumentFilter, DueDocuments, FleetDocument } from '@fleet/contract/documents';
import { uploadResultSchema } from '@fleet/contract/uploads';
import { MINUTE_MS } from '@fleet/domain/time';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { unwrap } from '../../api/unwrap';
import { usePlatform } from '../../platform/platform-context';
import { fetchAllPages } from '../../realtime/live-lists';
import { useApi } from '../../session/session-hooks';
import { showSuccessToast } from '../../ui/toast';
import { isLocalFile, type DocumentFormOutput } from './document-draft';

// File links are valid for 15 minutes.
const LINK_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

const DOCUMENT_LISTS_QUERY_KEY = ['document', 'list'];
const getDetailQueryKey = (id: string): string[] => ['document', 'detail', id];

/** The documents of every loaded page. The previous rows stay while a new `filter` loads. */
export function useDocumentsQuery(filter: DocumentFilter): UseInfiniteQueryResult<FleetDocument[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...DOCUMENT_LISTS_QUERY_KEY, 'filtered', filter],
    queryFn: ({ pageParam }) =>
      unwrap(api.GET('/documents', { params: { query: { ...filter, cursor: pageParam || undefined } } })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** Without a `filter`, the owner's pending and current documents. Fetches nothing while `ownerId` is empty. */
export function useOwnerDocumentsQuery(ownerId: string, filter: DocumentFilter = {}): UseQueryResult<FleetDocument[]> {
  const api = useApi();
  const fetchDocuments = (): Promise<FleetDocument[]> =>
    fetchAllPages((cursor) => unwrap(api.GET('/documents', { params: { query: { ...filter, ownerId, cursor } } })));
  return useQuery({
    queryKey: [...DOCUMENT_LISTS_QUERY_KEY, 'owner', ownerId, filter],
    queryFn: ownerId ? fetchDocuments : skipToken,
  });
}

export function useDueDocumentsQuery(): UseQueryResult<DueDocuments> {
  const api = useApi();
  return useQuery({ queryKey: [...DOCUMENT_LISTS_QUERY_KEY, 'due'], queryFn: () => unwrap(api.GET('/documents/due')) });
}

/** Expired, expiring and pending documents. 0 until the count has loaded. */
export function useDueDocumentCount(): number {
  return useDueDocumentsQuery().data?.totalCount ?? 0;
}

export function useDocumentQuery(id: string): UseQueryResult<DocumentDetail> {
  const api = useApi();
  return useQuery({
    queryKey: getDetailQueryKey(id),
    queryFn: () => unwrap(api.GET('/documents/{id}', { params: { path: { id } } })),
    refetchInterval: LINK_REFRESH_INTERVAL_MS,
  });
}

function invalidateLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: DOCUMENT_LISTS_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: ['vehicle'] });
}

function cacheDocument(queryClient: QueryClient, document: DocumentDetail): void {
  queryClient.setQueryData(getDetailQueryKey(document.id), document);
  invalidateLists(queryClient);
}

/** Uploads the picked files, then saves. Adds a document when `existingId` is undefined. */
export function useSaveDocumentMutation(
  existingId: string | undefined,
): UseMutationResult<DocumentDetail, Error, DocumentFormOutput> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createId, files: localFiles } = usePlatform();
  // The same id on every attempt, so that a retry after a lost response adds one document.
  const [newId] = useState(createId);

  async function saveDocument({ files, ownerType, ownerId, ...details }: DocumentFormOutput): Promise<DocumentDetail> {
    const uploads = await Promise.all(
      files.map(async (file) =>
        isLocalFile(file)
          ? api.upload('/uploads', { file, fields: { id: createId(), ownerType, ownerId } }, uploadResultSchema)
          : file,
      ),
    );
    const body = { ...details, fileKeys: uploads.map(({ fileKey }) => fileKey) };
    return existingId
      ? unwrap(api.PUT('/documents/{id}', { params: { path: { id: existingId } }, body }))
      : unwrap(api.POST('/documents', { body: { ...body, id: newId, ownerType, ownerId } }));
  }

  return useMutation({
    mutationFn: saveDocument,
    onSuccess: (document, { files }) => {
      cacheDocument(queryClient, document);
      for (const { path } of files.filter(isLocalFile)) void localFiles.remove(path);
    },
    meta: { isErrorHandled: true },
  });
}

export function useApproveDocumentMutation(id: string): UseMutationResult<DocumentDetail, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/documents/{id}/approve', { params: { path: { id } } })),
    onSuccess: (document) => {
      cacheDocument(queryClient, document);
      showSuccessToast('Document approved');
    },
  });
}

/** The input is the document's id. */
export function useDeleteDocumentMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/documents/{id}', { params: { path: { id } } })),
    onSuccess: () => invalidateLists(queryClient),
  });
}
