-- A request's first entry heads the others, so that an import is one item of the club's history.
alter table history add part_of uuid references history on delete set null;

create index on history (club_id, position) where part_of is null;
create index on history (part_of, position) where part_of is not null;
