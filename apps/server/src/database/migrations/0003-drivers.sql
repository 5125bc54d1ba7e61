-- One row per driver. Shift changes, dispatch and acceptance lock it. The status is derived from it and the open trip.
create table driver_states (
  driver_id uuid primary key,
  org_id uuid not null,
  vehicle_id uuid,
  shift_started_at timestamptz,
  issue_reason text,
  issue_raised_at timestamptz,
  -- When the last stale_location alert was raised. Only a later fix or shift allows another.
  stale_alerted_at timestamptz,
  unique (org_id, driver_id),
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade,
  foreign key (org_id, vehicle_id) references vehicles (org_id, id) on delete set null (vehicle_id)
);
create index on driver_states (vehicle_id);

-- Separate from driver_states, so that ping ingestion never waits for a dispatch lock.
create table driver_positions (
  driver_id uuid primary key,
  org_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  heading real,
  speed_kmh real,
  battery smallint,
  fix_at timestamptz not null,
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
) with (fillfactor = 50);

create table location_pings (
  driver_id uuid not null,
  recorded_at timestamptz not null,
  org_id uuid not null,
  trip_id uuid,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  primary key (driver_id, recorded_at),
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
);
create index on location_pings (trip_id, recorded_at) where trip_id is not null;

-- At most one row. A gap between scans reveals a server outage, during which no driver could send a fix.
create table stale_location_scans (
  is_only_row boolean primary key default true check (is_only_row),
  scanned_at timestamptz not null,
  outage_ended_at timestamptz
);
