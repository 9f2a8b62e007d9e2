-- The reminder sweep loads only the users whose next_check_at has passed.
create table reminder_states (
  user_id uuid primary key references users,
  next_check_at timestamptz not null,
  last_reminded_date date
);
create index reminder_states_by_next_check on reminder_states (next_check_at);

create table pending_reminder_emails (
  user_id uuid not null references users,
  date date not null,
  due_at timestamptz not null,
  primary key (user_id, date)
);
create index pending_reminder_emails_by_due on pending_reminder_emails (due_at);

-- next_check_at is a cache of the user's schedule and reminder time. These triggers invalidate it
-- in the transaction that changes either, so that no caller can forget to.
create function invalidate_reminder_state(changed_user_id uuid) returns void
language plpgsql as $$
begin
  insert into reminder_states (user_id, next_check_at) values (changed_user_id, '-infinity')
  on conflict (user_id) do update set next_check_at = excluded.next_check_at;
end $$;

create function handle_settlement() returns trigger
language plpgsql as $$
begin
  perform invalidate_reminder_state(new.user_id);
  return null;
end $$;

create function handle_reminder_time_change() returns trigger
language plpgsql as $$
begin
  perform invalidate_reminder_state(new.id);
  return null;
end $$;

-- Every post and every change to shifts, zones, holidays, leave or employment settles the user's
-- days, and every settlement writes next_close_at.
create trigger invalidate_reminder_state after insert or update of next_close_at on standings
for each row execute function handle_settlement();

create trigger invalidate_reminder_state after update of reminder_time on users
for each row execute function handle_reminder_time_change();
