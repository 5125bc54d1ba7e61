import type { Faker } from '@faker-js/faker';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import type { PingWriter } from '@fleet/server/features/pings/ping-writer';
import type { RoadNetwork } from './road-network.ts';
import type { DrivingProfile } from './trip-plan.ts';

export interface SeedContext {
  /** Its clock is stopped at the present. */
  dependencies: Dependencies;
  pingWriter: PingWriter;
  roadNetwork: RoadNetwork;
  profile: DrivingProfile;
  random: Faker;
  manager: Actor;
}

/** The same dependencies with the clock stopped at `time`, so that a service writes a record of the past. */
export function withTime(dependencies: Dependencies, time: Date): Dependencies {
  return { ...dependencies, clock: { now: () => time } };
}
