-- Incremented by every change to a user's shifts, zone, holidays, leave or employment. A post does
-- not change it, so the morning's posts give the reminder sweep nothing to load.
alter table standings add column schedule_revision integer not null default 0;

drop trigger invalidate_reminder_state on standings;
create trigger invalidate_reminder_state after insert or update of schedule_revision on standings
for each row execute function handle_settlement();
