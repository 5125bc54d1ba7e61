create type trip_state as enum (
  'unassigned', 'assigned', 'accepted', 'at_pickup', 'picked_up', 'at_dropoff', 'delivered', 'failed', 'cancelled'
);
create type trip_event_type as enum (
  'unassigned', 'assigned', 'accepted', 'at_pickup', 'picked_up', 'at_dropoff', 'delivered', 'failed', 'cancelled',
  'created', 'edited', 'declined', 'offer_expired', 'reassigned', 'issue'
);
create type proof_requirement as enum ('photo', 'signature', 'both');
create type offer_outcome as enum ('accepted', 'declined', 'expired', 'withdrawn');

-- The last reference number issued. It never decreases, so references are never reused.
create table trip_counters (
  org_id uuid primary key references organisations on delete cascade,
  last_number integer not null
);

-- The keys of the search index: the first 1 to 6 characters of each word.
create function list_word_prefixes(words text) returns text[] language sql immutable
  return array(
    select left(word, size)
    from string_to_table(words, ' ') as word, generate_series(1, least(length(word), 6)) as size
  );

create table trips (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  ref text not null,
  state trip_state not null,
  version integer not null default 1,
  driver_id uuid,
  vehicle_id uuid,
  pickup_address text not null,
  pickup_lat double precision not null,
  pickup_lng double precision not null,
  dropoff_address text not null,
  dropoff_lat double precision not null,
  dropoff_lng double precision not null,
  window_start timestamptz not null,
  window_end timestamptz not null,
  deliver_by timestamptz,
  customer_name text not null,
  customer_phone text,
  notes text,
  proof_required proof_requirement not null,
  fee_minor bigint not null check (fee_minor >= 0),
  driver_pay_minor bigint not null check (driver_pay_minor >= 0),
  previous_trip_id uuid,
  -- The normalised words of the reference, customer and addresses, each preceded by a space.
  search_text text not null,
  -- Summaries of the proofs, so that the review queue is one index scan.
  has_unreviewed_proof boolean not null default false,
  has_flagged_proof boolean not null default false,
  created_by uuid not null,
  created_at timestamptz not null,
  picked_up_at timestamptz,
  delivered_at timestamptz,
  ended_at timestamptz,
  check (window_end > window_start),
  unique (org_id, id),
  unique (org_id, ref),
  foreign key (org_id, driver_id) references users (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id),
  foreign key (org_id, vehicle_id) references vehicles (org_id, id),
  foreign key (org_id, previous_trip_id) references trips (org_id, id)
);
create unique index trips_open_driver_key on trips (driver_id)
  where state in ('assigned', 'accepted', 'at_pickup', 'picked_up', 'at_dropoff');
create index on trips (org_id, window_start, ref);
create index on trips (org_id, window_start, ref) where ended_at is null;
create index on trips (org_id, window_start, ref) where state in ('failed', 'cancelled');
create index on trips (org_id, has_flagged_proof, window_start, ref) where has_unreviewed_proof;
create index on trips (driver_id, window_start, ref);
create index on trips using gin (list_word_prefixes(search_text));
create index on trips (org_id, ended_at) where ended_at is not null;
create index on trips (driver_id, ended_at);
create index on trips (previous_trip_id) where previous_trip_id is not null;
create index on trips (created_by);
create index on trips (vehicle_id) where vehicle_id is not null;

-- Every offer of a trip to a driver. The outcome is null while the offer is pending.
create table trip_offers (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  trip_id uuid not null,
  driver_id uuid not null,
  offered_at timestamptz not null,
  expires_at timestamptz not null,
  outcome offer_outcome,
  foreign key (org_id, trip_id) references trips (org_id, id) on delete cascade,
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
);
create index on trip_offers (trip_id, driver_id);
create index on trip_offers (driver_id);
create unique index trip_offers_pending_key on trip_offers (trip_id) where outcome is null;

create table trip_events (
  id uuid primary key default gen_random_uuid(),
  -- Orders events that have equal timestamps.
  sequence_number bigint generated always as identity,
  org_id uuid not null,
  trip_id uuid not null,
  type trip_event_type not null,
  actor_id uuid,
  -- The driver who holds, receives or loses the trip.
  driver_id uuid,
  is_auto_dispatch boolean not null default false,
  lat double precision,
  lng double precision,
  note text,
  at timestamptz not null,
  foreign key (org_id, trip_id) references trips (org_id, id) on delete cascade,
  foreign key (org_id, actor_id) references users (org_id, id) on delete cascade,
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
);
create index on trip_events (trip_id);
create index on trip_events (actor_id);
create index on trip_events (driver_id);

-- The token is stored as it is, so that a manager can share the same link again.
create table tracking_links (
  trip_id uuid primary key,
  org_id uuid not null,
  token text not null unique,
  foreign key (org_id, trip_id) references trips (org_id, id) on delete cascade
);
