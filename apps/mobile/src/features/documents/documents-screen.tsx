import type { DocumentFilter } from '@fleet/contract/documents';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { loadNextPage } from '../../api/load-next-page';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, type ButtonProps } from '../../ui/button';
import { DetailLayout } from '../../ui/detail-layout';
import { EmptyState, NoResultsState } from '../../ui/empty-state';
import { ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { NextPageErrorBanner, QueryErrorState } from '../query-errors/query-error';
import type { DocumentDraft } from './document-draft';
import { DocumentFilterBar } from './document-filter-bar';
import { useDocumentsQuery } from './document-hooks';
import { DocumentPanel } from './document-panel';
import { DocumentSheet } from './document-sheet';
import { DocumentTable, DocumentTableSkeleton } from './document-table';

const SEARCH_DEBOUNCE_MS = 200;

function selectDocument(id: string | undefined): void {
  router.setParams({ id });
}

export function DocumentsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<DocumentFilter>({});
  const [searchText, setSearchText] = useState('');
  const [draft, setDraft] = useState<DocumentDraft>();
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const documentsQuery = useDocumentsQuery({ ...filter, search });

  const isFiltered = [searchText, search, ...Object.values(filter)].some(Boolean);
  const hasNoDocuments = !isFiltered && !documentsQuery.isPlaceholderData && documentsQuery.data?.length === 0;
  const addButton: ButtonProps = {
    label: 'Add a document',
    icon: Plus,
    isDisabled: !isOnline,
    onPress: () => setDraft({ action: 'add' }),
  };

  function clearFilters(): void {
    setFilter({});
    setSearchText('');
  }

  function renderContent(): ReactElement {
    if (documentsQuery.isPending) return <DocumentTableSkeleton />;
    if (documentsQuery.isLoadingError) {
      return <QueryErrorState title="Couldn't load the documents" query={documentsQuery} />;
    }
    if (hasNoDocuments) {
      const message = 'Keep licenses and insurance here, and get an alert 30 days before each one expires.';
      return <EmptyState icon={FileText} tone="info" title="No documents yet" message={message} action={addButton} />;
    }
    if (documentsQuery.data.length === 0) {
      return <NoResultsState message="Try another driver, plate, number or filter." onClear={clearFilters} />;
    }
    return (
      <DocumentTable
        // Another filter restarts the list at its first row.
        key={JSON.stringify([filter, search])}
        rows={documentsQuery.data}
        selectedRowId={id}
        onRowPress={(document) => selectDocument(document.id)}
        isLoadingMore={documentsQuery.isFetchingNextPage}
        onEndReached={() => loadNextPage(documentsQuery)}
        onRefresh={documentsQuery.refetch}
      />
    );
  }

  return (
    <DetailLayout
      detail={id ? <DocumentPanel key={id} documentId={id} onSelect={selectDocument} /> : undefined}
      onCloseDetail={() => selectDocument(undefined)}
    >
      <ScreenHeader title="Documents" actions={!hasNoDocuments && <Button {...addButton} />} />
      {!hasNoDocuments && (
        <ScreenToolbar>
          <SearchField
            label="Search documents"
            maxLength={80}
            value={searchText}
            onChangeText={setSearchText}
            style={{ flexGrow: 1, flexBasis: 240 }}
          />
          <DocumentFilterBar filter={filter} onChange={setFilter} />
          <NextPageErrorBanner title="Couldn't load more documents" query={documentsQuery} />
        </ScreenToolbar>
      )}
      {renderContent()}
      {draft && <DocumentSheet draft={draft} onClose={() => setDraft(undefined)} onSaved={selectDocument} />}
    </DetailLayout>
  );
}
