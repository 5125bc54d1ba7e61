create type proof_kind as enum ('photo', 'signature');
create type proof_source as enum ('camera', 'gallery');
create type document_owner_type as enum ('driver', 'vehicle');

-- One row per stored file. The id is client-generated, so that a retry stores the file once.
create table uploads (
  id uuid primary key,
  org_id uuid not null,
  file_key text not null unique,
  content_type text not null,
  byte_count integer not null,
  uploaded_by uuid not null,
  -- Null for a proof.
  owner_type document_owner_type,
  owner_id uuid,
  created_at timestamptz not null,
  foreign key (org_id, uploaded_by) references users (org_id, id) on delete cascade
);
create index on uploads (owner_id) where owner_id is not null;
create index on uploads (uploaded_by);

create table proofs (
  id uuid primary key references uploads on delete cascade,
  org_id uuid not null,
  trip_id uuid not null,
  driver_id uuid not null,
  kind proof_kind not null,
  recipient_name text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  is_location_mocked boolean not null default false,
  source proof_source,
  captured_at timestamptz not null,
  reviewed boolean not null default false,
  foreign key (org_id, trip_id) references trips (org_id, id) on delete cascade,
  foreign key (org_id, driver_id) references users (org_id, id) on delete cascade
);
create index on proofs (trip_id);
create index on proofs (driver_id);
