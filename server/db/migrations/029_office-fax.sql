alter table clubs add column office_fax text;
