-- Whether the last bulletin's mail linked its files. Withdrawing that one does not change it.
alter table clubs add links_bulletin boolean not null default false;
