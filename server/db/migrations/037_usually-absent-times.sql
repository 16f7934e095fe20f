-- When the mark stood, so that changing it leaves past head counts alone.
alter table members
  alter usually_absent drop default,
  alter usually_absent type tstzmultirange
    using (case when usually_absent then '{(,)}' else '{}' end)::tstzmultirange,
  alter usually_absent set default '{}';
