-- Incremented by each schedule edit that covers the organisation or whole locations.
alter table organisations add column schedule_revision integer not null default 0;

-- Such an edit has the same effect on all users with one schedule_key. Each settlement writes the key.
-- The default is unique, so a user who has not been settled yet shares it with nobody.
alter table standings
  add column org_id uuid references organisations,
  add column schedule_key text not null default gen_random_uuid();
update standings set org_id = users.org_id from users where users.id = user_id;
alter table standings alter column org_id set not null;
create index standings_by_org on standings (org_id);

-- A user is also due for a reminder check once the organisation's schedule_revision is past this one.
-- Both columns are null until the user's first check.
alter table reminder_states
  add column org_id uuid references organisations,
  add column checked_revision integer;
update reminder_states set org_id = users.org_id, checked_revision = 0 from users where users.id = user_id;
create index reminder_states_by_revision on reminder_states (org_id, checked_revision);
