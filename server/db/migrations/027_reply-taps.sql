-- The last tap that an app numbered, so that an earlier one which was held up cannot undo it.
alter table responses add tap_run text, add tap_number int;
