create type plan as enum ('basic', 'pro');
create type role as enum ('member', 'lead', 'admin');

-- Orders things that happen at the very same instant.
create sequence arrivals;

create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  plan plan not null,
  timezone text not null,
  holiday_country text,
  holiday_region text,
  cutoff_minutes integer not null default 30 check (cutoff_minutes between 0 and 720),
  offline_allowance_minutes integer not null default 120 check (offline_allowance_minutes >= 0),
  locked_through date,
  created_at timestamptz not null
);

create table locations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  timezone text not null,
  holiday_country text,
  holiday_region text,
  unique (org_id, id)
);
create unique index locations_name on locations (org_id, lower(name));

create table teams (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  lead_id uuid,
  shares boolean not null default false,
  unique (org_id, id)
);
create unique index teams_name on teams (org_id, lower(name));
create index teams_by_lead on teams (lead_id);

-- The two-column keys keep every link inside one organisation.
create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  team_id uuid,
  location_id uuid,
  name text not null,
  email text unique check (email = lower(email)),
  phone text unique,
  employee_id text,
  role role not null,
  active boolean not null default true,
  start_date date not null,
  last_day date,
  created_on date not null,
  reminder_time text,
  remind_by_email boolean not null default false,
  check (email is not null or phone is not null),
  unique (org_id, id),
  foreign key (org_id, team_id) references teams (org_id, id),
  foreign key (org_id, location_id) references locations (org_id, id)
);
create index users_by_team on users (team_id);
-- Finds a number typed without its country code.
create index users_by_phone_ending on users (right(phone, 6));

alter table teams add foreign key (org_id, lead_id) references users (org_id, id);

create table audit_events (
  id bigint primary key generated always as identity,
  org_id uuid not null references organisations,
  actor_id uuid references users,
  subject_id uuid references users,
  action text not null,
  summary text not null,
  created_at timestamptz not null
);
create index audit_events_by_org on audit_events (org_id, id);
create index audit_events_by_subject on audit_events (subject_id, id);
