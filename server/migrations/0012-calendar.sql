-- The keyset order of the list of working Saturdays.
create index working_saturdays_by_date on working_saturdays (org_id, date, id);
