-- A plan that an edit for everyone has kept. It stands for a day record of each user with the
-- schedule_key, until their next settlement writes that record and gives them another key.
create table shared_day_plans (
  org_id uuid not null references organisations,
  date date not null,
  schedule_key text not null,
  plan jsonb not null,
  primary key (org_id, schedule_key, date)
);
