create type vehicle_status as enum ('active', 'maintenance', 'retired');

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  plate text not null,
  make_model text not null,
  capacity_kg integer not null check (capacity_kg >= 0),
  status vehicle_status not null,
  created_at timestamptz not null,
  unique (org_id, id)
);
create unique index vehicles_plate_key on vehicles (org_id, upper(regexp_replace(plate, '\s', '', 'g')));
