import type { FleetDocument } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { formatNumber, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useContentInsets } from '../../ui/insets';
import { LiveList } from '../../ui/live-list';
import { useRefreshProps } from '../../ui/refresh-props';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { QueryErrorState } from '../query-errors/query-error';
import { useDueDocumentsQuery } from './document-hooks';
import { DocumentRow } from './document-row';

const SECTION_TITLES = ['Expired', 'Within 30 days', 'To approve'] as const;

function getSectionTitle({ approvalStatus, state }: FleetDocument): (typeof SECTION_TITLES)[number] {
  if (approvalStatus === 'pending') return 'To approve';
  return state === 'expired' ? 'Expired' : 'Within 30 days';
}

/** Puts each section's title before its documents. */
function insertSectionTitles(documents: FleetDocument[]): (string | FleetDocument)[] {
  const documentsByTitle: Partial<Record<string, FleetDocument[]>> = groupBy(documents, getSectionTitle);
  return SECTION_TITLES.flatMap((title) => {
    const sectionDocuments = documentsByTitle[title];
    return sectionDocuments ? [joinDetails(title, formatNumber(sectionDocuments.length)), ...sectionDocuments] : [];
  });
}

/** The Dashboard's Expiring tab. It fills its parent. */
export function ExpiringDocumentList(): ReactElement {
  const dueQuery = useDueDocumentsQuery();
  const { formatDate } = useFormat();
  const insets = useContentInsets();
  const refreshProps = useRefreshProps(dueQuery.refetch);
  const openAllButton = {
    label: 'All documents',
    variant: 'secondary',
    onPress: () => router.navigate('/documents'),
  } as const;

  if (dueQuery.isPending) return <ListSkeleton />;
  if (dueQuery.isLoadingError) {
    return <QueryErrorState title="Couldn't load the documents" query={dueQuery} />;
  }
  if (dueQuery.data.items.length === 0) {
    const message = 'Licenses and insurance show up here 30 days before they expire.';
    return (
      <EmptyState
        icon={FileCheck}
        tone="success"
        title="Nothing is expiring"
        message={message}
        action={openAllButton}
      />
    );
  }

  function renderItem({ item }: { item: string | FleetDocument }): ReactElement {
    if (typeof item === 'string') return <SectionHeader title={item} />;
    const subtitle = joinDetails(DOCUMENT_TYPE_LABELS[item.type], formatDate(item.expiresOn));
    return <DocumentRow document={item} title={item.ownerName} subtitle={subtitle} />;
  }

  return (
    <LiveList
      data={insertSectionTitles(dueQuery.data.items)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListFooterComponent={
        <Column padding="xl">
          <Button {...openAllButton} />
        </Column>
      }
      {...refreshProps}
    />
  );
}
