import type { Vehicle, VehicleFields } from '@fleet/contract/vehicles';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import * as vehicleService from '@fleet/server/features/vehicles/vehicle-service';

export function buildVehicleFields(overrides: Partial<VehicleFields> = {}): VehicleFields {
  return { plate: 'SCA 1937', makeModel: 'Fiat Fiorino', capacityKg: 650, status: 'active', ...overrides };
}

export function createVehicle(
  dependencies: Dependencies,
  admin: Actor,
  overrides: Partial<VehicleFields> = {},
): Promise<Vehicle> {
  return vehicleService.createVehicle(dependencies, admin, buildVehicleFields(overrides));
}
