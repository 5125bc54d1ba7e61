create type alert_kind as enum (
  'trip_event', 'driver_issue', 'doc_expiring', 'doc_expired', 'stale_location', 'late_trip'
);
create type alert_ref_type as enum ('trip', 'driver', 'document');

create table alerts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  kind alert_kind not null,
  ref_type alert_ref_type not null,
  ref_id uuid not null,
  title text not null,
  body text,
  -- Identifies the occurrence, so that a job that runs twice raises one alert.
  deduplication_key text not null,
  read_by uuid[] not null default '{}',
  created_at timestamptz not null,
  unique (org_id, deduplication_key)
);
create index on alerts (org_id, created_at desc, id desc);
