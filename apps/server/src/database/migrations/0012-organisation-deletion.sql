-- Set while the deletion job erases the organisation's rows.
alter table organisations add column deleted_at timestamptz;
