import type { Vehicle } from '@fleet/contract/vehicles';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { DetailPanel } from '../../ui/detail-panel';
import { IconTile } from '../../ui/icon';
import { StatGroup } from '../../ui/stat-group';
import { formatFullDate } from '../documents/document-labels';
import { OwnerDocuments } from '../documents/owner-documents';
import { VehicleDrivers } from './vehicle-drivers';
import { formatCapacity, VEHICLE_STATUS_BADGES } from './vehicle-labels';
import { VehicleSheet } from './vehicle-sheet';

export function VehiclePanel({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactElement {
  const isAdmin = useAccount().user.role === 'admin';
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const statusBadge = VEHICLE_STATUS_BADGES[vehicle.status];

  return (
    <DetailPanel
      label="Vehicle"
      leading={<IconTile icon={Truck} size={56} tone={statusBadge.tone} />}
      title={vehicle.plate}
      subtitle={vehicle.makeModel}
      subtitleAccessory={<Badge {...statusBadge} />}
      onClose={onClose}
      summary={
        <>
          {isAdmin && (
            <Button
              variant="secondary"
              icon={Pencil}
              label="Edit"
              isDisabled={!isOnline}
              onPress={() => setIsEditing(true)}
            />
          )}
          <StatGroup
            stats={[
              { label: 'Capacity', value: formatCapacity(vehicle.capacityKg) },
              { label: 'Earliest document expiry', value: formatFullDate(vehicle.documentsExpireOn) },
            ]}
          />
        </>
      }
    >
      <VehicleDrivers vehicle={vehicle} />
      <OwnerDocuments ownerType="vehicle" ownerId={vehicle.id} ownerName={vehicle.plate} />
      {isEditing && <VehicleSheet vehicle={vehicle} onClose={() => setIsEditing(false)} />}
    </DetailPanel>
  );
}
