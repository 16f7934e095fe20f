-- A page of history looks here for the name of everyone that it mentions.
create index on history (club_id, member_id) where action = 'member.delete';
