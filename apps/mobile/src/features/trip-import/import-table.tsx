import type { ImportError } from '@fleet/contract/trip-imports';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Badge } from '../../ui/badge';
import { DataTable } from '../../ui/data-table';
import { RowContent } from '../../ui/list-row';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { NO_VALUE } from '../reports/report-format';
import { describeError, getErrorSubject } from './import-labels';
import type { ReviewedRow, RowStatus } from './reviewed-rows';

const BADGE_BY_STATUS: Record<RowStatus, { label: string; tone: Tone }> = {
  ready: { label: 'Ready', tone: 'success' },
  problem: { label: 'To fix', tone: 'danger' },
  imported: { label: 'Already imported', tone: 'neutral' },
  excluded: { label: 'Left out', tone: 'neutral' },
};

interface RowErrorsProps {
  row: ReviewedRow;
  sharedErrorFields: ImportError['field'][];
}

/** Lists the row's own problems. The missing values share one line. */
function RowErrors({ row, sharedErrorFields }: RowErrorsProps): ReactElement | null {
  if (row.status !== 'problem') return null;
  const errors = row.errors.filter(({ field }) => !sharedErrorFields.includes(field));
  const missingSubjects = errors.filter(({ isMissing }) => isMissing).map(getErrorSubject);
  const lines = errors.filter(({ isMissing }) => !isMissing).map(describeError);
  if (missingSubjects.length > 0) lines.push(`Missing: ${missingSubjects.join(', ').toLowerCase()}`);
  return (
    <View>
      {lines.map((line) => (
        <Text key={line} variant="secondary" color="danger" maxLineCount={2}>
          {line}
        </Text>
      ))}
    </View>
  );
}

function formatWindow({ trip: { windowStart, windowEnd } }: ReviewedRow, format: Formatter): string | undefined {
  return windowStart && windowEnd && format.formatTimeRange(windowStart, windowEnd);
}

function createColumns(sharedErrorFields: ImportError['field'][], format: Formatter): TableColumn<ReviewedRow>[] {
  return [
    {
      id: 'row',
      header: 'Row',
      width: 40,
      renderCell: ({ rowNumber }) => (
        <Text color="textMuted" isTabular>
          {rowNumber}
        </Text>
      ),
    },
    {
      id: 'dropoff',
      header: 'Drop-off',
      flex: 2.4,
      renderCell: (row) => (
        <RowContent title={row.trip.dropoffAddress ?? 'No drop-off'} subtitle={row.trip.customerName}>
          <RowErrors row={row} sharedErrorFields={sharedErrorFields} />
        </RowContent>
      ),
    },
    {
      id: 'pickup',
      header: 'Pickup',
      flex: 1.2,
      minTableWidth: 900,
      renderCell: ({ trip }) => trip.pickupAddress ?? NO_VALUE,
    },
    { id: 'window', header: 'Pickup window', width: 150, renderCell: (row) => formatWindow(row, format) ?? NO_VALUE },
    {
      id: 'fee',
      header: 'Fee',
      width: 96,
      align: 'right',
      minTableWidth: 760,
      renderCell: ({ trip }) => (trip.feeMinor === undefined ? NO_VALUE : format.formatMoney(trip.feeMinor)),
    },
    {
      id: 'status',
      header: 'Status',
      width: 120,
      align: 'right',
      renderCell: ({ status }) => <Badge {...BADGE_BY_STATUS[status]} />,
    },
  ];
}

export function ImportTableSkeleton(): ReactElement {
  const format = useFormat();
  return <TableSkeleton columns={createColumns([], format)} />;
}

interface ImportTableProps {
  rows: ReviewedRow[];
  header: ReactNode;
  /** The fields whose errors `header` already shows. */
  sharedErrorFields: ImportError['field'][];
  selectedRowNumber: number | undefined;
  onRowPress: (row: ReviewedRow) => void;
}

export function ImportTable({
  rows,
  header,
  sharedErrorFields,
  selectedRowNumber,
  onRowPress,
}: ImportTableProps): ReactElement {
  const format = useFormat();

  return (
    <DataTable
      title={formatCount(rows.length, 'row')}
      header={header}
      rows={rows}
      columns={createColumns(sharedErrorFields, format)}
      getRowId={({ rowNumber }) => String(rowNumber)}
      selectedRowId={String(selectedRowNumber)}
      onRowPress={onRowPress}
      renderCompactRow={(row) => (
        <RowContent
          title={row.trip.dropoffAddress ?? 'No drop-off'}
          subtitle={joinDetails(`Row ${row.rowNumber}`, formatWindow(row, format), row.trip.customerName)}
          trailing={<Badge {...BADGE_BY_STATUS[row.status]} />}
        >
          <RowErrors row={row} sharedErrorFields={sharedErrorFields} />
        </RowContent>
      )}
    />
  );
}
