import { vehicleStatusSchema, type Vehicle } from '@fleet/contract/vehicles';
import { getDocumentState } from '@fleet/domain/document-expiry';
import { sortBy } from 'es-toolkit';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Badge } from '../../ui/badge';
import { DataTable } from '../../ui/data-table';
import { IconTile } from '../../ui/icon';
import { RowContent, useJoinedDetails } from '../../ui/list-row';
import type { TableColumn } from '../../ui/table-columns';
import { TableSkeleton } from '../../ui/table-skeleton';
import { Text } from '../../ui/text';
import { ExpiryBadge } from '../documents/document-badge';
import { DOCUMENT_STATUS_BADGES } from '../documents/document-labels';
import { formatCapacity, formatDriverNames, VEHICLE_STATUS_BADGES } from './vehicle-labels';

const COLUMNS: TableColumn<Vehicle>[] = [
  {
    id: 'vehicle',
    header: 'Vehicle',
    flex: 1.4,
    renderCell: ({ plate, makeModel }) => (
      <RowContent leading={<IconTile icon={Truck} />} title={plate} subtitle={makeModel} />
    ),
    getSortValue: ({ plate }) => plate,
  },
  {
    id: 'drivers',
    header: 'Driver',
    renderCell: (vehicle) => formatDriverNames(vehicle) || <Text color="textMuted">No driver</Text>,
    getSortValue: (vehicle) => formatDriverNames(vehicle) || null,
  },
  {
    id: 'status',
    header: 'Status',
    width: 104,
    renderCell: ({ status }) => <Badge {...VEHICLE_STATUS_BADGES[status]} />,
    getSortValue: ({ status }) => vehicleStatusSchema.options.indexOf(status),
  },
  {
    id: 'documents',
    header: 'Documents',
    width: 104,
    renderCell: ({ documentsExpireOn }) =>
      documentsExpireOn ? <ExpiryBadge expiresOn={documentsExpireOn} /> : <Text color="textMuted">None</Text>,
    getSortValue: ({ documentsExpireOn }) => documentsExpireOn,
  },
  {
    id: 'capacity',
    header: 'Capacity',
    width: 96,
    align: 'right',
    minTableWidth: 760,
    renderCell: ({ capacityKg }) => formatCapacity(capacityKg),
    getSortValue: ({ capacityKg }) => capacityKg,
  },
];

function CompactVehicleRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { today } = useFormat();
  const { documentsExpireOn } = vehicle;
  const documentState = documentsExpireOn ? getDocumentState(documentsExpireOn, today) : 'valid';
  const subtitle = useJoinedDetails(formatDriverNames(vehicle), vehicle.makeModel);
  const { label, tone } = DOCUMENT_STATUS_BADGES[documentState];
  return (
    <RowContent
      leading={<IconTile icon={Truck} />}
      title={vehicle.plate}
      subtitle={subtitle}
      maxLineCount={1}
      trailing={<Badge {...VEHICLE_STATUS_BADGES[vehicle.status]} />}
    >
      {documentState !== 'valid' && (
        <Text variant="secondary" weight="semibold" color={tone}>
          {`${label} document`}
        </Text>
      )}
    </RowContent>
  );
}

export function VehicleTableSkeleton(): ReactElement {
  return <TableSkeleton columns={COLUMNS} leading="icon" />;
}

interface VehicleTableProps {
  vehicles: Vehicle[];
  selectedVehicleId: string | undefined;
  onSelect: (vehicleId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function VehicleTable({ vehicles, selectedVehicleId, onSelect, onRefresh }: VehicleTableProps): ReactElement {
  return (
    <DataTable
      title={formatCount(vehicles.length, 'vehicle')}
      rows={sortBy(vehicles, ['plate'])}
      columns={COLUMNS}
      getRowId={({ id }) => id}
      renderCompactRow={(vehicle) => <CompactVehicleRow vehicle={vehicle} />}
      initialSort={{ columnId: 'status', isDescending: false }}
      selectedRowId={selectedVehicleId}
      onRowPress={({ id }) => onSelect(id)}
      onRefresh={onRefresh}
    />
  );
}
