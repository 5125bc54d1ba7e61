import type { User } from '@fleet/contract/users';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { useAccount } from '../../session/session-hooks';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { DataTable } from '../../ui/data-table';
import { RowContent } from '../../ui/list-row';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { NO_VALUE } from '../reports/report-format';
import { getAccountBadge } from '../users/account-badge';
import { ROLE_LABELS } from '../users/role-labels';

function MemberSummary({ member, isCompact = false }: { member: User; isCompact?: boolean }): ReactElement {
  const isSignedInUser = useAccount().user.id === member.id;
  const badge = getAccountBadge(member);
  return (
    <RowContent
      title={member.name}
      titleAccessory={isSignedInUser && <Badge label="You" tone="info" />}
      subtitle={isCompact ? ROLE_LABELS[member.role] : member.email}
      leading={<Avatar name={member.name} tone={badge.tone} />}
      trailing={isCompact && <Badge {...badge} />}
    />
  );
}

const COLUMNS: TableColumn<User>[] = [
  {
    id: 'name',
    header: 'Name',
    renderCell: (member) => <MemberSummary member={member} />,
    getSortValue: (member) => member.name,
  },
  { id: 'phone', header: 'Phone', width: 190, minTableWidth: 860, renderCell: (member) => member.phone ?? NO_VALUE },
  {
    id: 'role',
    header: 'Role',
    width: 110,
    renderCell: (member) => ROLE_LABELS[member.role],
    getSortValue: (member) => member.role,
  },
  {
    id: 'status',
    header: 'Status',
    width: 100,
    renderCell: (member) => <Badge {...getAccountBadge(member)} />,
    getSortValue: (member) => getAccountBadge(member).label,
  },
];

export function TeamTableSkeleton(): ReactElement {
  return <TableSkeleton columns={COLUMNS} leading="avatar" />;
}

interface TeamTableProps {
  members: User[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function TeamTable({ members, selectedId, onSelect, onRefresh }: TeamTableProps): ReactElement {
  return (
    <DataTable
      title={formatCount(members.length, 'person', 'people')}
      rows={members}
      columns={COLUMNS}
      getRowId={(member) => member.id}
      renderCompactRow={(member) => <MemberSummary isCompact member={member} />}
      initialSort={{ columnId: 'name', isDescending: false }}
      selectedRowId={selectedId}
      onRowPress={(member) => onSelect(member.id)}
      onRefresh={onRefresh}
    />
  );
}
