-- The field that an organisation last chose for each column header of an imported file.
create table trip_import_columns (
  org_id uuid not null references organisations on delete cascade,
  -- The normalized header.
  column_key text not null,
  -- Null for a column that is not imported.
  field text,
  primary key (org_id, column_key)
);
