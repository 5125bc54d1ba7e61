create extension if not exists unaccent;

create type document_type as enum ('driver_license', 'insurance', 'registration', 'other');

create table documents (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  driver_id uuid,
  vehicle_id uuid,
  type document_type not null,
  number text not null,
  issued_on date,
  expires_on date not null,
  file_keys text[] not null,
  -- Null while a driver's upload awaits approval.
  approved_at timestamptz,
  -- True for the most recently approved document of an owner and type, and for every approved `other` document.
  is_current boolean not null default false,
  -- The local date of the next expiry alert. Null after the last one.
  next_alert_on date,
  created_by uuid not null,
  created_at timestamptz not null,
  check (num_nonnulls(driver_id, vehicle_id) = 1),
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade,
  foreign key (org_id, vehicle_id) references vehicles (org_id, id) on delete cascade,
  foreign key (org_id, created_by) references users (org_id, id) on delete cascade
);
create unique index documents_current_driver_key on documents (driver_id, type) where is_current and type <> 'other';
create unique index documents_current_vehicle_key on documents (vehicle_id, type) where is_current and type <> 'other';
create index on documents (org_id, expires_on, id);
create index on documents (driver_id);
create index on documents (vehicle_id);
create index on documents (created_by);
create index on documents (org_id) where approved_at is null;
create index on documents (next_alert_on) where is_current;
