-- Signs the club's check-in codes, so that none is stored and any server can verify one.
alter table clubs add check_in_key uuid not null default gen_random_uuid();

-- A closing has taken this tap into account, so on reopening the record outweighs it.
alter table arrivals add settled boolean not null default false;
