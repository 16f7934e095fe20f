-- Whether those who do not reply are expected, in clubs where only absentees call.
alter table events add expect_silent boolean not null default false;
