create type alert_kind as enum (
  'trip_event', 'driver_issue', 'doc_expiring', 'doc_expired', 'stale_location', 'late_trip'
);
create type alert_ref_type as enum ('trip', 'driver', 'document');

create table alerts (
  id uuid primary key default gen_random_uuid(),
  -- Orders alerts that have equal timestamps.
  sequence_number bigint generated always as identity,
  org_id uuid not null references organisations on delete cascade,
  kind alert_kind not null,
  ref_type alert_ref_type not null,
  ref_id uuid not null,
  title text not null,
  body text,
  -- The driver that a trip alert's title names, and that name, which is replaced when the account is deleted.
  driver_id uuid,
  driver_name text,
  needs_attention boolean not null,
  -- Identifies the occurrence, so that a job that runs twice raises one alert.
  deduplication_key text not null,
  read_by uuid[] not null default '{}',
  created_at timestamptz not null,
  unique (org_id, deduplication_key),
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
);
create index on alerts (org_id, created_at desc, sequence_number desc);
create index on alerts (org_id, created_at desc, sequence_number desc) where needs_attention;
create index on alerts (org_id, sequence_number);
create index on alerts (ref_id);
create index on alerts (driver_id) where driver_id is not null;

-- "Mark all read" writes this one row instead of updating every alert.
create table alert_read_marks (
  user_id uuid primary key,
  org_id uuid not null,
  last_read_sequence_number bigint not null,
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);

-- One row per device. It is deleted with the session that registered it.
create table push_tokens (
  token text primary key,
  org_id uuid not null,
  user_id uuid not null,
  session_id uuid not null references sessions on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);
create index on push_tokens (user_id);
create index on push_tokens (session_id);
