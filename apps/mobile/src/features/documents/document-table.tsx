import type { FleetDocument } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import type { ComponentProps, ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { DataTable } from '../../ui/data-table';
import { IconTile } from '../../ui/icon';
import { RowContent, useJoinedDetails } from '../../ui/list-row';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { DocumentBadge } from './document-badge';
import { DOCUMENT_TYPE_ICONS, formatFullDate } from './document-labels';

// The server sorts and pages the rows by expiry date, so no column sorts the loaded pages alone.
const COLUMNS: TableColumn<FleetDocument>[] = [
  {
    id: 'document',
    header: 'Document',
    flex: 1.15,
    renderCell: ({ type, number }) => (
      <RowContent
        leading={<IconTile icon={DOCUMENT_TYPE_ICONS[type]} />}
        title={DOCUMENT_TYPE_LABELS[type]}
        subtitle={number}
        maxLineCount={1}
      />
    ),
  },
  { id: 'owner', header: 'Belongs to', renderCell: ({ ownerName }) => ownerName },
  {
    id: 'issuedOn',
    header: 'Issued',
    width: 132,
    minTableWidth: 900,
    renderCell: ({ issuedOn }) => formatFullDate(issuedOn),
  },
  { id: 'expiresOn', header: 'Valid until', width: 116, renderCell: ({ expiresOn }) => formatFullDate(expiresOn) },
  { id: 'state', header: 'Status', width: 100, renderCell: (document) => <DocumentBadge document={document} /> },
];

function CompactRow({ document }: { document: FleetDocument }): ReactElement {
  const { formatDate } = useFormat();
  const subtitle = useJoinedDetails(DOCUMENT_TYPE_LABELS[document.type], formatDate(document.expiresOn));
  return (
    <RowContent
      leading={<IconTile icon={DOCUMENT_TYPE_ICONS[document.type]} />}
      title={document.ownerName}
      subtitle={subtitle}
      trailing={<DocumentBadge document={document} />}
    />
  );
}

export function DocumentTableSkeleton(): ReactElement {
  return <TableSkeleton columns={COLUMNS} leading="icon" />;
}

type DocumentTableProps = Omit<
  ComponentProps<typeof DataTable<FleetDocument>>,
  'title' | 'columns' | 'getRowId' | 'renderCompactRow'
>;

export function DocumentTable(props: DocumentTableProps): ReactElement {
  return (
    <DataTable
      title="Earliest expiry first"
      columns={COLUMNS}
      getRowId={({ id }) => id}
      renderCompactRow={(document) => <CompactRow document={document} />}
      {...props}
    />
  );
}
