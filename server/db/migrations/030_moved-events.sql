-- When it was last moved to another day, which may leave its arrivals behind.
alter table events add moved_at timestamptz;
