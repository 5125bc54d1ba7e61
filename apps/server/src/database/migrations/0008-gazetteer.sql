-- Public reference data, shared by all organisations.

-- The bundled data sets that are loaded.
create table gazetteer_sources (name text primary key);

-- A street, or a business on a street.
create table gazetteer_places (
  id integer primary key generated always as identity,
  -- The normalized name, city and grid cell.
  place_key text collate "C" not null unique,
  name text not null,
  -- The street address of a business. Null for a street.
  business_address text,
  area text,
  is_number_first boolean not null,
  lat double precision not null,
  lng double precision not null,
  search_terms tsvector not null
);
create index on gazetteer_places using gin (search_terms) with (fastupdate = off);

-- No foreign key: places are never deleted, and checking each row would slow a bulk import.
create table gazetteer_addresses (
  place_id integer not null,
  -- The normalized house number, for example '4057 bis'.
  number_key text collate "C" not null,
  house_number text not null,
  lat double precision not null,
  lng double precision not null,
  primary key (place_id, number_key)
);

create table gazetteer_localities (
  name_key text collate "C" not null,
  name text not null,
  area text not null,
  -- The country and region codes that people write after the name, for example 'US VA'.
  area_codes text not null,
  lat double precision not null,
  lng double precision not null
);
create index on gazetteer_localities (name_key);
