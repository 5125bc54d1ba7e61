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
create index on users (org_id, name) where role <> 'driver';

-- One row per sign-in. Its refresh tokens form one token family.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  -- The latest refresh token, which is unused, and its predecessor, which stays valid until the latest is used.
  refresh_token_id uuid not null default gen_random_uuid(),
  previous_refresh_token_id uuid,
  refresh_token_generation integer not null default 0,
  refreshed_at timestamptz,
  created_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);
create index on sessions (user_id);

create table setup_codes (
  code_hash text primary key,
  expires_at timestamptz not null
);

-- A user's invitation code or, once the user has a password, password reset code.
create table one_time_codes (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create type attempt_kind as enum ('wrong_password', 'reset_request');

-- Keyed by address instead of user, so that unknown addresses get the same responses.
create table attempt_counters (
  kind attempt_kind not null,
  email text not null,
  attempt_count integer not null,
  expires_at timestamptz not null,
  primary key (kind, email)
);
