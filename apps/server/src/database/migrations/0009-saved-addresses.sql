-- The addresses that an organisation has used, each with its most recent pin.
create table saved_addresses (
  org_id uuid not null references organisations on delete cascade,
  -- The normalized label.
  address_key text collate "C" not null,
  label text not null,
  lat double precision not null,
  lng double precision not null,
  -- From the most recent trip with this drop-off.
  customer_name text,
  customer_phone text,
  use_count integer not null,
  last_used_at timestamptz not null,
  search_terms tsvector not null,
  primary key (org_id, address_key)
);
create index on saved_addresses (org_id, use_count desc);
create index on saved_addresses using gin (search_terms) with (gin_pending_list_limit = 64);
