create type user_role as enum ('admin', 'manager', 'driver');
create type distance_unit as enum ('km', 'mi');

create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  currency text not null,
  distance_unit distance_unit not null default 'km',
  created_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  role user_role not null,
  name text not null,
  -- Null once the address is released, by account deletion or by reuse after an expired invitation.
  email text unique check (email = lower(email)),
  phone text,
  -- Null until the invitation is redeemed.
  password_hash text,
  active boolean not null default true,
  alerts_trip_events boolean not null default true,
  alerts_driver_issues boolean not null default true,
  alerts_documents boolean not null default true,
  created_at timestamptz not null,
  deleted_at timestamptz,
  unique (org_id, id)
);

-- One row per sign-in. Its refresh tokens form one token family.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  created_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);
create index on sessions (user_id);
