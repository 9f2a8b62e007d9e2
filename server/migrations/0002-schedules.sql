create type holiday_source as enum ('provider', 'manual');

-- Wall times are `HH:MM` text throughout, as in the API.
create table shifts (
  user_id uuid not null references users,
  weekday smallint not null check (weekday between 1 and 7),
  start_time text not null,
  end_time text not null,
  primary key (user_id, weekday) include (start_time, end_time)
);

-- With neither location nor team, a record covers the organisation.
create table working_saturdays (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  location_id uuid,
  team_id uuid,
  date date not null check (extract(isodow from date) = 6),
  start_time text,
  end_time text,
  check ((start_time is null) = (end_time is null)),
  check (location_id is null or team_id is null),
  constraint working_saturdays_once unique nulls not distinct (org_id, date, location_id, team_id),
  foreign key (org_id, location_id) references locations (org_id, id) on delete cascade,
  foreign key (org_id, team_id) references teams (org_id, id) on delete cascade
);

-- A provider row applies to people whose calendar is exactly its country and region.
-- A manual row applies to its location, or without one to everybody.
create table holidays (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  date date not null,
  name text not null,
  source holiday_source not null,
  country text,
  region text,
  location_id uuid,
  observed boolean not null default true,
  check ((source = 'provider') = (country is not null)),
  constraint holidays_once unique nulls not distinct (org_id, date, country, region, location_id),
  foreign key (org_id, location_id) references locations (org_id, id) on delete cascade
);
