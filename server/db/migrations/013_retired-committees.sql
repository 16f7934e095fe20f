-- The days on which a committee is retired. Bringing it back closes the last range.
alter table committees add retired datemultirange not null default '{}';
