import type { VehicleFields } from '@fleet/contract/vehicles';
import type { Coordinates } from '@fleet/domain/geo';
import type { Role } from '@fleet/domain/roles';
import { deburr } from 'es-toolkit';

export const DEMO_ORGANISATION = { name: 'North Haul', timeZone: 'America/Montevideo', currency: 'UYU' };

export interface DemoUser {
  name: string;
  email: string;
  password: string;
  role: Role;
}

export interface DemoDriver extends DemoUser {
  /**
   * What the driver does after the seed. `driving` takes trips, `parked` only shares a location,
   * `silent` is on shift and shares nothing, and `off_shift` is not simulated.
   */
  activity: 'driving' | 'parked' | 'silent' | 'off_shift';
  home: Coordinates;
  plate?: string;
  licenseDaysLeft: number;
  hasPendingRenewal?: boolean;
  issueReason?: string;
}

function defineUser(name: string, role: Role): DemoUser {
  const email = `${deburr(name).toLowerCase().split(' ')[0]}@northhaul.example`;
  return { name, email, password: 'northhaul-demo', role };
}

function defineDriver(name: string, [lat, lng]: [number, number], details: Partial<DemoDriver>): DemoDriver {
  return { ...defineUser(name, 'driver'), activity: 'driving', home: { lat, lng }, licenseDaysLeft: 700, ...details };
}

export const DEMO_ADMIN = defineUser('Elena Duarte', 'admin');

/** The simulator creates and dispatches trips as this manager. */
export const DEMO_MANAGER = defineUser('Martín Acosta', 'manager');

/** Not simulated, so that a person can be this driver. */
export const DEMO_DRIVER = defineDriver('Camila Rossi', [-34.9066, -56.1985], {
  activity: 'off_shift',
  plate: 'SCA 1937',
  licenseDaysLeft: 5,
});

export const DEMO_DRIVERS: DemoDriver[] = [
  DEMO_DRIVER,
  defineDriver('Lucía Ferreira', [-34.8885, -56.1905], { plate: 'SBT 4821' }),
  defineDriver('Andrés Vidal', [-34.8705, -56.1835], { plate: 'SCP 9052', licenseDaysLeft: 410 }),
  defineDriver('Diego Pereyra', [-34.9195, -56.1555], { plate: 'SBF 2264', licenseDaysLeft: 1290 }),
  defineDriver('Tomás Olivera', [-34.9015, -56.1805], { plate: 'SCH 5127', licenseDaysLeft: 24 }),
  defineDriver('Mateo Silva', [-34.9105, -56.1795], { plate: 'SDK 7710', licenseDaysLeft: 955 }),
  defineDriver('Sofía Cabrera', [-34.8875, -56.1255], { plate: 'SDD 6405', licenseDaysLeft: 230 }),
  defineDriver('Valentina Núñez', [-34.9035, -56.1925], { plate: 'SCE 3380', licenseDaysLeft: 1520 }),
  defineDriver('Julián Mora', [-34.8735, -56.1445], {
    activity: 'parked',
    plate: 'SAX 3318',
    issueReason: 'Flat tyre, waiting for roadside assistance',
  }),
  defineDriver('Pablo Ibarra', [-34.8795, -56.1685], { activity: 'parked', plate: 'SBM 8146', licenseDaysLeft: -4 }),
  defineDriver('Nicolás Britos', [-34.8665, -56.2015], { activity: 'silent', plate: 'SCL 2759', licenseDaysLeft: 88 }),
  defineDriver('Emilia Gómez', [-34.8635, -56.1645], {
    activity: 'off_shift',
    licenseDaysLeft: 17,
    hasPendingRenewal: true,
  }),
];

export const DEMO_VEHICLES: (VehicleFields & { insuranceDaysLeft: number })[] = [
  { plate: 'SCA 1937', makeModel: 'Fiat Fiorino', capacityKg: 650, status: 'active', insuranceDaysLeft: 261 },
  { plate: 'SBT 4821', makeModel: 'Renault Kangoo', capacityKg: 750, status: 'active', insuranceDaysLeft: 140 },
  { plate: 'SCP 9052', makeModel: 'Ford Transit', capacityKg: 1400, status: 'active', insuranceDaysLeft: 12 },
  { plate: 'SBF 2264', makeModel: 'Volkswagen Caddy', capacityKg: 720, status: 'active', insuranceDaysLeft: 305 },
  { plate: 'SCH 5127', makeModel: 'Renault Master', capacityKg: 1500, status: 'active', insuranceDaysLeft: 77 },
  { plate: 'SDK 7710', makeModel: 'Peugeot Partner', capacityKg: 800, status: 'active', insuranceDaysLeft: 198 },
  { plate: 'SDD 6405', makeModel: 'Citroën Berlingo', capacityKg: 800, status: 'active', insuranceDaysLeft: 342 },
  { plate: 'SCE 3380', makeModel: 'BYD T3', capacityKg: 700, status: 'active', insuranceDaysLeft: 119 },
  { plate: 'SAX 3318', makeModel: 'Fiat Ducato', capacityKg: 1600, status: 'active', insuranceDaysLeft: 54 },
  { plate: 'SBM 8146', makeModel: 'Peugeot Expert', capacityKg: 1200, status: 'active', insuranceDaysLeft: 221 },
  { plate: 'SCL 2759', makeModel: 'Renault Kangoo', capacityKg: 750, status: 'active', insuranceDaysLeft: 163 },
  { plate: 'SAR 6093', makeModel: 'Iveco Daily', capacityKg: 2500, status: 'maintenance', insuranceDaysLeft: -9 },
  { plate: 'SAB 1174', makeModel: 'Chevrolet N300', capacityKg: 550, status: 'retired', insuranceDaysLeft: 45 },
];
