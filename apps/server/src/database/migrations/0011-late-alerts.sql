-- True from a trip's late alert until an edit moves its pickup deadline into the future.
alter table trips add column is_reported_late boolean not null default false;
